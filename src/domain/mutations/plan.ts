import { z } from 'zod/v3';
import type { DocumentKey } from '../documentKeys';
import type { CollectionName, DocumentTypes } from '../documents';
import type { DocumentWrite } from '../documentWrites';

export const rejectionCodeSchema = z.enum([
  'job_withdrawn',
  'job_closed',
  'job_already_accepted',
  'visit_unavailable',
  'visit_already_done',
  'visit_already_moved',
  'price_conflict',
  'customer_unavailable',
  'more_than_owed',
  'photo_file_missing',
  'invalid_document',
  'invalid_argument',
  'permission_denied',
]);

export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

/** The effect of a mutation on given documents. The phone and the server compute it alike. */
export type MutationPlan =
  | { outcome: 'write'; writes: DocumentWrite[] }
  | { outcome: 'already_applied' }
  | { outcome: 'rejected'; code: RejectionCode };

export const ALREADY_APPLIED: MutationPlan = { outcome: 'already_applied' };

export function planWrites(...writes: DocumentWrite[]): MutationPlan {
  return { outcome: 'write', writes };
}

export function planRejection(code: RejectionCode): MutationPlan {
  return { outcome: 'rejected', code };
}

export function getWrites(plan: MutationPlan): DocumentWrite[] {
  return plan.outcome === 'write' ? plan.writes : [];
}

/** Resolves to undefined when the document does not exist or the caller may not read it. */
export type DocumentReader = <C extends CollectionName>(
  key: DocumentKey<C>,
) => Promise<DocumentTypes[C] | undefined>;

export type PlanComputation = (read: DocumentReader) => Promise<MutationPlan>;

export type MutationResult =
  | { outcome: 'applied' }
  | { outcome: 'rejected'; code: RejectionCode }
  /** Not attempted, because an earlier mutation of the same customer was rejected. */
  | { outcome: 'blocked' };

export function toMutationResult(committedPlan: MutationPlan): MutationResult {
  return committedPlan.outcome === 'rejected' ? committedPlan : { outcome: 'applied' };
}
