import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Sky } from '../../../libs/core/prayer-schedule';
import { useLocale } from '../../../libs/localization';
import { useTheme } from '../../../libs/styles';

/** x, y and radius. They stay in the corner, because a star behind text reads as an Arabic dot. */
const STARS = [
  [10, 14, 1],
  [24, 34, 0.7],
  [36, 10, 1.2],
  [40, 58, 0.8],
  [88, 12, 0.8],
  [96, 62, 1],
  [18, 66, 0.6],
];

/** The sun or the moon in the far top corner of the countdown card. */
export function SkyArt({ sky }: { sky: Sky }): ReactElement {
  const { gold, onGradient } = useTheme().colors;
  const { isRtl } = useLocale();
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        top: 2,
        end: 0,
        transform: [{ scaleX: isRtl ? -1 : 1 }],
      }}
    >
      <Svg width={104} height={80} viewBox="0 0 104 80">
        {sky === 'day' ? (
          <G fill={gold}>
            <Circle cx={64} cy={42} r={31} opacity={0.1} />
            <Circle cx={64} cy={42} r={21} opacity={0.18} />
            <Circle cx={64} cy={42} r={13} />
          </G>
        ) : (
          <G fill={onGradient}>
            {STARS.map(([x, y, radius]) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={radius}
                opacity={sky === 'night' ? 0.8 : 0.4}
              />
            ))}
            <Circle cx={66} cy={38} r={24} fill={gold} opacity={0.07} />
            <Path
              d="M65 24a14 14 0 1 0 14.6 18A12.2 12.2 0 0 1 65 24Z"
              fill={gold}
            />
          </G>
        )}
      </Svg>
    </View>
  );
}
