import type { Visit } from '../domain/documents';
import type { MutationOf } from '../domain/mutations/mutation';
import type { AccountState } from './accountStore';

/** True while Done would add the visit's price to the balance. A moved visit's copy is charged. */
export function isVisitUncharged(visit: Visit): boolean {
  return visit.status === 'scheduled' || visit.status === 'skipped';
}

/** The price that the worker set while the visit is uncharged, otherwise the visit's own. */
export function selectVisitPricePence(state: AccountState, visit: Visit): number {
  const draft = isVisitUncharged(visit) ? state.records.visitDrafts.get(visit.id) : undefined;
  return draft?.price_pence ?? visit.price_pence;
}

export function buildVisitCompletion(
  state: AccountState,
  visit: Visit,
): MutationOf<'completeVisit'> {
  const pricePence = selectVisitPricePence(state, visit);
  return {
    kind: 'completeVisit',
    payload: {
      visit_id: visit.id,
      customer_id: visit.customer_id,
      done_at: Date.now(),
      price_pence: pricePence === visit.price_pence ? null : pricePence,
    },
  };
}
