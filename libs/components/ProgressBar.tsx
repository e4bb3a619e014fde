import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TRANSLUCENT_WHITE, useTheme } from '../styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Without a label the bar is decorative: text beside it states the value. */
  label?: string;
  isOnGradient?: boolean;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  isOnGradient,
  height = 5,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.max(0, Math.min(1, progress)) * 100);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      } as const)
    : undefined;
  return (
    <View
      {...accessibilityProps}
      style={{
        height,
        borderRadius: height,
        overflow: 'hidden',
        backgroundColor: isOnGradient ? TRANSLUCENT_WHITE : colors.divider,
      }}
    >
      <View
        style={{
          height,
          borderRadius: height,
          width: `${percent}%`,
          backgroundColor: isOnGradient ? colors.gold : colors.accent,
        }}
      />
    </View>
  );
}
