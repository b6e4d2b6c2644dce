import { getLocalTime, resolveLocalTime } from '@kitesurf/domain/local-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatDate, getLocale, getPhoneTimeZone } from '../../i18n/format';
import { Button } from '../../ui/button';
import type { DateTimeInputProps } from '../device';

// A day on which no time zone changes its clocks, so every time of day exists.
const REFERENCE_DATE = '2020-06-15';

/** The system picker works in the phone's zone, so the wall-clock text is converted both ways. */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const timeZone = getPhoneTimeZone();
  const picker = {
    mode,
    value:
      mode === 'date'
        ? resolveLocalTime(value, '12:00', timeZone)
        : resolveLocalTime(REFERENCE_DATE, value, timeZone),
    minimumDate: minDate ? resolveLocalTime(minDate, '00:00', timeZone) : undefined,
    maximumDate: maxDate ? resolveLocalTime(maxDate, '23:59', timeZone) : undefined,
    onValueChange: (_: unknown, picked: Date): void =>
      onChange(getLocalTime(picked, timeZone)[mode]),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={getLocale()}
        accessibilityLabel={label}
      />
    );
  }

  const text = mode === 'date' ? formatDate(value, 'short') : value;
  return (
    <Button
      variant="secondary"
      label={text}
      accessibleLabel={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  );
}
