import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, useTheme, type ColorName } from '../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  surface: { background: 'surface', foreground: 'text' },
  destructive: { background: 'errorTint', foreground: 'error' },
  plain: { background: undefined, foreground: 'accent' },
} satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={isBusy ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          flexShrink: 1,
          gap: 8,
          paddingHorizontal: 16,
          paddingVertical: 6,
        },
        isCompact
          ? { borderRadius: RADIUS.pill }
          : { borderRadius: RADIUS.control, minHeight: 52 },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant="label"
        color={foreground}
        align="center"
        scale={isCompact ? 0.92 : 1.04}
        maxFontScale={isCompact ? 1.5 : undefined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
