import { useState, type ReactElement } from 'react';
import { Button, ButtonRow, Dialog, Text, TextField } from '../../src/components/ui';
import { calendarDateSchema } from '../../src/domain/schemas';
import type { DatePickerProps } from '../../src/services/device';

/** Asks for a typed date, where a phone shows its own picker. */
export default function FakeDatePicker({
  value,
  minimumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const date = text.trim();
  const isValid = calendarDateSchema.safeParse(date).success && date >= minimumDate;

  return (
    <Dialog label="Choose a date" onClose={onCancel}>
      <Text variant="heading">Choose a date</Text>
      <TextField
        label="Date"
        value={text}
        error={isValid ? null : `Enter ${minimumDate} or later, as YYYY-MM-DD.`}
        onChangeText={setText}
      />
      <ButtonRow>
        <Button label="Cancel" variant="outlined" onPress={onCancel} />
        <Button label="OK" isDisabled={!isValid} onPress={() => onSelect(date)} />
      </ButtonRow>
    </Dialog>
  );
}
