import type { Job } from './documents';
import type { JobDraft, LocalPhoto } from './localRecords';
import type { Mutation, MutationOf, PayloadOf } from './mutations/mutation';

export function buildEmptyDraft(customerId: string): JobDraft {
  return { customer_id: customerId, notes: '', photos: [] };
}

export function isDraftEmpty(draft: JobDraft): boolean {
  return draft.notes === '' && draft.photos.length === 0;
}

/** Counts the UTF-16 units that would be submitted, as `size()` does in the rules. */
export function getNotesLength(notes: string): number {
  return notes.trim().length;
}

/** The fields that the payload of every job mutation starts with. */
export function buildJobPayload(job: Job): PayloadOf<'acceptJob'> {
  return { job_id: job.id, customer_id: job.customer_id };
}

export function buildPhotoUploads(job: Job, photos: LocalPhoto[]): MutationOf<'uploadPhoto'>[] {
  return photos.map(photo => ({
    kind: 'uploadPhoto',
    payload: { ...buildJobPayload(job), photo },
  }));
}

/** One action, so that the notes and the photos are stored together or not at all. */
export function buildCompletionAction(job: Job, draft: JobDraft, completedAt: number): Mutation[] {
  const payload = { ...buildJobPayload(job), notes: draft.notes, completed_at: completedAt };
  return [{ kind: 'completeJob', payload }, ...buildPhotoUploads(job, draft.photos)];
}
