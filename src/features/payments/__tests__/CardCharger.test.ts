import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
} from '../../../../dev/data/mutationBuilders';
import { FakePhone, flushMicrotasks } from '../../../../dev/harness/FakePhone';
import {
  overrideApi,
  STALLED_LISTENERS,
  stallRequest,
} from '../../../../dev/harness/serviceOverrides';
import { REQUEST_TIMEOUT_MS } from '../../../sync/timing';
import { CardCharger } from '../CardCharger';
import { selectUnrecordedCardAttempts } from '../selectors';
import {
  attempt,
  customer,
  getServerPayments,
  scenario,
  setServerBalance,
  visit,
} from './fixtures';

const APPROVAL = { outcome: 'approved', providerRef: 'CARD-1' };

let phone;
let charger;
let gateway;

async function startCharger(options = {}) {
  phone = await FakePhone.startPhone({ scenario, ...options });
  charger = new CardCharger(phone.getEngine());
  gateway = { charge: jest.fn(async () => APPROVAL) };
}

async function chargeCard(signal = new AbortController().signal) {
  const result = await charger.chargeCard({ paymentId: 'payment-1', attempt, gateway, signal });
  await flushMicrotasks();
  return result;
}

/** Runs `action` while the gateway's sheet is open, then approves. */
function runDuringCharge(action) {
  gateway.charge.mockImplementation(async () => {
    await action();
    await flushMicrotasks();
    return APPROVAL;
  });
}

function getUnrecordedAttempts() {
  return selectUnrecordedCardAttempts(phone.getState());
}

beforeEach(() => startCharger());

afterEach(() => jest.clearAllTimers());

describe('before the charge', () => {
  test('sends the customer’s held action', async () => {
    await phone.enqueueAction([buildCompleteVisit(visit)], { isUndoable: true });
    gateway.charge.mockImplementation(stallRequest);

    chargeCard();
    await flushMicrotasks();

    expect(phone.server.documents.visits.get(visit.id).status).toBe('done');
  });

  test('does not charge an amount above the server’s balance when the cache is stale', async () => {
    await startCharger({ overrideServices: STALLED_LISTENERS });
    await phone.getEngine().confirmDocuments([
      { collection: 'customers', id: customer.id },
      { collection: 'visits', id: visit.id },
    ]);
    setServerBalance(phone, 1799);

    expect(await chargeCard()).toEqual({ outcome: 'more_than_owed' });
    expect(gateway.charge).not.toHaveBeenCalled();
  });

  test('does not charge while an item of the customer is rejected', async () => {
    await phone.enqueueAction([buildRecordPayment(customer, { amount_pence: 9900 })], {
      isForced: true,
    });

    expect(await chargeCard()).toEqual({ outcome: 'blocked' });
    expect(gateway.charge).not.toHaveBeenCalled();
  });

  test('does not charge when the server does not answer within the timeout', async () => {
    await startCharger({ overrideServices: overrideApi(() => ({ fetchDocuments: stallRequest })) });

    const result = chargeCard();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toEqual({ outcome: 'unreachable' });
    expect(gateway.charge).not.toHaveBeenCalled();
  });

  test('does not charge when the attempt cannot be stored', async () => {
    phone.storage.isFull = true;

    expect(await chargeCard()).toEqual({ outcome: 'storage_failed' });
    expect(gateway.charge).not.toHaveBeenCalled();
  });

  test('stops when the request is aborted', async () => {
    expect(await chargeCard(AbortSignal.abort())).toEqual({ outcome: 'cancelled' });
    expect(gateway.charge).not.toHaveBeenCalled();
  });
});

describe('an approved charge', () => {
  test('calls the gateway once with the amount and the visit', async () => {
    await chargeCard();

    expect(gateway.charge.mock.calls).toEqual([[3800, visit.id]]);
  });

  test('reaches the server at once with its reference', async () => {
    await chargeCard();

    expect(getServerPayments(phone)).toMatchObject([
      { id: 'payment-1', amount_pence: 3800, method: 'card', provider_ref: 'CARD-1' },
    ]);
  });

  test('deletes its attempt', async () => {
    await chargeCard();

    expect(phone.getState().records.cardAttempts.size).toBe(0);
  });

  test('is recorded when the visit is completed elsewhere during the charge', async () => {
    runDuringCharge(() => {
      phone.server.updateDocument('visits', visit.id, { status: 'done' });
      setServerBalance(phone, 3800);
    });

    await chargeCard();

    expect(getServerPayments(phone)).toHaveLength(1);
  });

  test('is recorded against the balance when the visit is deleted during the charge', async () => {
    runDuringCharge(() => {
      phone.server.deleteDocument('visits', visit.id);
      setServerBalance(phone, 3800);
    });

    await chargeCard();

    expect(getServerPayments(phone)).toMatchObject([{ visit_id: null }]);
  });

  test('is kept as a failed item when the balance drops during the charge', async () => {
    runDuringCharge(() => setServerBalance(phone, 0));

    await chargeCard();
    await phone.restartApp();

    expect(phone.getState().outbox).toMatchObject([
      { status: 'failed', last_error: 'more_than_owed', payload: { provider_ref: 'CARD-1' } },
    ]);
  });

  test('keeps its attempt when the payment cannot be stored', async () => {
    runDuringCharge(() => (phone.storage.isFull = true));

    await chargeCard();

    expect(getUnrecordedAttempts()).toEqual([['payment-1', attempt]]);
  });

  test('needs no checking when only the deletion of its attempt fails', async () => {
    jest.spyOn(phone.storage, 'removeMany').mockRejectedValue(new Error('removeMany failed'));

    await chargeCard();

    expect(getUnrecordedAttempts()).toEqual([]);
  });
});

test.each([{ outcome: 'declined', message: 'Expired card.' }, { outcome: 'cancelled' }])(
  'a $outcome charge stores nothing',
  async result => {
    gateway.charge.mockResolvedValue(result);

    await chargeCard();

    expect(phone.getState().outbox).toEqual([]);
    expect(getServerPayments(phone)).toEqual([]);
    expect(getUnrecordedAttempts()).toEqual([]);
  },
);

test('keeps the attempt when the gateway fails without an outcome', async () => {
  gateway.charge.mockRejectedValue(new Error('The connection was reset'));

  await chargeCard();

  expect(getUnrecordedAttempts()).toEqual([['payment-1', attempt]]);
});

test('credits an interrupted charge whose visit has been moved since', async () => {
  await phone.enqueueAction([buildMoveVisit(visit)]);

  const { isCredited } = await charger.recordCharge('payment-1', attempt, 'CARD-1');

  expect(isCredited).toBe(true);
});
