import { deleteField, Timestamp } from 'firebase/firestore';
import { ASSIGNED, buildUpdate, isAllowed, seedDocuments } from '../support/rulesEnvironment';

const JOB_PATH = 'jobs/job-1';
const STATUSES = ['offered', 'accepted', 'declined', 'in_progress', 'completed'];
const COMPLETION = { notes: 'Fitted', completed_at: Timestamp.fromMillis(1000) };

const ALLOWED_TRANSITIONS = [
  ['offered', 'accepted'],
  ['offered', 'declined'],
  ['accepted', 'in_progress'],
  ['in_progress', 'completed'],
];

const DENIED_TRANSITIONS = STATUSES.flatMap(from =>
  [...STATUSES, 'invoiced'].map(to => [from, to]),
).filter(([from, to]) => !ALLOWED_TRANSITIONS.some(pair => pair[0] === from && pair[1] === to));

async function isTransitionAllowed(from, to, fields = {}, caller = 'owner') {
  await seedDocuments({ [JOB_PATH]: { ...ASSIGNED, status: from } });
  const requiredFields = to === 'completed' ? COMPLETION : {};
  return isAllowed(buildUpdate(JOB_PATH, { status: to, ...requiredFields, ...fields }), caller);
}

test.each(DENIED_TRANSITIONS)('denies %s to %s', async (from, to) => {
  expect(await isTransitionAllowed(from, to)).toBe(false);
});

describe.each(ALLOWED_TRANSITIONS)('%s to %s', (from, to) => {
  test('is allowed for the assignee', async () => {
    expect(await isTransitionAllowed(from, to)).toBe(true);
  });

  test.each(['colleague', 'outsider', 'signedOut'])('is denied for %s', async caller => {
    expect(await isTransitionAllowed(from, to, {}, caller)).toBe(false);
  });

  test.each(['assignee_id', 'date', 'window_start', 'window_end', 'description'])(
    'cannot also set %s',
    async field => {
      expect(await isTransitionAllowed(from, to, { [field]: 'changed' })).toBe(false);
    },
  );
});

test.each([
  ['notes', 'offered', 'accepted'],
  ['notes', 'offered', 'declined'],
  ['completed_at', 'accepted', 'in_progress'],
  ['decline_reason', 'offered', 'accepted'],
  ['decline_reason', 'in_progress', 'completed'],
])('denies setting %s on the way from %s to %s', async (field, from, to) => {
  expect(await isTransitionAllowed(from, to, { [field]: 'text' })).toBe(false);
});

// An emoji is two UTF-16 units, in the rules as in the app's own validation.
test.each([
  ['null', true, null],
  ['200 characters', true, 'a'.repeat(200)],
  ['100 emoji', true, '🔧'.repeat(100)],
  ['201 characters', false, 'a'.repeat(201)],
  ['101 emoji', false, '🔧'.repeat(101)],
  ['only spaces', false, '  '],
  ['a number', false, 7],
])('a decline reason of %s is allowed: %s', async (_description, expected, reason) => {
  expect(await isTransitionAllowed('offered', 'declined', { decline_reason: reason })).toBe(
    expected,
  );
});

test.each([
  ['1 character', true, 'a'],
  ['several lines', true, 'Fitted.\nTested.'],
  ['2,000 characters', true, 'a'.repeat(2000)],
  ['2,000 accented characters', true, 'é'.repeat(2000)],
  ['1,000 emoji', true, '🔧'.repeat(1000)],
  ['2,001 characters', false, 'a'.repeat(2001)],
  ['1,001 emoji', false, '🔧'.repeat(1001)],
  ['only white space', false, ' \n'],
  ['null', false, null],
  ['no value', false, deleteField()],
  ['a list', false, ['Fitted']],
])('completion notes of %s are allowed: %s', async (_description, expected, notes) => {
  expect(await isTransitionAllowed('in_progress', 'completed', { notes })).toBe(expected);
});

test.each([
  ['absent', deleteField()],
  ['null', null],
  ['a number', 1000],
])('denies a completion whose completed_at is %s', async (_description, value) => {
  expect(await isTransitionAllowed('in_progress', 'completed', { completed_at: value })).toBe(
    false,
  );
});
