import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '../localization';
import { RADIUS, selectFont, useTheme } from '../styles';
import { Field, type FieldProps } from './Field';

export function AppTextInput({
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { language, isRtl } = useLocale();
  return (
    <TextInput
      autoCorrect={false}
      allowFontScaling={false}
      placeholderTextColor={colors.textSecondary}
      {...props}
      style={[
        // Unlike Text, an input's alignment is physical on every platform.
        {
          textAlign: isRtl ? 'right' : 'left',
          color: colors.text,
          fontFamily: selectFont('body', language).fontFamily,
          fontSize: 16 * fontScale,
          minHeight: 48,
          minWidth: 0,
        },
        style,
      ]}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: Omit<FieldProps, 'children'> & TextInputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        style={{
          paddingHorizontal: 14,
          borderRadius: RADIUS.iconBox,
          borderWidth: 1,
          borderColor: error ? colors.error : colors.textSecondary,
          backgroundColor: colors.surface,
        }}
      />
    </Field>
  );
}
