import type { Visit } from './documents';
import type { LocalRecords } from './localRecords';
import type { MutationOf } from './mutations/mutation';
import { getOriginalVisitId } from './mutations/visitPlans';

export type VisitDrafts = LocalRecords['visitDrafts'];

/** True while Done would add the visit's price to the balance. A moved visit's copy is charged. */
export function isVisitUncharged(visit: Visit): boolean {
  return visit.status === 'scheduled' || visit.status === 'skipped';
}

/** The price that the worker set, until the visit is done. Otherwise the visit's own. */
export function getVisitPricePence(visit: Visit, drafts: VisitDrafts): number {
  const draft = visit.status === 'done' ? undefined : drafts.get(getOriginalVisitId(visit));
  return draft?.price_pence ?? visit.price_pence;
}

export function buildVisitCompletion(
  visit: Visit,
  drafts: VisitDrafts,
): MutationOf<'completeVisit'> {
  const pricePence = getVisitPricePence(visit, drafts);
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
