import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { toRadians } from '../../../libs/core/geo';
import { PAGE_MARGIN, useTheme } from '../../../libs/styles';
import { CardinalPoints } from './CardinalPoints';
import { DialFace, DIAL_VIEW_BOX } from './DialFace';

const MAX_SIZE = 380;
const MAX_WINDOW_HEIGHT_SHARE = 0.39;

const SECTOR_RADIUS = 70;

/** The sector from north, clockwise through `degrees`. */
function buildSectorPath(degrees: number): string {
  const endX = SECTOR_RADIUS * Math.sin(toRadians(degrees));
  const endY = -SECTOR_RADIUS * Math.cos(toRadians(degrees));
  return `M0 0V${-SECTOR_RADIUS}A${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 ${degrees > 180 ? 1 : 0} 1 ${endX} ${endY}Z`;
}

interface DialProps {
  bearing: number;
  sunAzimuth?: number;
  /** Without it, the dial is a static diagram with north at the top. */
  rotation?: SharedValue<number>;
  isAligned: boolean;
}

/** The face turns on the UI thread under a needle that is fixed to the phone. */
export function Dial({
  bearing,
  sunAzimuth,
  rotation,
  isAligned,
}: DialProps): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const size = Math.min(
    window.width - 2 * PAGE_MARGIN,
    window.height * MAX_WINDOW_HEIGHT_SHARE,
    MAX_SIZE,
  );
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-(rotation?.get() ?? 0)}deg` }],
  }));
  const needleColor = isAligned || !rotation ? colors.accent : colors.text;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignSelf: 'center',
        overflow: 'hidden',
      }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
        <DialFace
          size={size}
          bearing={bearing}
          sunAzimuth={sunAzimuth}
          isAligned={isAligned}
        />
        <CardinalPoints size={size} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          {!rotation && (
            <Path
              d={buildSectorPath(bearing)}
              fill={colors.accent}
              opacity={0.16}
            />
          )}
          <Path
            d="M0-92L13 0 0 19-13 0Z"
            fill={needleColor}
            transform={`rotate(${rotation ? 0 : bearing})`}
          />
          <Circle r={5} fill={colors.surface} />
        </Svg>
      </View>
    </View>
  );
}
