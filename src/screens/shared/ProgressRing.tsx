import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../libs/styles';

const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ProgressRing({
  size,
  progress,
  children,
}: {
  size: number;
  progress: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle
            r={RADIUS}
            fill={colors.surface}
            stroke={colors.divider}
            strokeWidth={5}
          />
          {progress > 0 && (
            <Circle
              r={RADIUS}
              fill="none"
              stroke={colors.accent}
              strokeWidth={5}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
              transform="rotate(-90)"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
