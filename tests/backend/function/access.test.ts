import { buildCompleteVisit, buildRecordPayment } from '../../../dev/data/mutationBuilders';
import { deleteDocument, readDocument } from '../../../dev/server/emulatorAdmin';
import { APPLIED, buildRejection, createCaller, readBalance } from '../support/functionCaller';

const owner = createCaller();
const { org_id } = owner.profile;
const colleague = createCaller({ org_id });
const dispatchedColleague = createCaller({ org_id, role: 'dispatched' });
const formerColleague = createCaller({ org_id });
const outsider = createCaller();
const signedOutCaller = createCaller({}, { isSignedIn: false });

let customer;
let visit;

beforeAll(() => deleteDocument(`profiles/${formerColleague.profile.id}`));

beforeEach(async () => {
  customer = await owner.seedCustomer({ balance_pence: 2000 });
  visit = await owner.seedVisit(customer);
});

test.each([
  ['is signed out', signedOutCaller, 'functions/unauthenticated'],
  ['has the dispatched role', dispatchedColleague, 'functions/permission-denied'],
  ['has no profile', formerColleague, 'functions/permission-denied'],
])('refuses a caller who %s', async (_description, caller, code) => {
  await expect(caller.sendMutations(buildRecordPayment(customer))).rejects.toMatchObject({ code });
  expect(await readBalance(customer)).toBe(2000);
});

test.each([
  ['the owner', 4000, owner, APPLIED],
  ['a colleague', 2000, colleague, buildRejection('visit_unavailable')],
  ['another organisation', 2000, outsider, buildRejection('visit_unavailable')],
])('a completion by %s leaves a balance of %d', async (_name, balance, caller, result) => {
  expect(await caller.sendMutations(buildCompleteVisit(visit))).toEqual([result]);
  expect(await readBalance(customer)).toBe(balance);
});

test.each([
  ['the owner', 0, owner, APPLIED],
  ['a colleague', 0, colleague, APPLIED],
  ['another organisation', 2000, outsider, buildRejection('customer_unavailable')],
])('a payment taken by %s leaves a balance of %d', async (_name, balance, caller, result) => {
  expect(await caller.sendMutations(buildRecordPayment(customer))).toEqual([result]);
  expect(await readBalance(customer)).toBe(balance);
});

test('rejects a payment that names a colleague’s visit', async () => {
  const payment = buildRecordPayment(customer, { visit_id: visit.id });

  expect(await colleague.sendMutations(payment)).toEqual([buildRejection('visit_unavailable')]);
});

test('does not charge a visit to a customer that only the payload names', async () => {
  const otherCustomer = await owner.seedCustomer();
  const completion = buildCompleteVisit(visit, { customer_id: otherCustomer.id });

  expect(await owner.sendMutations(completion)).toEqual([buildRejection('visit_unavailable')]);
});

test('does not charge another organisation’s customer through the caller’s own visit', async () => {
  const completion = buildCompleteVisit(await outsider.seedVisit(customer));

  expect(await outsider.sendMutations(completion)).toEqual([
    buildRejection('customer_unavailable'),
  ]);
});

describe('identity in the payload', () => {
  function addIdentity({ kind, payload }, profile) {
    const identity = { uid: profile.id, taken_by: profile.id, org_id: profile.org_id, profile };
    return {
      ...identity,
      mutations: [{ ...identity, kind, payload: { ...payload, ...identity } }],
    };
  }

  test('grants no access', async () => {
    const request = addIdentity(buildRecordPayment(customer), owner.profile);

    const { results } = await outsider.callFunction(request);

    expect(results).toEqual([buildRejection('customer_unavailable')]);
  });

  test('is not stored', async () => {
    const payment = buildRecordPayment(customer);

    await owner.callFunction(addIdentity(payment, outsider.profile));

    expect(await readDocument(`payments/${payment.payload.payment_id}`)).toMatchObject({
      taken_by: owner.profile.id,
      org_id,
    });
  });
});

describe('the documents in the response', () => {
  test('include none of another organisation', async () => {
    const payment = buildRecordPayment(customer, { visit_id: visit.id });
    await owner.sendMutations(payment);

    const { reads } = await outsider.callFunction({ mutations: [payment] });

    expect(reads.map(read => read.document)).toEqual([null, null, null]);
  });

  test('do not name the copy of a colleague’s moved visit', async () => {
    const source = await owner.seedVisit(customer, { status: 'moved', moved_to_id: visit.id });

    const response = await colleague.callFunction({ mutations: [buildCompleteVisit(source)] });

    expect(JSON.stringify(response)).not.toContain(visit.id);
  });

  test('show the caller’s own documents after the last commit', async () => {
    const mutations = [
      buildCompleteVisit(visit),
      buildRecordPayment(customer, { amount_pence: 500 }),
    ];

    const { reads } = await owner.callFunction({ mutations });

    expect(reads.map(read => read.document)).toMatchObject([
      { id: customer.id, balance_pence: 3500 },
      { id: visit.id, status: 'done' },
      { amount_pence: 500 },
    ]);
  });
});
