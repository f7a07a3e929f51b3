import { useState, type ReactElement } from 'react';
import { MAX_REASON_LENGTH } from '../domain/documents';
import { SPACING } from '../theme';
import { formatCount } from '../utils/text';
import { Button, Chip, Sheet, Stack, Text, TextField } from './ui';

interface ReasonFormProps {
  presets: string[];
  /** When set, a tap on a preset confirms at once, and this text above the presets says so. */
  oneTapLabel?: string;
  confirmLabel: string;
  /** Receives the chosen preset and the typed text joined, or null when there is neither. */
  onConfirm: (reason: string | null) => unknown;
}

function joinReason(preset: string | null, text: string): string {
  return [preset, text.trim()].filter(Boolean).join(': ');
}

function ReasonForm({
  presets,
  oneTapLabel,
  confirmLabel,
  onConfirm,
}: ReasonFormProps): ReactElement {
  const [selectedPreset, setSelectedPreset] = useState<string | null>(null);
  const [text, setText] = useState('');
  const reason = joinReason(selectedPreset, text);
  const excessCount = reason.length - MAX_REASON_LENGTH;
  const error =
    excessCount > 0 ? `That reason is ${formatCount(excessCount, 'character')} too long.` : null;

  async function handlePressPreset(preset: string): Promise<void> {
    const presetReason = joinReason(preset, text);
    if (oneTapLabel && presetReason.length <= MAX_REASON_LENGTH) {
      await onConfirm(presetReason);
    } else {
      setSelectedPreset(preset === selectedPreset ? null : preset);
    }
  }

  return (
    <>
      <Text variant="label">{oneTapLabel ?? 'Reason (optional)'}</Text>
      <Stack direction="row" gap={SPACING.controlGap} isWrapping>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={preset}
            isSelected={oneTapLabel && !selectedPreset ? undefined : preset === selectedPreset}
            onPress={() => handlePressPreset(preset)}
          />
        ))}
      </Stack>
      <TextField
        label="Reason"
        isLabelHidden
        placeholder={selectedPreset ? 'Add more detail' : 'Or type a reason'}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
      />
      <Button
        label={confirmLabel}
        size="large"
        isDisabled={error !== null}
        onPress={() => onConfirm(reason || null)}
      />
    </>
  );
}

interface ReasonSheetProps extends ReasonFormProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** Confirms an action, with an optional reason of one tap, free text or both. */
export default function ReasonSheet({
  title,
  subtitle,
  onClose,
  ...formProps
}: ReasonSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <ReasonForm {...formProps} />
    </Sheet>
  );
}
