import type { ReactElement } from 'react';
import { DestructiveDialog } from '../../../components/ui';
import { useSyncEngine } from '../../../sync/contexts';
import { showSaveError } from '../../../utils/toast';
import { useDraftEditor } from '../hooks/useJobDraft';
import { selectJobWork } from '../jobWorkSelectors';

interface DiscardWorkDialogProps {
  jobId: string;
  onClose: () => void;
}

/** Discards a job's draft and its rejected completion, with their photo files. */
export default function DiscardWorkDialog({
  jobId,
  onClose,
}: DiscardWorkDialogProps): ReactElement {
  const engine = useSyncEngine();
  const editor = useDraftEditor(jobId);

  async function handleConfirm(): Promise<void> {
    const items = selectJobWork(engine.store.getState(), jobId).rejectedWork?.items ?? [];
    try {
      // Latest first, because discarding a failed item releases the items blocked behind it.
      for (const item of [...items].reverse()) {
        await engine.actions.discardItem(item);
      }
      await editor.discardDraft();
    } catch {
      showSaveError();
    }
    onClose();
  }

  return (
    <DestructiveDialog
      title="Discard your notes and photos?"
      message="The office hasn’t got them, and you can’t get them back."
      cancelLabel="Keep them"
      confirmLabel="Discard them"
      onCancel={onClose}
      onConfirm={handleConfirm}
    />
  );
}
