import {
  buildCompleteVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../dev/data/mutationBuilders';
import { buildVisit } from '../../../dev/data/builders';
import { createCaller, readBalance } from '../support/functionCaller';

const owner = createCaller();
const payment = buildRecordPayment({ id: 'customer-1' });
const INVALID_ARGUMENT = { code: 'functions/invalid-argument' };

test.each([
  ['no data', null],
  ['text for data', 'mutations'],
  ['no mutations', {}],
  ['an empty list', { mutations: [] }],
  ['an object for the list', { mutations: payment }],
  ['a null mutation', { mutations: [null] }],
  ['no payload', { mutations: [{ kind: 'recordPayment' }] }],
  ['a kind that changes no balance', { mutations: [buildSkipVisit(buildVisit())] }],
  ['26 mutations', { mutations: Array(26).fill(payment) }],
])('refuses a request with %s', async (_description, data) => {
  await expect(owner.callFunction(data)).rejects.toMatchObject(INVALID_ARGUMENT);
});

test.each([
  ['a zero amount', { amount_pence: 0 }],
  ['a negative amount', { amount_pence: -100 }],
  ['a fractional amount', { amount_pence: 10.5 }],
  ['an amount in text', { amount_pence: '100' }],
  ['an amount over £100,000', { amount_pence: 10_000_001 }],
  ['an unknown method', { method: 'cheque' }],
  ['an empty id', { payment_id: '' }],
  ['an id of 129 characters', { payment_id: 'a'.repeat(129) }],
  ['an id that Firestore reserves', { payment_id: '__name__' }],
  ['a path for an id', { customer_id: '../profiles/owner' }],
  ['a provider_ref of 1 MB', { provider_ref: 'a'.repeat(1_000_000) }],
  ['a time that no Timestamp can hold', { taken_at: 1e15 }],
])('refuses a payment with %s', async (_description, fields) => {
  const mutation = buildRecordPayment({ id: 'customer-1' }, fields);

  await expect(owner.sendMutations(mutation)).rejects.toMatchObject(INVALID_ARGUMENT);
});

test.each([
  ['a negative price', { price_pence: -1 }],
  ['a price over £100,000', { price_pence: 10_000_001 }],
  ['no visit', { visit_id: null }],
  ['a date in text', { done_at: '2027-01-12' }],
])('refuses a completion with %s', async (_description, fields) => {
  const mutation = buildCompleteVisit(buildVisit(), fields);

  await expect(owner.sendMutations(mutation)).rejects.toMatchObject(INVALID_ARGUMENT);
});

test('answers 100,000 malformed mutations with one short error', async () => {
  const error = await owner
    .callFunction({ mutations: Array(100_000).fill(0) })
    .catch(cause => cause);

  expect(error.message).toMatch(/\b25\b/);
  expect(error.message.length).toBeLessThan(200);
});

test('applies no mutation of a request that has a malformed one', async () => {
  const customer = await owner.seedCustomer({ balance_pence: 2000 });

  const call = owner.sendMutations(buildRecordPayment(customer), { kind: 'recordPayment' });

  await expect(call).rejects.toMatchObject(INVALID_ARGUMENT);
  expect(await readBalance(customer)).toBe(2000);
});

test('accepts 25 mutations', async () => {
  const customer = await owner.seedCustomer({ balance_pence: 2500 });
  const payments = Array.from({ length: 25 }, () =>
    buildRecordPayment(customer, { amount_pence: 100 }),
  );

  await owner.sendMutations(...payments);

  expect(await readBalance(customer)).toBe(0);
});
