import {
  buildCustomer,
  buildPayment,
  buildProfile,
  buildVisit,
} from '../../../../dev/data/builders';
import { buildCompleteVisit, buildRecordPayment } from '../../../../dev/data/mutationBuilders';
import { planBalanceMutation } from '../balancePlans';
import { getWrites } from '../plan';

const customer = buildCustomer({ id: 'customer-1', balance_pence: 500 });
const visit = buildVisit({ price_pence: 2000 });

function planWithInputs(mutation, inputs = {}) {
  return planBalanceMutation(
    { profile: buildProfile(), customer, visitChain: [visit], payment: undefined, ...inputs },
    mutation,
  );
}

function findWrite(plan, collection) {
  return getWrites(plan).find(write => write.collection === collection);
}

test('charges the server’s price when the worker did not change it', () => {
  const plan = planWithInputs(buildCompleteVisit(visit), {
    visitChain: [{ ...visit, price_pence: 2200 }],
  });

  expect(findWrite(plan, 'customers').fields.balance_pence).toBe(2700);
});

test('charges the worker’s price', () => {
  const plan = planWithInputs(buildCompleteVisit(visit, { price_pence: 800 }));

  expect(findWrite(plan, 'customers').fields.balance_pence).toBe(1300);
});

test('keeps the original price when the worker changes it', () => {
  const plan = planWithInputs(buildCompleteVisit(visit, { price_pence: 800 }));

  expect(findWrite(plan, 'visits').fields).toMatchObject({
    price_pence: 800,
    original_price_pence: 2000,
  });
});

test.each(['skipped', 'moved'])('completes a %s visit that has no copy', status => {
  const plan = planWithInputs(buildCompleteVisit(visit), { visitChain: [{ ...visit, status }] });

  expect(findWrite(plan, 'visits')).toMatchObject({ id: visit.id, fields: { status: 'done' } });
});

test('completes only the last copy of a moved visit', () => {
  const visitChain = [
    { ...visit, status: 'moved', moved_to_id: 'copy' },
    buildVisit({ id: 'copy', moved_from_id: visit.id }),
  ];

  const writes = getWrites(planWithInputs(buildCompleteVisit(visit), { visitChain }));

  expect(writes.map(write => write.id)).toEqual(['copy', 'customer-1']);
});

test('does not charge a done visit again', () => {
  const plan = planWithInputs(buildCompleteVisit(visit), {
    visitChain: [{ ...visit, status: 'done' }],
  });

  expect(plan).toEqual({ outcome: 'already_applied' });
});

test('rejects a changed price for a visit done at another price', () => {
  const plan = planWithInputs(buildCompleteVisit(visit, { price_pence: 800 }), {
    visitChain: [{ ...visit, status: 'done' }],
  });

  expect(plan).toEqual({ outcome: 'rejected', code: 'price_conflict' });
});

test('accepts a payment of the whole balance', () => {
  const plan = planWithInputs(buildRecordPayment(customer, { amount_pence: 500 }));

  expect(findWrite(plan, 'customers').fields.balance_pence).toBe(0);
});

test('rejects a payment one penny above the balance', () => {
  expect(planWithInputs(buildRecordPayment(customer, { amount_pence: 501 }))).toEqual({
    outcome: 'rejected',
    code: 'more_than_owed',
  });
});

test('recognises an existing payment before it checks the balance', () => {
  const payment = buildPayment({ amount_pence: 2000 });
  const mutation = buildRecordPayment(customer, { payment_id: payment.id, amount_pence: 2000 });

  expect(planWithInputs(mutation, { payment })).toEqual({ outcome: 'already_applied' });
});
