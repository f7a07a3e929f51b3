import { buildJob } from '../../../../dev/data/builders';
import {
  buildAcceptJob,
  buildCompleteJob,
  buildDeclineJob,
  buildStartJob,
} from '../../../../dev/data/mutationBuilders';
import { planJobMutation } from '../jobPlans';
import { getWrites } from '../plan';

const BUILDERS = {
  acceptJob: buildAcceptJob,
  declineJob: buildDeclineJob,
  startJob: buildStartJob,
  completeJob: buildCompleteJob,
};

function planFromStatus(kind, status) {
  const job = buildJob({ status });
  return planJobMutation(job, BUILDERS[kind](job));
}

test.each([
  ['acceptJob', 'offered', ['accepted']],
  ['declineJob', 'offered', ['declined']],
  ['startJob', 'accepted', ['in_progress']],
  ['startJob', 'offered', ['accepted', 'in_progress']],
  ['completeJob', 'in_progress', ['completed']],
  ['completeJob', 'offered', ['accepted', 'in_progress', 'completed']],
])('%s takes an %s job through %j', (kind, status, expectedStatuses) => {
  const writes = getWrites(planFromStatus(kind, status));

  expect(writes.map(write => write.fields.status)).toEqual(expectedStatuses);
});

test.each([
  ['acceptJob', 'accepted'],
  ['acceptJob', 'completed'],
  ['startJob', 'completed'],
  ['declineJob', 'declined'],
])('%s is already applied to a job that is %s', (kind, status) => {
  expect(planFromStatus(kind, status)).toEqual({ outcome: 'already_applied' });
});

test.each([
  ['acceptJob', 'declined', 'job_closed'],
  ['completeJob', 'declined', 'job_closed'],
  ['completeJob', 'completed', 'job_closed'],
  ['declineJob', 'completed', 'job_closed'],
  ['declineJob', 'accepted', 'job_already_accepted'],
])('%s on a job that is %s is rejected with %s', (kind, status, code) => {
  expect(planFromStatus(kind, status)).toEqual({ outcome: 'rejected', code });
});

test('recognises its own completion by completed_at', () => {
  const job = buildJob({ status: 'completed', completed_at: 1000 });

  expect(planJobMutation(job, buildCompleteJob(job, { completed_at: 1000 }))).toEqual({
    outcome: 'already_applied',
  });
});

test('rejects a mutation of a missing job as withdrawn', () => {
  expect(planJobMutation(undefined, buildStartJob(buildJob()))).toEqual({
    outcome: 'rejected',
    code: 'job_withdrawn',
  });
});

test('writes no office field with a completion', () => {
  const job = buildJob({ status: 'in_progress' });

  const [write] = getWrites(
    planJobMutation(job, buildCompleteJob(job, { notes: 'Fitted', completed_at: 1000 })),
  );

  expect(write.fields).toEqual({ status: 'completed', notes: 'Fitted', completed_at: 1000 });
});
