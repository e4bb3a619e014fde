import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
