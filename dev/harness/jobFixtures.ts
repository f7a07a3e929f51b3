import type { Customer, Job, PhotoLabel } from '../../src/domain/documents';
import { buildCompletionAction } from '../../src/domain/jobDraft';
import type { JobDraft } from '../../src/domain/localRecords';
import type { Services } from '../../src/services/services';
import type { MediaStore } from '../../src/services/vendors';
import { buildDispatchedScenario, type DispatchedScenario } from '../data/dispatchedScenario';
import { SAMPLE_PHOTO_URIS } from '../data/samplePhotos';
import { pickCyclic } from '../data/sampleValues';
import { flushMicrotasks, type FakePhone } from './FakePhone';
import { overrideApi, stallRequest } from './serviceOverrides';

const PHOTO_LABELS: PhotoLabel[] = ['before', 'after'];

interface DraftContents {
  notes?: string;
  photoCount?: number;
}

/** A dispatched worker whose only job is Helen Marsh's: accepted, today, with two office photos. */
export function buildSingleJobScenario(
  jobFields: Partial<Job> = {},
  customerFields: Partial<Customer> = {},
): { scenario: DispatchedScenario; job: Job } {
  const { profile, customers, jobs, photos } = buildDispatchedScenario();
  const job = { ...pickCyclic(jobs, 1), ...jobFields };
  const customer = { ...pickCyclic(customers, 1), ...customerFields };
  return { scenario: { profile, customers: [customer], jobs: [job], photos }, job };
}

/** The id of the photo at `index` in storeDraft and submitJob. */
export function getFixturePhotoId(job: Job, index: number): string {
  return `${job.id}-photo-${index}`;
}

/** Also writes the file of each photo. */
async function createDraft(
  phone: FakePhone,
  job: Job,
  { notes = '', photoCount = 0 }: DraftContents,
): Promise<JobDraft> {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: getFixturePhotoId(job, index),
    width: 1600,
    height: 1600,
    taken_at: Date.now() + index,
    label: PHOTO_LABELS[index] ?? null,
  }));
  const uid = phone.getState().profile.id;
  for (const [index, photo] of photos.entries()) {
    await phone.services.photoFiles.savePhoto(uid, photo.id, pickCyclic(SAMPLE_PHOTO_URIS, index));
  }
  return { customer_id: job.customer_id, notes, photos };
}

export async function storeDraft(
  phone: FakePhone,
  job: Job,
  contents: DraftContents,
): Promise<void> {
  const draft = await createDraft(phone, job, contents);
  await phone.getEngine().records.updateRecord('jobDrafts', job.id, () => draft);
}

export async function submitJob(
  phone: FakePhone,
  job: Job,
  contents: DraftContents,
): Promise<void> {
  const draft = await createDraft(phone, job, { notes: 'All done', ...contents });
  await phone.enqueueAction(buildCompletionAction(job, draft, Date.now()));
}

export async function countPhotoFiles(phone: FakePhone): Promise<number> {
  return (await phone.services.photoFiles.listPhotoIds(phone.getState().profile.id)).length;
}

export function withdrawJob(phone: FakePhone, job: Job): Promise<void> {
  phone.server.deleteDocument('jobs', job.id);
  return flushMicrotasks();
}

/** For `overrideServices`: the first `successCount` uploads succeed, and `upload` handles the rest. */
export function overrideUploads(
  successCount: number,
  upload: MediaStore['upload'],
): (defaults: Services) => Partial<Services> {
  return ({ mediaStore }) => {
    let uploadCount = 0;
    return {
      mediaStore: mediaStore && {
        ...mediaStore,
        upload: (localUri, key) =>
          uploadCount++ < successCount ? mediaStore.upload(localUri, key) : upload(localUri, key),
      },
    };
  };
}

/** For `overrideServices`: jobs arrive, but their customers never do. */
export const STALLED_CUSTOMERS = overrideApi(api => ({
  fetchDocuments: stallRequest,
  subscribeToQuery: (query, observer) =>
    query.collection === 'customers' ? () => {} : api.subscribeToQuery(query, observer),
}));
