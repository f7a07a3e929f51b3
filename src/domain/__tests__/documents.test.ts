import { parseDocument } from '../documents';

const VISIT_DATA = {
  org_id: 'org-1',
  owner_id: 'worker-1',
  round_id: 'round-1',
  customer_id: 'customer-1',
  date: '2027-01-12',
  seq: 1,
  price_pence: 2000,
  status: 'scheduled',
};

test('reads an absent optional field as null', () => {
  expect(parseDocument('visits', 'visit-1', VISIT_DATA).skip_reason).toBeNull();
});

test('converts a Timestamp to epoch milliseconds', () => {
  const data = { ...VISIT_DATA, done_at: { seconds: 5, nanoseconds: 250_000_000 } };

  expect(parseDocument('visits', 'visit-1', data).done_at).toBe(5250);
});

test('takes the id from the path, not from the data', () => {
  expect(parseDocument('visits', 'visit-1', { ...VISIT_DATA, id: 'other' }).id).toBe('visit-1');
});

test('ignores an unknown field', () => {
  expect(parseDocument('visits', 'visit-1', { ...VISIT_DATA, colour: 'red' })).not.toHaveProperty(
    'colour',
  );
});

test.each([
  { price_pence: '20' },
  { price_pence: 19.99 },
  { customer_id: null },
  { customer_id: 'a/b' },
  { date: '2027-02-30' },
  { status: 'cancelled' },
])('reports a visit with %j as malformed', fields => {
  expect(parseDocument('visits', 'visit-1', { ...VISIT_DATA, ...fields })).toBeNull();
});
