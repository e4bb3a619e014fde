import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 120;

/** The left half: platform, arcade with two arches, minaret with two balconies, drum, dome and finial. */
const HALF_OUTLINE =
  'M100.3 120H0v-9h14V99h17l1-30h-3.5l-1.5-6h5.4l.6-22h-3l-1.2-5h4.7v-8c-1.5-4 1-8.5 4-12.5l.5-5 .5 5c3 4 5.5 8.5 4 12.5v8h4.7L46 41h-3l.6 22H49l-1.5 6H44l1 30h15v-8h15V79h-2.5v-3h2C62 54 80 39 92 31c4-2.6 6.2-5 7.2-8v-3.5a2.4 2.4 0 0 1 0-4.5V5h1.1Z' +
  'M54 120v-9c0-3 2-4.5 4.5-6.5 2.5 2 4.5 3.5 4.5 6.5v9ZM71 120v-9c0-3 2-4.5 4.5-6.5 2.5 2 4.5 3.5 4.5 6.5v9Z' +
  'M100.3 120V96c-5 4-10.3 6.5-10.3 12v12Z';

interface ShrineProps {
  width: number;
  color: string;
  opacity?: number;
  style?: StyleProp<ViewStyle>;
}

/** A shrine's silhouette: a dome between two minarets. */
export function Shrine({
  width,
  color,
  opacity,
  style,
}: ShrineProps): ReactElement {
  return (
    <View aria-hidden style={[{ opacity, pointerEvents: 'none' }, style]}>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G fill={color} fillRule="evenodd">
          <Path d={HALF_OUTLINE} />
          <Path
            d={HALF_OUTLINE}
            transform={`matrix(-1 0 0 1 ${VIEW_WIDTH} 0)`}
          />
        </G>
      </Svg>
    </View>
  );
}
