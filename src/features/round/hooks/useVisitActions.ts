import type { CalendarDate } from '../../../domain/dates';
import type { Visit } from '../../../domain/documents';
import type { Mutation } from '../../../domain/mutations/mutation';
import { buildVisitCompletion, getVisitPricePence } from '../../../domain/visitPrice';
import { useServices } from '../../../services/ServicesContext';
import { useSyncEngine } from '../../../sync/contexts';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';
import { generateId } from '../../../utils/ids';
import { formatCount } from '../../../utils/text';
import { showToast } from '../../../utils/toast';
import { buildVisitMoves } from '../visitMoves';

/** Each enqueues one undoable action, and resolves to false when it could not be stored. */
interface VisitActions {
  completeVisit(visit: Visit): Promise<boolean>;
  /** Records the visit's own price, so it never settles an earlier charge. */
  completeVisitWithCash(visit: Visit): Promise<boolean>;
  skipVisit(visit: Visit, reason: string | null): Promise<boolean>;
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

  function completeVisit(visit: Visit): Promise<boolean> {
    const { visitDrafts } = store.getState().records;
    return enqueueUndoableAction([buildVisitCompletion(visit, visitDrafts)]);
  }

  function completeVisitWithCash(visit: Visit): Promise<boolean> {
    const { visitDrafts } = store.getState().records;
    const payment: Mutation = {
      kind: 'recordPayment',
      payload: {
        payment_id: generateId(),
        customer_id: visit.customer_id,
        visit_id: visit.id,
        amount_pence: getVisitPricePence(visit, visitDrafts),
        method: 'cash',
        provider_ref: null,
        taken_at: Date.now(),
      },
    };
    return enqueueUndoableAction([buildVisitCompletion(visit, visitDrafts), payment]);
  }

  function skipVisit({ id, customer_id }: Visit, reason: string | null): Promise<boolean> {
    return enqueueUndoableAction([
      { kind: 'skipVisit', payload: { visit_id: id, customer_id, reason } },
    ]);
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

  return { completeVisit, completeVisitWithCash, skipVisit, moveVisits };
}
