import { buildCompleteJob, buildUploadPhoto } from '../../../dev/data/mutationBuilders';
import { overrideApi, stallRequest } from '../../../dev/harness/serviceOverrides';
import { selectPendingCount } from '../../store/syncSelectors';
import { advanceClock, completeJobWithPhotos, job, startDispatchedPhone } from './fixtures';

function startPhoneWithFailingUpload(failingPhotoId) {
  const failure = { isActive: true };
  const startup = startDispatchedPhone({
    overrideServices: ({ mediaStore }) => ({
      mediaStore: {
        ...mediaStore,
        upload: (uri, key) =>
          failure.isActive && key.includes(failingPhotoId)
            ? Promise.reject(new Error('status 500'))
            : mediaStore.upload(uri, key),
      },
    }),
  });
  return startup.then(phone => ({ phone, failure }));
}

function isUploaded(phone, photoId) {
  return phone.server.documents.photos.get(photoId)?.uploaded;
}

test('stores a photo under its organisation and job', async () => {
  const phone = await startDispatchedPhone();

  await completeJobWithPhotos(phone, ['photo-1']);

  expect([...phone.mediaStore.uriByKey]).toEqual([
    ['org-1/jobs/job-1/photo-1.jpg', 'file:///photo-1.jpg'],
  ]);
});

test('uploads the other photos while one keeps failing', async () => {
  const { phone } = await startPhoneWithFailingUpload('photo-1');

  await completeJobWithPhotos(phone, ['photo-1', 'photo-2']);
  await advanceClock(1000);

  expect([isUploaded(phone, 'photo-1'), isUploaded(phone, 'photo-2')]).toEqual([false, true]);
});

test('retries a failed upload', async () => {
  const { phone, failure } = await startPhoneWithFailingUpload('photo-1');
  await completeJobWithPhotos(phone, ['photo-1']);

  failure.isActive = false;
  await advanceClock(1000);

  expect(isUploaded(phone, 'photo-1')).toBe(true);
});

test('reports a missing file and sends the rest of the job', async () => {
  const phone = await startDispatchedPhone();
  await phone.services.photoFiles.savePhoto('worker-1', 'photo-2', 'file:///photo-2.jpg');

  await phone.enqueueAction([
    buildCompleteJob(job),
    buildUploadPhoto(job, 'photo-1'),
    buildUploadPhoto(job, 'photo-2'),
  ]);

  expect(phone.getState().outbox).toMatchObject([{ last_error: 'photo_file_missing' }]);
});

test('uploads no photo of a rejected completion', async () => {
  const phone = await startDispatchedPhone({ network: 'offline' });
  await completeJobWithPhotos(phone, ['photo-1']);

  phone.server.deleteDocument('jobs', job.id);
  await phone.setOnline(true);

  expect(phone.mediaStore.uriByKey.size).toBe(0);
});

test('holds the photo of a later action while its completion is in flight', async () => {
  const phone = await startDispatchedPhone({
    overrideServices: overrideApi(api => ({
      commitPlan: jest.fn(api.commitPlan).mockImplementationOnce(stallRequest),
    })),
  });
  await phone.services.photoFiles.savePhoto('worker-1', 'photo-1', 'file:///photo-1.jpg');
  await phone.enqueueAction([buildCompleteJob(job)]);

  await phone.enqueueAction([buildUploadPhoto(job, 'photo-1')]);

  expect(phone.mediaStore.uriByKey.size).toBe(0);
});

test('does not count photos as pending without a MediaStore', async () => {
  const phone = await startDispatchedPhone({ overrideServices: () => ({ mediaStore: null }) });

  await completeJobWithPhotos(phone, ['photo-1']);

  expect(selectPendingCount(phone.getState())).toBe(0);
});

test.each([
  ['online', []],
  ['offline', ['photo-1']],
])('three days after a completion %s, keeps the files %j', async (network, expectedPhotoIds) => {
  const phone = await startDispatchedPhone({ network });
  await completeJobWithPhotos(phone, ['photo-1']);

  jest.setSystemTime(new Date('2027-01-15T12:00:00Z'));
  await phone.restartApp();
  await advanceClock(5000);

  expect(await phone.services.photoFiles.listPhotoIds('worker-1')).toEqual(expectedPhotoIds);
});
