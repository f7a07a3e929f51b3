import { useIsFocused } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FloatingFooter, UndoBar } from '../../../components/ui';
import { formatCount } from '../../../utils/text';
import { useDraftEditor } from '../hooks/useJobDraft';

/** Floats over the bottom of its parent while a photo's removal can be undone. */
export default function PhotoUndoBar({ jobId }: { jobId: string }): ReactElement | null {
  const editor = useDraftEditor(jobId);
  const removedCount = useStore(editor.store, state => state.removals.length);
  const isFocused = useIsFocused();
  if (removedCount === 0 || !isFocused) {
    return null;
  }
  return (
    <FloatingFooter>
      <UndoBar
        icon={Trash2}
        message={`${formatCount(removedCount, 'photo')} removed`}
        onUndo={() => editor.undoRemovals()}
      />
    </FloatingFooter>
  );
}
