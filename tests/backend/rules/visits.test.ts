import { doc, Timestamp, writeBatch } from 'firebase/firestore';
import {
  addServerTime,
  buildSet,
  buildUpdate,
  describeAccess,
  isAllowed,
  OWNED,
  seedDocuments,
} from '../support/rulesEnvironment';

const VISIT_PATH = 'visits/source';

const VISIT = {
  ...OWNED,
  round_id: 'round-1',
  customer_id: 'customer-1',
  date: '2027-01-12',
  seq: 1,
  price_pence: 2000,
  status: 'scheduled',
};

const MOVE = { status: 'moved', moved_to: '2027-01-13', moved_to_id: 'copy' };

const COPY = {
  ...VISIT,
  date: '2027-01-13',
  seq: 8,
  moved_from_id: 'source',
  original_visit_id: 'source',
  moved_to: null,
  moved_to_id: null,
  original_price_pence: null,
  skip_reason: null,
  done_at: null,
};

function seedVisit(fields = {}) {
  return seedDocuments({ [VISIT_PATH]: { ...VISIT, ...fields } });
}

function buildSkip(fields = {}) {
  return buildUpdate(VISIT_PATH, { status: 'skipped', ...fields });
}

function buildMove({ sourceFields = {}, copyFields = {}, copyIds = ['copy'] } = {}) {
  return firestore => {
    const batch = writeBatch(firestore);
    batch.update(doc(firestore, VISIT_PATH), addServerTime({ ...MOVE, ...sourceFields }));
    for (const id of copyIds) {
      batch.set(doc(firestore, 'visits', id), addServerTime({ ...COPY, ...copyFields }));
    }
    return batch.commit();
  };
}

beforeEach(() => seedVisit());

test.each([
  ['scheduled', 'done'],
  ['skipped', 'done'],
  ['moved', 'done'],
  ['done', 'scheduled'],
  ['skipped', 'scheduled'],
  ['moved', 'scheduled'],
  ['done', 'skipped'],
  ['moved', 'skipped'],
  ['skipped', 'skipped'],
  ['scheduled', 'scheduled'],
  ['scheduled', 'cancelled'],
])('denies %s to %s', async (from, to) => {
  await seedVisit({ status: from });

  expect(await isAllowed(buildUpdate(VISIT_PATH, { status: to }))).toBe(false);
});

describe.each([
  ['price_pence', 1],
  ['original_price_pence', 1],
  ['date', '2027-01-14'],
  ['seq', 2],
  ['round_id', 'round-2'],
  ['owner_id', 'colleague'],
  ['moved_from_id', 'other'],
  ['original_visit_id', 'other'],
  ['done_at', Timestamp.fromMillis(1000)],
])('%s', (field, value) => {
  const fields = { [field]: value };

  test('cannot be set by a skip', async () => {
    expect(await isAllowed(buildSkip(fields))).toBe(false);
  });

  test('cannot be set by a move', async () => {
    expect(await isAllowed(buildMove({ sourceFields: fields }))).toBe(false);
  });
});

test.each([
  ['null', true, null],
  ['200 characters', true, 'a'.repeat(200)],
  ['100 emoji', true, '🐕'.repeat(100)],
  ['201 characters', false, 'a'.repeat(201)],
  ['101 emoji', false, '🐕'.repeat(101)],
  ['a number', false, 7],
])('a skip reason of %s is allowed: %s', async (_description, expected, reason) => {
  expect(await isAllowed(buildSkip({ skip_reason: reason }))).toBe(expected);
});

describe('a move', () => {
  describeAccess('with its copy', ['owner'], buildMove());

  test.each([
    ['skipped', true],
    ['done', false],
    ['moved', false],
  ])('of a %s visit is allowed: %s', async (status, expected) => {
    await seedVisit({ status });

    expect(await isAllowed(buildMove())).toBe(expected);
  });

  test.each([
    ['the app', { moved_from_id: 'second', original_visit_id: 'first' }],
    ['the dashboard', { moved_from_id: 'first' }],
  ])('passes on the original id of a copy that %s made', async (_author, fields) => {
    await seedVisit(fields);

    expect(await isAllowed(buildMove({ copyFields: { original_visit_id: 'first' } }))).toBe(true);
  });

  test.each([
    ['no copy', []],
    ['two copies', ['copy', 'second-copy']],
    ['a copy under another id', ['other']],
  ])('is denied with %s', async (_description, copyIds) => {
    expect(await isAllowed(buildMove({ copyIds }))).toBe(false);
  });

  test('cannot change the price on both visits', async () => {
    const fields = { price_pence: 1 };

    expect(await isAllowed(buildMove({ sourceFields: fields, copyFields: fields }))).toBe(false);
  });

  test.each(['tomorrow', '2027-13-01', '2027-1-13', 20270113])('cannot target %j', async date => {
    const operation = buildMove({ sourceFields: { moved_to: date }, copyFields: { date } });

    expect(await isAllowed(operation)).toBe(false);
  });

  test.each([
    ['link to', []],
    ['overwrite', ['copy']],
  ])('cannot %s an existing visit', async (_description, copyIds) => {
    await seedDocuments({ 'visits/copy': COPY });

    expect(await isAllowed(buildMove({ copyIds }))).toBe(false);
  });
});

describe('the copy', () => {
  test.each([
    { org_id: 'org-2' },
    { owner_id: 'colleague' },
    { round_id: 'round-2' },
    { customer_id: 'customer-2' },
    { price_pence: 1 },
    { date: '2027-01-14' },
    { seq: 1.5 },
    { status: 'done' },
    { moved_from_id: 'other' },
    { original_visit_id: 'other' },
    { moved_to: '2027-01-14' },
    { moved_to_id: 'other' },
    { original_price_pence: 1 },
    { skip_reason: 'Rain' },
    { done_at: Timestamp.fromMillis(1000) },
    { updated_at: Timestamp.fromMillis(0) },
    { plan: 'paid' },
  ])('cannot have %j', async copyFields => {
    expect(await isAllowed(buildMove({ copyFields }))).toBe(false);
  });

  test('is denied while its source stays scheduled', async () => {
    expect(await isAllowed(buildSet('visits/copy', COPY))).toBe(false);
  });

  test('is denied when its source was moved in an earlier commit', async () => {
    await seedVisit(MOVE);

    expect(await isAllowed(buildSet('visits/copy', COPY))).toBe(false);
  });
});
