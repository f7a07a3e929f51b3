import { createSelector } from 'reselect';
import type { Job, Photo } from '../../domain/documents';
import type { LocalPhoto } from '../../domain/localRecords';
import { planJobMutation } from '../../domain/mutations/jobPlans';
import type { RejectionCode } from '../../domain/mutations/plan';
import type { OutboxItem } from '../../domain/outbox';
import { isJobOpen } from '../../domain/schedule';
import type { AccountState } from '../../store/accountStore';
import { selectIsOnline } from '../../store/syncSelectors';

/** `local`: the build has no MediaStore. `missing`: there is no file to upload. */
export type UploadStatus = 'pending' | 'uploading' | 'uploaded' | 'failed' | 'missing' | 'local';

type SubmittedPhoto = (LocalPhoto | Photo) & { uploadStatus: UploadStatus };

/** Submitted notes and photos that the server rejected or will reject. They are in the outbox. */
interface RejectedWork {
  notes: string;
  photos: LocalPhoto[];
  /** Every unacknowledged item of the job, in send order. */
  items: OutboxItem[];
  /** False when the job is withdrawn or closed, so that a resend cannot succeed. */
  isRetryable: boolean;
}

/** A job's photos, and the status of the worker's submission. */
export interface JobWork {
  /** The job is open, and no rejected completion has to be resolved first. */
  isEditable: boolean;
  officePhotos: Photo[];
  submittedPhotos: SubmittedPhoto[];
  isCompletionPending: boolean;
  rejectedWork: RejectedWork | null;
  /** Why the job's first failed item was rejected. */
  rejectionCode: RejectionCode | null;
}

type UploadState = Pick<AccountState, 'uploadingPhotoId' | 'canUploadPhotos'> & {
  isOnline: boolean;
};

function isItemOfJob({ payload }: OutboxItem, jobId: string): boolean {
  return 'job_id' in payload && payload.job_id === jobId;
}

function getQueuedPhotos(items: OutboxItem[]): LocalPhoto[] {
  return items.flatMap(item => (item.kind === 'uploadPhoto' ? [item.payload.photo] : []));
}

function compareTakenAt(first: LocalPhoto, second: LocalPhoto): number {
  return first.taken_at - second.taken_at;
}

function getUploadStatus(
  photo: LocalPhoto | Photo,
  items: OutboxItem[],
  state: UploadState,
): UploadStatus {
  const item = items.find(
    ({ kind, payload }) => kind === 'uploadPhoto' && payload.photo.id === photo.id,
  );
  if (('uploaded' in photo && photo.uploaded) || item?.status === 'acknowledged') {
    return 'uploaded';
  }
  if (!item || item.last_error === 'photo_file_missing') {
    return 'missing';
  }
  if (!state.canUploadPhotos) {
    return 'local';
  }
  if (photo.id === state.uploadingPhotoId) {
    return 'uploading';
  }
  // An attempt made with no connection is not a failure.
  const hasFailed = item.status === 'failed' || (item.last_error !== null && state.isOnline);
  return hasFailed ? 'failed' : 'pending';
}

function findRejectedWork(serverJob: Job | undefined, items: OutboxItem[]): RejectedWork | null {
  const completion = items.find(item => item.kind === 'completeJob');
  const photos = getQueuedPhotos(items);
  if (!completion) {
    return !serverJob && photos.length > 0
      ? { notes: '', photos, items, isRetryable: false }
      : null;
  }
  const isRetryable = planJobMutation(serverJob, completion).outcome !== 'rejected';
  const isBlocked = items.some(item => item.status === 'failed' && item.kind !== 'uploadPhoto');
  return isRetryable && !isBlocked
    ? null
    : { notes: completion.payload.notes, photos, items, isRetryable };
}

function findRejectionCode(items: OutboxItem[]): RejectionCode | null {
  const error = items.find(item => item.status === 'failed')?.last_error;
  return error && error !== 'unreachable' ? error : null;
}

const selectUploadState = createSelector(
  [
    (state: AccountState) => state.uploadingPhotoId,
    (state: AccountState) => state.canUploadPhotos,
    selectIsOnline,
  ],
  (uploadingPhotoId, canUploadPhotos, isOnline) => ({
    uploadingPhotoId,
    canUploadPhotos,
    isOnline,
  }),
);

export const selectJobWork = createSelector(
  [
    (_state: AccountState, jobId: string) => jobId,
    (state: AccountState, jobId: string) => state.documents.jobs.get(jobId),
    (state: AccountState, jobId: string) => state.cachedDocuments.jobs.get(jobId),
    (state: AccountState) => state.documents.photos,
    (state: AccountState) => state.outbox,
    selectUploadState,
  ],
  (jobId, job, serverJob, allPhotos, outbox, uploadState): JobWork => {
    const items = outbox.filter(item => isItemOfJob(item, jobId));
    const unacknowledgedItems = items.filter(item => item.status !== 'acknowledged');
    const rejectedWork = findRejectedWork(serverJob, unacknowledgedItems);
    const rejectedPhotoIds = new Set(rejectedWork?.photos.map(photo => photo.id));
    const photos = Array.from(allPhotos.values()).filter(photo => photo.job_id === jobId);
    // A failed upload leaves the replay, so its photo may be in the outbox alone.
    const workerPhotos = [
      ...photos.filter(photo => photo.taken_by !== null),
      ...getQueuedPhotos(items).filter(photo => !allPhotos.has(photo.id)),
    ];

    return {
      isEditable: job !== undefined && isJobOpen(job) && !rejectedWork,
      officePhotos: photos.filter(photo => photo.taken_by === null).sort(compareTakenAt),
      submittedPhotos: workerPhotos
        .filter(photo => !rejectedPhotoIds.has(photo.id))
        .sort(compareTakenAt)
        .map(photo => ({ ...photo, uploadStatus: getUploadStatus(photo, items, uploadState) })),
      isCompletionPending: unacknowledgedItems.some(item => item.kind === 'completeJob'),
      rejectedWork,
      rejectionCode: findRejectionCode(items),
    };
  },
);

/** The uploaded photos of every job that is still to be worked. */
export const selectOpenJobPhotos = createSelector(
  [(state: AccountState) => state.documents.jobs, (state: AccountState) => state.documents.photos],
  (jobs, photos) =>
    Array.from(photos.values()).filter(photo => {
      const job = jobs.get(photo.job_id);
      return photo.uploaded && job && isJobOpen(job);
    }),
);

/** Also finds the customer of a withdrawn job, from its draft or its outbox items. */
export function selectJobCustomerId(state: AccountState, jobId: string): string | undefined {
  const source =
    state.documents.jobs.get(jobId) ??
    state.records.jobDrafts.get(jobId) ??
    state.outbox.find(item => isItemOfJob(item, jobId))?.payload;
  return source?.customer_id;
}
