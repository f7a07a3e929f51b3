import { collectionGroup, getDocs, Timestamp } from 'firebase/firestore';
import {
  ASSIGNED,
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeAccess,
  isAllowed,
  seedDocuments,
} from '../support/rulesEnvironment';

const PHOTO_PATH = 'jobs/job-1/photos/existing';
const NEW_PHOTO_PATH = 'jobs/job-1/photos/new';
const UPLOAD = { uploaded: true, storage_key: 'stored/photo.jpg' };

const PHOTO = {
  job_id: 'job-1',
  storage_key: 'org-1/jobs/job-1/photo.jpg',
  width: 1600,
  height: 1200,
  taken_at: Timestamp.fromMillis(1000),
  taken_by: 'owner',
  uploaded: false,
  label: null,
};

beforeEach(() =>
  seedDocuments({ 'jobs/job-1': { ...ASSIGNED, status: 'completed' }, [PHOTO_PATH]: PHOTO }),
);

describeAccess('get', ['owner'], buildGet(PHOTO_PATH));
describeAccess('list', ['owner'], buildList('jobs/job-1/photos'));
describeAccess('list across jobs', [], firestore => getDocs(collectionGroup(firestore, 'photos')));
describeAccess('create', ['owner'], buildSet(NEW_PHOTO_PATH, PHOTO));
describeAccess('mark uploaded', ['owner'], buildUpdate(PHOTO_PATH, UPLOAD));
describeAccess('delete', [], buildDelete(PHOTO_PATH));

test.each([
  ['get', buildGet(PHOTO_PATH)],
  ['create', buildSet(NEW_PHOTO_PATH, PHOTO)],
  ['mark uploaded', buildUpdate(PHOTO_PATH, UPLOAD)],
])('denies %s after the job is reassigned', async (_name, operation) => {
  await seedDocuments({ 'jobs/job-1': { ...ASSIGNED, assignee_id: 'colleague' } });

  expect(await isAllowed(operation)).toBe(false);
});

describe('a new photo', () => {
  test.each(['before', 'after'])('may have the label %s', async label => {
    expect(await isAllowed(buildSet(NEW_PHOTO_PATH, { ...PHOTO, label }))).toBe(true);
  });

  test.each([
    ['another job’s id', { job_id: 'job-2' }],
    ['another worker’s uid', { taken_by: 'colleague' }],
    ['uploaded already true', { uploaded: true }],
    ['a width of 1,601', { width: 1601 }],
    ['a height of 0', { height: 0 }],
    ['a fractional height', { height: 1.5 }],
    ['an empty storage key', { storage_key: '' }],
    ['a storage key of 1,025 characters', { storage_key: 'a'.repeat(1025) }],
    ['a number in taken_at', { taken_at: 1000 }],
    ['an unknown label', { label: 'during' }],
    ['an unknown field', { caption: 'Boiler' }],
    ['the phone’s time in updated_at', { updated_at: Timestamp.fromMillis(0) }],
  ])('is denied with %s', async (_description, fields) => {
    expect(await isAllowed(buildSet(NEW_PHOTO_PATH, { ...PHOTO, ...fields }))).toBe(false);
  });

  test('is denied under a job that does not exist', async () => {
    const operation = buildSet('jobs/missing/photos/new', { ...PHOTO, job_id: 'missing' });

    expect(await isAllowed(operation)).toBe(false);
  });

  test('is denied for a colleague who signs it with their own uid', async () => {
    const operation = buildSet(NEW_PHOTO_PATH, { ...PHOTO, taken_by: 'colleague' });

    expect(await isAllowed(operation, 'colleague')).toBe(false);
  });
});

describe('marking a photo uploaded', () => {
  test.each([
    { width: 800 },
    { label: 'after' },
    { taken_by: 'colleague' },
    { storage_key: '' },
    { uploaded: false },
  ])('cannot set %j', async fields => {
    expect(await isAllowed(buildUpdate(PHOTO_PATH, { ...UPLOAD, ...fields }))).toBe(false);
  });

  test.each([
    ['is uploaded already', { uploaded: true }],
    ['was attached by the office', { taken_by: null }],
  ])('is denied when the photo %s', async (_description, fields) => {
    await seedDocuments({ [PHOTO_PATH]: { ...PHOTO, ...fields } });

    expect(await isAllowed(buildUpdate(PHOTO_PATH, UPLOAD))).toBe(false);
  });
});
