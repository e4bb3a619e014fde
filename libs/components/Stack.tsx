import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 0,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View {...props} style={[{ gap }, isFlexible && { flex: 1 }, style]} />
  );
}

/** Lays its children out in the reading direction, vertically centred. */
export function Row({ gap = 12, style, ...props }: StackProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, style]}
    />
  );
}
