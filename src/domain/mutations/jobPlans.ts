import type { Job, Photo, Profile } from '../documents';
import type { DocumentWrite } from '../documentWrites';
import type { JobMutation, PayloadOf } from './mutation';
import { ALREADY_APPLIED, planRejection, planWrites, type MutationPlan } from './plan';

const STATUS_ORDER: Job['status'][] = ['offered', 'accepted', 'in_progress', 'completed'];

function buildJobUpdate(job: Job, fields: Partial<Job>): DocumentWrite {
  return { operation: 'update', collection: 'jobs', id: job.id, fields };
}

/** One write for each transition between the job's status and `targetStatus`. */
function buildTransitions(job: Job, targetStatus: Job['status']): DocumentWrite[] {
  const statuses = STATUS_ORDER.slice(
    STATUS_ORDER.indexOf(job.status) + 1,
    STATUS_ORDER.indexOf(targetStatus) + 1,
  );
  return statuses.map(status => buildJobUpdate(job, { status }));
}

function planAdvance(job: Job, targetStatus: Job['status']): MutationPlan {
  if (job.status === 'declined') {
    return planRejection('job_closed');
  }
  const transitions = buildTransitions(job, targetStatus);
  return transitions.length > 0 ? planWrites(...transitions) : ALREADY_APPLIED;
}

function planDecline(job: Job, { reason }: PayloadOf<'declineJob'>): MutationPlan {
  switch (job.status) {
    case 'offered':
      return planWrites(buildJobUpdate(job, { status: 'declined', decline_reason: reason }));
    case 'declined':
      return ALREADY_APPLIED;
    case 'accepted':
    case 'in_progress':
      return planRejection('job_already_accepted');
    case 'completed':
      return planRejection('job_closed');
  }
}

function planCompletion(job: Job, { notes, completed_at }: PayloadOf<'completeJob'>): MutationPlan {
  if (job.status === 'completed' && job.completed_at === completed_at) {
    return ALREADY_APPLIED;
  }
  if (job.status === 'completed' || job.status === 'declined') {
    return planRejection('job_closed');
  }
  return planWrites(
    ...buildTransitions(job, 'in_progress'),
    buildJobUpdate(job, { status: 'completed', notes, completed_at }),
  );
}

/** Each write of the plan is one status transition, and the rules allow one transition a commit. */
export function planJobMutation(job: Job | undefined, mutation: JobMutation): MutationPlan {
  if (!job) {
    return planRejection('job_withdrawn');
  }
  switch (mutation.kind) {
    case 'acceptJob':
      return planAdvance(job, 'accepted');
    case 'startJob':
      return planAdvance(job, 'in_progress');
    case 'declineJob':
      return planDecline(job, mutation.payload);
    case 'completeJob':
      return planCompletion(job, mutation.payload);
  }
}

export function getPhotoStorageKey(
  { job_id, photo }: PayloadOf<'uploadPhoto'>,
  profile: Profile,
): string {
  return `${profile.org_id}/jobs/${job_id}/${photo.id}.jpg`;
}

export function planPhotoCreation(
  existingPhoto: Photo | undefined,
  payload: PayloadOf<'uploadPhoto'>,
  profile: Profile,
): MutationPlan {
  if (existingPhoto) {
    return ALREADY_APPLIED;
  }
  return planWrites({
    operation: 'create',
    collection: 'photos',
    jobId: payload.job_id,
    id: payload.photo.id,
    fields: {
      ...payload.photo,
      job_id: payload.job_id,
      storage_key: getPhotoStorageKey(payload, profile),
      taken_by: profile.id,
      uploaded: false,
      updated_at: null,
    },
  });
}

export function planPhotoUploaded(photo: Photo | undefined, storageKey: string): MutationPlan {
  if (!photo) {
    return planRejection('job_withdrawn');
  }
  if (photo.uploaded) {
    return ALREADY_APPLIED;
  }
  return planWrites({
    operation: 'update',
    collection: 'photos',
    jobId: photo.job_id,
    id: photo.id,
    fields: { storage_key: storageKey, uploaded: true },
  });
}
