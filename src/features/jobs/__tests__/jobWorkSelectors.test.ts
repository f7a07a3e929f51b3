import { buildStartJob } from '../../../../dev/data/mutationBuilders';
import { FakePhone } from '../../../../dev/harness/FakePhone';
import {
  buildSingleJobScenario,
  getFixturePhotoId,
  overrideUploads,
  submitJob,
  withdrawJob,
} from '../../../../dev/harness/jobFixtures';
import { overrideApi, stallRequest } from '../../../../dev/harness/serviceOverrides';
import { planRejection } from '../../../domain/mutations/plan';
import { selectJobWork } from '../jobWorkSelectors';

const { scenario, job } = buildSingleJobScenario();

let phone;

afterEach(() => phone.close());

async function submitThreePhotos(options) {
  phone = await FakePhone.startPhone({ scenario, ...options });
  await submitJob(phone, job, { notes: 'Valve replaced', photoCount: 3 });
}

function getWork() {
  return selectJobWork(phone.getState(), job.id);
}

function getUploadStatuses() {
  return getWork().submittedPhotos.map(photo => photo.uploadStatus);
}

describe('upload status', () => {
  test('is pending while offline', async () => {
    await submitThreePhotos({ network: 'offline' });

    expect(getUploadStatuses()).toEqual(['pending', 'pending', 'pending']);
  });

  test('follows each photo through the queue', async () => {
    await submitThreePhotos({ overrideServices: overrideUploads(1, stallRequest) });

    expect(getUploadStatuses()).toEqual(['uploaded', 'uploading', 'pending']);
  });

  test('is failed, with uploaded false on the server, after an upload fails', async () => {
    const upload = jest.fn().mockRejectedValue(new Error('Status 503'));
    await submitThreePhotos({ overrideServices: overrideUploads(2, upload) });

    expect(getUploadStatuses()).toEqual(['uploaded', 'uploaded', 'failed']);
    expect(phone.server.documents.photos.get(getFixturePhotoId(job, 2)).uploaded).toBe(false);
  });

  test('is uploaded once the retry of a failed upload succeeds', async () => {
    const upload = jest.fn(async (_uri, key) => key).mockRejectedValueOnce(new Error('Status 503'));
    await submitThreePhotos({ overrideServices: overrideUploads(2, upload) });

    await jest.advanceTimersByTimeAsync(1000);

    expect(getUploadStatuses()).toEqual(['uploaded', 'uploaded', 'uploaded']);
  });

  test('is missing only for the photo whose file is gone', async () => {
    await submitThreePhotos({ network: 'offline' });
    await phone.services.photoFiles.deletePhoto(scenario.profile.id, getFixturePhotoId(job, 0));

    await phone.setOnline(true);

    expect(getUploadStatuses()).toEqual(['missing', 'uploaded', 'uploaded']);
  });

  test('is local in a build without a MediaStore', async () => {
    await submitThreePhotos({ overrideServices: () => ({ mediaStore: null }) });

    expect(getUploadStatuses()).toEqual(['local', 'local', 'local']);
  });
});

describe('rejected work', () => {
  test('is absent while a completion is only pending', async () => {
    await submitThreePhotos({ network: 'offline' });

    expect(getWork().rejectedWork).toBeNull();
  });

  test('holds the notes and photos of a job that was closed elsewhere', async () => {
    await submitThreePhotos({ network: 'offline' });
    phone.server.updateDocument('jobs', job.id, { status: 'completed', completed_at: 1 });

    await phone.setOnline(true);

    expect(getWork()).toMatchObject({
      rejectedWork: { notes: 'Valve replaced', photos: [{}, {}, {}], isRetryable: false },
      submittedPhotos: [],
    });
  });

  test('holds a completion that is blocked behind a rejected start', async () => {
    phone = await FakePhone.startPhone({
      scenario,
      overrideServices: overrideApi(() => ({
        commitPlan: async () => planRejection('permission_denied'),
      })),
    });
    await phone.enqueueAction([buildStartJob(job)]);

    await submitJob(phone, job, { notes: 'Valve replaced' });

    expect(getWork().rejectedWork).toMatchObject({ notes: 'Valve replaced', isRetryable: true });
  });

  test('holds the photos that were not uploaded before a withdrawal', async () => {
    await submitThreePhotos({ overrideServices: overrideUploads(1, stallRequest) });

    await withdrawJob(phone, job);

    expect(getWork().rejectedWork.photos).toHaveLength(2);
  });
});
