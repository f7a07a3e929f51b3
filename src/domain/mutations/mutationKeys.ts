import type { DocumentKey } from '../documentKeys';
import type { Mutation } from './mutation';

/** The documents that `mutation` changes or depends on. */
export function getMutationKeys({ kind, payload }: Mutation): DocumentKey[] {
  switch (kind) {
    case 'acceptJob':
    case 'declineJob':
    case 'startJob':
    case 'completeJob':
      return [{ collection: 'jobs', id: payload.job_id }];
    case 'uploadPhoto':
      return [
        { collection: 'jobs', id: payload.job_id },
        { collection: 'photos', id: payload.photo.id, jobId: payload.job_id },
      ];
    case 'skipVisit':
      return [{ collection: 'visits', id: payload.visit_id }];
    case 'moveVisit':
      return [
        { collection: 'visits', id: payload.visit_id },
        { collection: 'visits', id: payload.copy_id },
      ];
    case 'completeVisit':
      return [
        { collection: 'visits', id: payload.visit_id },
        { collection: 'customers', id: payload.customer_id },
      ];
    case 'recordPayment':
      return [
        { collection: 'payments', id: payload.payment_id },
        { collection: 'customers', id: payload.customer_id },
        ...(payload.visit_id ? [{ collection: 'visits', id: payload.visit_id } as const] : []),
      ];
    case 'markMessageRead':
      return [{ collection: 'messages', id: payload.message_id }];
  }
}
