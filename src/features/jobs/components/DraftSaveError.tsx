import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Notice, Stack } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { useDraftEditor } from '../hooks/useJobDraft';

/** Renders nothing unless the draft has edits that could not be stored. */
export default function DraftSaveError({ jobId }: { jobId: string }): ReactElement | null {
  const editor = useDraftEditor(jobId);
  const hasSaveFailed = useStore(editor.store, state => state.hasSaveFailed);
  if (!hasSaveFailed) {
    return null;
  }
  return (
    <Stack gap={SPACING.controlGap}>
      <Notice
        variant="danger"
        title="Your draft isn’t saved"
        message="Your phone may be full. Free some space, and don’t close Dayround until it’s saved."
      />
      <Button label="Save again" variant="outlined" onPress={() => editor.saveDraft()} />
    </Stack>
  );
}
