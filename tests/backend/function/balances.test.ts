import { buildCompleteVisit, buildRecordPayment } from '../../../dev/data/mutationBuilders';
import { deleteDocument, readDocument, updateDocument } from '../../../dev/server/emulatorAdmin';
import { APPLIED, buildRejection, createCaller, readBalance } from '../support/functionCaller';

const owner = createCaller();

let customer;
let visit;

beforeEach(async () => {
  customer = await owner.seedCustomer({ balance_pence: 2000 });
  visit = await owner.seedVisit(customer, { price_pence: 1500 });
});

async function readStatus({ id }) {
  return (await readDocument(`visits/${id}`)).status;
}

describe('concurrent calls', () => {
  async function sendConcurrently(mutations) {
    const results = await Promise.all(mutations.map(mutation => owner.sendMutations(mutation)));
    return results.map(([result]) => result.code ?? result.outcome).sort();
  }

  test('record only the payments that the balance covers', async () => {
    const payments = [1, 2, 3].map(() => buildRecordPayment(customer, { amount_pence: 800 }));

    expect(await sendConcurrently(payments)).toEqual(['applied', 'applied', 'more_than_owed']);
    expect(await readBalance(customer)).toBe(400);
  });

  test('record the same payment once', async () => {
    const payment = buildRecordPayment(customer, { amount_pence: 500 });

    expect(await sendConcurrently([payment, payment])).toEqual(['applied', 'applied']);
    expect(await readBalance(customer)).toBe(1500);
  });

  test('charge the same visit once', async () => {
    await sendConcurrently([buildCompleteVisit(visit), buildCompleteVisit(visit)]);

    expect(await readBalance(customer)).toBe(3500);
  });
});

describe('a resend', () => {
  test('of a visit paid in full is applied, and is not more than owed', async () => {
    const payment = buildRecordPayment(customer, { visit_id: visit.id, amount_pence: 3500 });
    const mutations = [buildCompleteVisit(visit), payment];
    await owner.sendMutations(...mutations);

    expect(await owner.sendMutations(...mutations)).toEqual([APPLIED, APPLIED]);
    expect(await readBalance(customer)).toBe(0);
  });

  test('of a payment is applied after its visit is reassigned', async () => {
    const payment = buildRecordPayment(customer, { visit_id: visit.id });
    await owner.sendMutations(payment);
    await updateDocument(`visits/${visit.id}`, { owner_id: 'colleague' });

    expect(await owner.sendMutations(payment)).toEqual([APPLIED]);
  });

  test('of a payment id for another customer is rejected', async () => {
    const payment = buildRecordPayment(customer);
    await owner.sendMutations(payment);
    const otherCustomer = await owner.seedCustomer({ balance_pence: 2000 });
    const otherPayment = buildRecordPayment(otherCustomer, {
      payment_id: payment.payload.payment_id,
    });

    expect(await owner.sendMutations(otherPayment)).toEqual([buildRejection('invalid_argument')]);
  });
});

describe('completing a moved visit', () => {
  function seedSource(copy) {
    return owner.seedVisit(customer, { status: 'moved', moved_to_id: copy?.id ?? null });
  }

  test('charges only the last copy, at its price', async () => {
    const middleVisit = await seedSource(visit);
    const firstVisit = await seedSource(middleVisit);

    await owner.sendMutations(buildCompleteVisit(firstVisit), buildCompleteVisit(middleVisit));

    const statuses = await Promise.all([firstVisit, middleVisit, visit].map(readStatus));
    expect(statuses).toEqual(['moved', 'moved', 'done']);
    expect(await readBalance(customer)).toBe(3500);
  });

  test('charges the visit itself when it has no link', async () => {
    const source = await seedSource(null);

    await owner.sendMutations(buildCompleteVisit(source));

    expect(await readStatus(source)).toBe('done');
  });

  test('charges once when the links form a cycle', async () => {
    const source = await seedSource(visit);
    await updateDocument(`visits/${visit.id}`, { status: 'moved', moved_to_id: source.id });

    await owner.sendMutations(buildCompleteVisit(source), buildCompleteVisit(visit));

    expect(await readBalance(customer)).toBe(3500);
  });

  test('does not charge again after the charged copy is deleted', async () => {
    const completion = buildCompleteVisit(await seedSource(visit));
    await owner.sendMutations(completion);
    await deleteDocument(`visits/${visit.id}`);

    await owner.sendMutations(completion);

    expect(await readBalance(customer)).toBe(3500);
  });

  test('is rejected when the copy is a colleague’s', async () => {
    const completion = buildCompleteVisit(await seedSource(visit));
    await updateDocument(`visits/${visit.id}`, { owner_id: 'colleague' });

    expect(await owner.sendMutations(completion)).toEqual([buildRejection('visit_unavailable')]);
  });
});

test('a rejection blocks the later mutations of that customer only', async () => {
  const otherCustomer = await owner.seedCustomer({ balance_pence: 2000 });

  const results = await owner.sendMutations(
    buildRecordPayment(customer, { amount_pence: 2001 }),
    buildCompleteVisit(visit),
    buildRecordPayment(otherCustomer),
  );

  expect(results).toEqual([buildRejection('more_than_owed'), { outcome: 'blocked' }, APPLIED]);
});

test('rejects a visit whose price is text', async () => {
  await updateDocument(`visits/${visit.id}`, { price_pence: '15.00' });

  expect(await owner.sendMutations(buildCompleteVisit(visit))).toEqual([
    buildRejection('invalid_document'),
  ]);
});

test('leaves the dashboard’s own fields alone', async () => {
  const paths = [`visits/${visit.id}`, `customers/${customer.id}`];
  await Promise.all(paths.map(path => updateDocument(path, { office_tag: 'VIP' })));

  await owner.sendMutations(buildCompleteVisit(visit), buildRecordPayment(customer));

  expect(await Promise.all(paths.map(readDocument))).toMatchObject([
    { status: 'done', office_tag: 'VIP' },
    { balance_pence: 1500, office_tag: 'VIP' },
  ]);
});

test('stores the time of the tap as a Timestamp', async () => {
  await owner.sendMutations(buildCompleteVisit(visit, { done_at: 1_700_000_000_123 }));

  expect((await readDocument(`visits/${visit.id}`)).done_at.toMillis()).toBe(1_700_000_000_123);
});
