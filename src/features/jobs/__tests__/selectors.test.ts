import { buildJob, buildProfile } from '../../../../dev/data/builders';
import { FakePhone } from '../../../../dev/harness/FakePhone';
import { storeDraft, submitJob, withdrawJob } from '../../../../dev/harness/jobFixtures';
import { selectJobsToday } from '../selectors';
import { buildTodayItems } from '../todayItems';

let phone;

afterEach(() => phone.close());

async function startWithJobs(...jobFields) {
  const jobs = jobFields.map(fields => buildJob(fields));
  phone = await FakePhone.startPhone({
    scenario: { profile: buildProfile({ role: 'dispatched' }), jobs },
  });
  return jobs;
}

function getItems() {
  return buildTodayItems(selectJobsToday(phone.getState()), true);
}

function getItemKeys() {
  return getItems().map(item => item.key);
}

test('lists the offers of every date before the jobs of the day', async () => {
  await startWithJobs(
    { id: 'accepted' },
    { id: 'march', status: 'offered', date: '2027-03-01' },
    { id: 'yesterday', status: 'offered', date: '2027-01-11' },
  );

  expect(getItemKeys()).toEqual(['offer/yesterday', 'offer/march', 'Your jobs', 'job/accepted']);
});

test('makes every offer after the first compact', async () => {
  await startWithJobs({ status: 'offered' }, { status: 'offered' }, { status: 'offered' });

  expect(getItems().map(item => item.type)).toEqual(['offer', 'compactOffer', 'compactOffer']);
});

test('orders the day by time window, then untimed, then declined', async () => {
  await startWithJobs(
    { id: 'declined', status: 'declined', window_start: '07:00' },
    { id: 'untimed' },
    { id: 'from-13', window_start: '13:00' },
    { id: 'by-12', window_end: '12:00' },
  );

  expect(getItemKeys()).toEqual([
    'Your jobs',
    'job/by-12',
    'job/from-13',
    'job/untimed',
    'job/declined',
  ]);
});

test('leaves declined jobs out of the progress count', async () => {
  await startWithJobs({ status: 'completed' }, { status: 'accepted' }, { status: 'declined' });

  expect(getItems()[0].detail).toBe('1 of 2 completed');
});

test('lists only the unfinished jobs of earlier days as overdue', async () => {
  await startWithJobs(
    { id: 'started', status: 'in_progress', date: '2027-01-11' },
    { id: 'accepted', status: 'accepted', date: '2026-10-01' },
    { id: 'completed', status: 'completed', date: '2027-01-11' },
  );

  expect(getItemKeys()).toEqual(['placeholder', 'Still open', 'job/accepted', 'job/started']);
});

test('still lists an overdue job on the day that it is completed', async () => {
  const [job] = await startWithJobs({ id: 'overdue', date: '2027-01-11' });

  await submitJob(phone, job, {});

  expect(getItemKeys()).toEqual(['placeholder', 'Finished today', 'job/overdue']);
});

test('skips a day of declined jobs when finding the next work day', async () => {
  await startWithJobs(
    { date: '2027-01-18' },
    { date: '2027-01-13', status: 'declined' },
    { date: '2027-01-14' },
  );

  expect(selectJobsToday(phone.getState()).nextWorkDay).toEqual({
    date: '2027-01-14',
    jobCount: 1,
  });
});

test('lists the draft of a job that was closed on another day', async () => {
  const [job] = await startWithJobs({ id: 'closed', status: 'completed', date: '2027-01-11' });

  await storeDraft(phone, job, { notes: 'Valve replaced' });

  expect(getItemKeys()).toEqual(['placeholder', 'Kept on this phone', 'orphanedWork/closed']);
});

test('lists a closed job of today once, although it has a draft', async () => {
  const [job] = await startWithJobs({ id: 'closed', status: 'completed' });

  await storeDraft(phone, job, { notes: 'Valve replaced' });

  expect(getItemKeys()).toEqual(['Your jobs', 'job/closed']);
});

test('lists a completion whose job was withdrawn before it was sent', async () => {
  const [job] = await startWithJobs({ id: 'withdrawn' });
  await phone.setOnline(false);
  await submitJob(phone, job, {});
  await withdrawJob(phone, job);

  await phone.setOnline(true);

  expect(getItemKeys()).toEqual(['placeholder', 'Kept on this phone', 'orphanedWork/withdrawn']);
});

test('lists the photos of a deleted job when there is no MediaStore', async () => {
  const job = buildJob({ id: 'deleted' });
  phone = await FakePhone.startPhone({
    scenario: { profile: buildProfile({ role: 'dispatched' }), jobs: [job] },
    overrideServices: () => ({ mediaStore: null }),
  });
  await submitJob(phone, job, { photoCount: 1 });

  await withdrawJob(phone, job);

  expect(getItemKeys()).toEqual(['placeholder', 'Kept on this phone', 'orphanedWork/deleted']);
});
