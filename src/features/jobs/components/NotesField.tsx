import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, SectionHeader, Stack, TextField } from '../../../components/ui';
import { MAX_NOTES_LENGTH } from '../../../domain/documents';
import { getNotesLength } from '../../../domain/jobDraft';
import { SIZES, SPACING } from '../../../theme';

const PRESET_NOTES = ['All done', 'No access', 'Needs parts'];
const FIELD_HEIGHT = 164;

interface NotesFieldProps {
  notes: string;
  error: string | null;
  onChange: (notes: string) => void;
}

export default function NotesField({ notes, error, onChange }: NotesFieldProps): ReactElement {
  const length = getNotesLength(notes);
  return (
    <>
      <SectionHeader
        title="Notes"
        detail={`${length} / ${MAX_NOTES_LENGTH}`}
        detailColor={length > MAX_NOTES_LENGTH ? 'danger' : undefined}
      />
      <Stack gap={SPACING.gap}>
        <TextField
          label="Notes"
          isLabelHidden
          placeholder="What did you do?"
          multiline
          value={notes}
          error={error}
          onChangeText={onChange}
          style={[styles.input, length === 0 && styles.emptyInput]}
        />
        {length === 0 && (
          <Stack direction="row" gap={SPACING.controlGap} isWrapping>
            {PRESET_NOTES.map(preset => (
              <Chip key={preset} label={preset} onPress={() => onChange(preset)} />
            ))}
          </Stack>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  // The maximum keeps the counter and the error of a long note on one screen.
  input: { minHeight: FIELD_HEIGHT, maxHeight: 240 },
  // The presets take their height from the field, so the first keystroke moves nothing below.
  emptyInput: { minHeight: FIELD_HEIGHT - SIZES.touchTarget - SPACING.gap },
});
