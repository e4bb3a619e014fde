import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../libs/components';
import type { TimePickerProps } from '../../libs/platform';

/** The picker works in UTC, so that a daylight saving transition cannot skip a time. */
function getPickerProps({ value, onChange }: TimePickerProps) {
  return {
    mode: 'time' as const,
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(11, 16)),
  };
}

export function TimePicker(props: TimePickerProps): ReactElement {
  const { displayValue, is24Hour, label, language } = props;

  if (Platform.OS === 'android') {
    return (
      <Button
        accessibilityLabel={`${label}, ${displayValue}`}
        icon="clock-outline"
        label={displayValue}
        onPress={() =>
          DateTimePickerAndroid.open({ ...getPickerProps(props), is24Hour })
        }
        variant="secondary"
      />
    );
  }
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      accessibilityLabel={label}
      display="compact"
      // iOS has no is24Hour prop: the hour cycle is part of the locale identifier.
      locale={`${language}@hours=${is24Hour ? 'h23' : 'h12'}`}
      style={{ alignSelf: 'center' }}
    />
  );
}
