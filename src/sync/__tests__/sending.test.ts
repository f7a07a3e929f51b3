import { buildCustomer, buildVisit } from '../../../dev/data/builders';
import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../dev/data/mutationBuilders';
import { overrideApi, stallRequest } from '../../../dev/harness/serviceOverrides';
import { getBackoffMs } from '../timing';
import {
  advanceClock,
  customer,
  getServerStatus,
  getShownStatus,
  otherVisit,
  startRoundPhone,
  visit,
} from './fixtures';

async function startPhoneWithCallSpy(options = {}) {
  const callSpy = jest.fn();
  const phone = await startRoundPhone({
    ...options,
    overrideServices: overrideApi(api => ({
      applyBalanceMutations: callSpy.mockImplementation(api.applyBalanceMutations),
    })),
  });
  return { phone, callSpy };
}

describe('order and batching', () => {
  test('sends in action order when the clock moves backwards', async () => {
    const phone = await startRoundPhone({ network: 'offline' });
    await phone.enqueueAction([buildCompleteVisit(visit)]);
    jest.setSystemTime(Date.now() - 3_600_000);
    await phone.enqueueAction([buildRecordPayment(customer)]);

    await phone.restartApp();
    await phone.setOnline(true);

    expect(phone.server.documents.payments.size).toBe(1);
  });

  test('sends 30 consecutive balance mutations in calls of 25 and 5', async () => {
    const customers = Array.from({ length: 30 }, () => buildCustomer());
    const visits = customers.map(({ id }) => buildVisit({ customer_id: id }));
    const { phone, callSpy } = await startPhoneWithCallSpy({
      network: 'offline',
      documents: { customers, visits },
    });
    for (const scheduledVisit of visits) {
      await phone.enqueueAction([buildCompleteVisit(scheduledVisit)]);
    }

    await phone.setOnline(true);

    expect(callSpy.mock.calls.map(([mutations]) => mutations.length)).toEqual([25, 5]);
  });

  test('deletes an item once its result is in the cache', async () => {
    const phone = await startRoundPhone();

    await phone.enqueueAction([buildSkipVisit(visit)]);
    await phone.setOnline(false);
    await phone.restartApp();

    expect([phone.getState().outbox, getShownStatus(phone)]).toEqual([[], 'skipped']);
  });
});

describe('transient failures', () => {
  test('retries a request that stalls past the timeout', async () => {
    const { phone, callSpy } = await startPhoneWithCallSpy();
    callSpy.mockImplementationOnce(stallRequest);
    await phone.enqueueAction([buildCompleteVisit(visit)]);

    await advanceClock(16_000);

    expect(getServerStatus(phone)).toBe('done');
  });

  test('keeps an item pending through an hour of failures', async () => {
    const phone = await startRoundPhone({ network: 'offline' });
    await phone.enqueueAction([buildCompleteVisit(visit)]);

    await advanceClock(3_600_000);

    expect(phone.getState().outbox).toMatchObject([
      { status: 'pending', last_error: 'unreachable' },
    ]);
  });

  test.each([
    [1, 1000],
    [3, 4000],
    [7, 60_000],
    [5000, 60_000],
  ])('backs off after failure %d for at most %d ms', (failureCount, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(0);

    expect(getBackoffMs(failureCount)).toBe(expectedMs);
  });
});

describe('rejections', () => {
  async function startPhoneWithOverpayment() {
    const phone = await startRoundPhone({
      network: 'offline',
      documents: { customers: [{ ...customer, balance_pence: 2000 }] },
    });
    await phone.enqueueAction([buildRecordPayment(customer, { payment_id: 'payment-1' })]);
    await phone.enqueueAction([buildCompleteVisit(visit)]);
    await phone.enqueueAction([buildSkipVisit(otherVisit)]);
    phone.server.updateDocument('customers', customer.id, { balance_pence: 1800 });
    await phone.setOnline(true);
    return phone;
  }

  test('takes a rejected item out of the replay', async () => {
    const phone = await startPhoneWithOverpayment();

    expect(phone.getState().documents.payments.size).toBe(0);
  });

  test('blocks only the items that depend on the rejected one', async () => {
    const phone = await startPhoneWithOverpayment();

    expect([getServerStatus(phone), getServerStatus(phone, otherVisit.id)]).toEqual([
      'scheduled',
      'skipped',
    ]);
  });

  test('does not resend an overpayment when the balance rises', async () => {
    const phone = await startPhoneWithOverpayment();

    phone.server.updateDocument('customers', customer.id, { balance_pence: 4000 });
    await phone.getEngine().retryNow();
    await advanceClock(120_000);

    expect(phone.server.documents.payments.size).toBe(0);
  });

  test('records a corrected overpayment under the same id', async () => {
    const phone = await startPhoneWithOverpayment();

    await phone.getEngine().actions.resendPayment(phone.getState().outbox[0], 1800);
    await advanceClock(0);

    expect(phone.server.documents.payments.get('payment-1').amount_pence).toBe(1800);
  });

  test('sends the blocked items once the rejected one is discarded', async () => {
    const phone = await startPhoneWithOverpayment();

    await phone.getEngine().actions.discardItem(phone.getState().outbox[0]);
    await advanceClock(0);

    expect(getServerStatus(phone)).toBe('done');
  });

  test('moves the other visits when one of them is already done', async () => {
    const phone = await startRoundPhone({ network: 'offline' });
    await phone.enqueueAction([buildMoveVisit(visit), buildMoveVisit(otherVisit)]);

    phone.server.updateDocument('visits', visit.id, { status: 'done' });
    await phone.setOnline(true);

    expect(getServerStatus(phone, otherVisit.id)).toBe('moved');
    expect(phone.getState().outbox).toMatchObject([
      { status: 'failed', last_error: 'visit_already_done' },
    ]);
  });
});
