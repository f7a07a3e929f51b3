import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { getDayStart, toCalendarDate } from '../domain/dates';
import type { DatePickerProps } from '../services/device';

const MONDAY = 1;

/** Uses the imperative API, because the library's component reopens when a callback changes. */
export default function AndroidDatePicker({
  value,
  minimumDate,
  onSelect,
  onCancel,
}: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: getDayStart(value),
      minimumDate: getDayStart(minimumDate),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleSelect(toCalendarDate(date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
