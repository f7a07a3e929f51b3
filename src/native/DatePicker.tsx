import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { getDayStart, toCalendarDate } from '../domain/dates';
import type { DatePickerProps } from '../services/device';

export default function DatePicker({
  value,
  minimumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      value={getDayStart(value)}
      minimumDate={getDayStart(minimumDate)}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      onDismiss={onCancel}
    />
  );
}
