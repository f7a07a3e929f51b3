import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { UndoBar } from '../../../components/ui';
import { useAccountState } from '../../../store/accountStore';
import { useUndoAction } from '../../../sync/useUndoAction';
import { selectUndoableAction, type UndoableAction } from '../undoableAction';

const ICONS: Record<UndoableAction['kind'], LucideIcon> = {
  completeVisit: Check,
  recordPayment: Wallet,
  skipVisit: SkipForward,
  moveVisit: CalendarDays,
};

interface ActionUndoBarProps {
  /** Called after undoing an action that concerned exactly one visit. */
  onUndo?: (visitId: string) => void;
}

/** Describes and undoes the held action, whichever screen enqueued it. */
export default function ActionUndoBar({ onUndo }: ActionUndoBarProps): ReactElement | null {
  const undoAction = useUndoAction();
  const action = useAccountState(useShallow(selectUndoableAction));
  // Covered screens stay mounted, and each one's bar would announce the action again.
  const isFocused = useIsFocused();

  async function handleUndo({ actionId, visitId }: UndoableAction): Promise<void> {
    const isUndone = await undoAction(actionId);
    if (isUndone && visitId) {
      onUndo?.(visitId);
    }
  }

  if (!action || !isFocused) {
    return null;
  }
  return (
    <UndoBar icon={ICONS[action.kind]} message={action.message} onUndo={() => handleUndo(action)} />
  );
}
