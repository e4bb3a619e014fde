import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../libs/platform';
import { useTheme } from '../../libs/styles';

export function BrowserTimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{
        padding: 12,
        border: 0,
        borderRadius: 13,
        font: '16px Inter-SemiBold',
        color: colors.accent,
        background: colors.accentTint,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
