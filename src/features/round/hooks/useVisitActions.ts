import type { CalendarDate } from '../../../domain/dates';
import type { Visit } from '../../../domain/documents';
import type { Mutation } from '../../../domain/mutations/mutation';
import { useServices } from '../../../services/ServicesContext';
import { useSyncEngine } from '../../../sync/contexts';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';
import { formatCount } from '../../../utils/text';
import { showToast } from '../../../utils/toast';
import { buildVisitMoves } from '../visitMoves';

/** Each enqueues one undoable action, and resolves to false when it could not be stored. */
interface VisitActions {
  moveVisits(visits: readonly Visit[], date: CalendarDate): Promise<boolean>;
}

export function useVisitActions(): VisitActions {
  const { store } = useSyncEngine();
  const { haptics } = useServices();
  const enqueueAction = useEnqueueAction();

  async function enqueueUndoableAction(mutations: Mutation[]): Promise<boolean> {
    const isStored = await enqueueAction(mutations, { isUndoable: true });
    if (isStored) {
      haptics.playSuccess();
    }
    return isStored;
  }

  async function moveVisits(visits: readonly Visit[], date: CalendarDate): Promise<boolean> {
    const moves = buildVisitMoves(store.getState(), visits, date);
    if (moves.length < visits.length) {
      showToast({
        variant: 'danger',
        title: `${formatCount(visits.length - moves.length, 'stop')} not moved`,
        message: 'Already done, moved or removed by the office.',
      });
    }
    return moves.length === 0 || enqueueUndoableAction(moves);
  }

  return { moveVisits };
}
