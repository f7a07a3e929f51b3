import type { Visit } from '../documents';
import type { DocumentWrite } from '../documentWrites';
import type { PayloadOf } from './mutation';
import { ALREADY_APPLIED, planRejection, planWrites, type MutationPlan } from './plan';

export function buildVisitUpdate(visit: Visit, fields: Partial<Visit>): DocumentWrite {
  return { operation: 'update', collection: 'visits', id: visit.id, fields };
}

/** The seq that follows every one of `visits`. */
export function getNextSeq(visits: readonly Visit[]): number {
  return visits.reduce((highestSeq, visit) => Math.max(highestSeq, visit.seq), 0) + 1;
}

export function planSkip(visit: Visit | undefined, payload: PayloadOf<'skipVisit'>): MutationPlan {
  switch (visit?.status) {
    case undefined:
      return planRejection('visit_unavailable');
    case 'scheduled':
      return planWrites(
        buildVisitUpdate(visit, { status: 'skipped', skip_reason: payload.reason }),
      );
    case 'skipped':
      return ALREADY_APPLIED;
    case 'done':
      return planRejection('visit_already_done');
    case 'moved':
      return planRejection('visit_already_moved');
  }
}

/** The id that a visit shares with all its copies. The dashboard's copies may lack the field. */
export function getOriginalVisitId(visit: Visit): string {
  return visit.original_visit_id ?? visit.moved_from_id ?? visit.id;
}

export function buildCopyCreation(visit: Visit, payload: PayloadOf<'moveVisit'>): DocumentWrite {
  return {
    operation: 'create',
    collection: 'visits',
    id: payload.copy_id,
    fields: {
      ...visit,
      id: payload.copy_id,
      date: payload.date,
      seq: payload.seq,
      status: 'scheduled',
      moved_from_id: visit.id,
      original_visit_id: getOriginalVisitId(visit),
      moved_to: null,
      moved_to_id: null,
      original_price_pence: null,
      skip_reason: null,
      done_at: null,
      updated_at: null,
    },
  };
}

export function planMove(visit: Visit | undefined, payload: PayloadOf<'moveVisit'>): MutationPlan {
  switch (visit?.status) {
    case undefined:
      return planRejection('visit_unavailable');
    case 'scheduled':
    case 'skipped':
      return planWrites(
        buildVisitUpdate(visit, {
          status: 'moved',
          moved_to: payload.date,
          moved_to_id: payload.copy_id,
        }),
        buildCopyCreation(visit, payload),
      );
    case 'done':
      return planRejection('visit_already_done');
    case 'moved':
      return visit.moved_to_id === payload.copy_id
        ? ALREADY_APPLIED
        : planRejection('visit_already_moved');
  }
}

/** The id of the copy that continues `chain`, or null at its end or when the links form a cycle. */
export function getNextCopyId(chain: readonly Visit[]): string | null {
  const lastVisit = chain.at(-1);
  if (lastVisit?.status !== 'moved' || chain.some(visit => visit.id === lastVisit.moved_to_id)) {
    return null;
  }
  return lastVisit.moved_to_id;
}
