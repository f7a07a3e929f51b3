import { buildPayment, buildVisit } from '../../../dev/data/builders';
import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../dev/data/mutationBuilders';
import { overrideApi, stallRequest } from '../../../dev/harness/serviceOverrides';
import {
  advanceClock,
  customer,
  getServerStatus,
  otherVisit,
  startRoundPhone,
  visit,
} from './fixtures';

async function startPhoneWithSpies(options = {}) {
  const spies = {
    applyBalanceMutations: jest.fn(),
    fetchDocuments: jest.fn(),
    restartConnection: jest.fn(),
    subscribeToQuery: jest.fn(),
  };
  const phone = await startRoundPhone({
    ...options,
    overrideServices: overrideApi(api => {
      Object.entries(spies).forEach(([method, spy]) => spy.mockImplementation(api[method]));
      return spies;
    }),
  });
  const [, observer] = spies.subscribeToQuery.mock.calls.find(([query]) => query.key === 'rounds');
  return { phone, spies, observer };
}

function getShownBalance(phone) {
  return phone.getState().documents.customers.get(customer.id).balance_pence;
}

describe('an outage that NetInfo does not report', () => {
  test('Retry does not wait for a stalled request to time out', async () => {
    const { phone, spies } = await startPhoneWithSpies();
    spies.applyBalanceMutations.mockImplementationOnce(stallRequest);
    await phone.enqueueAction([buildCompleteVisit(visit)]);

    await phone.getEngine().retryNow();
    await advanceClock(0);

    expect(getServerStatus(phone)).toBe('done');
  });

  test('successful requests restart the connection of offline listeners once', async () => {
    const { phone, spies, observer } = await startPhoneWithSpies();
    spies.applyBalanceMutations.mockResolvedValue({ results: [{ outcome: 'applied' }], reads: [] });
    observer.onOffline();

    await phone.enqueueAction([buildCompleteVisit(visit)]);
    await phone.enqueueAction([buildCompleteVisit(otherVisit)]);

    expect(spies.restartConnection).toHaveBeenCalledTimes(1);
  });

  test('a listener that reconnects ends the backoff of the outbox', async () => {
    const { phone, spies, observer } = await startPhoneWithSpies();
    spies.applyBalanceMutations.mockRejectedValueOnce(new Error('Unreachable'));
    await phone.enqueueAction([buildCompleteVisit(visit)]);
    observer.onOffline();

    observer.onSnapshot({ changedDocuments: [], ids: new Set(), malformedIds: new Set() });
    await advanceClock(0);

    expect(getServerStatus(phone)).toBe('done');
  });
});

describe('double counting', () => {
  test('counts each of 30 payments once while direct reads are stalled', async () => {
    const { phone, spies } = await startPhoneWithSpies({
      documents: { customers: [{ ...customer, balance_pence: 5000 }] },
    });
    spies.fetchDocuments.mockImplementation(stallRequest);
    await phone.enqueueAction([buildSkipVisit(otherVisit)]);

    for (let index = 0; index < 30; index += 1) {
      await phone.enqueueAction([buildRecordPayment(customer, { amount_pence: 100 })]);
    }

    expect(getShownBalance(phone)).toBe(2000);
  });

  test('does not charge a second copy of a visit that is already charged', async () => {
    const phone = await startRoundPhone({
      network: 'offline',
      documents: {
        customers: [{ ...customer, balance_pence: 2000, balance_entry_ids: [visit.id] }],
      },
    });
    await phone.enqueueAction([buildMoveVisit(visit, { copy_id: 'copy-1' })]);
    await phone.enqueueAction([
      buildMoveVisit(buildVisit({ id: 'copy-1' }), { copy_id: 'copy-2' }),
    ]);

    await phone.enqueueAction([buildCompleteVisit(buildVisit({ id: 'copy-2' }))]);

    expect(getShownBalance(phone)).toBe(2000);
  });
});

test('a failed storage write leaves the previous action undoable', async () => {
  const phone = await startRoundPhone();
  const actionId = await phone.enqueueAction([buildSkipVisit(visit)], { isUndoable: true });
  phone.storage.isFull = true;

  await phone.enqueueAction([buildSkipVisit(otherVisit)], { isUndoable: true }).catch(() => {});

  expect(phone.getState().undoableActionId).toBe(actionId);
});

test('withdraws the rejection of a payment that a delayed request records', async () => {
  const phone = await startRoundPhone();
  const payment = buildRecordPayment(customer, { payment_id: 'payment-1' });
  await phone.enqueueAction([payment], { isForced: true });
  await advanceClock(60_000);

  phone.server.putDocument('payments', buildPayment({ id: 'payment-1' }));
  await advanceClock(0);

  expect(phone.getState().outbox).toEqual([]);
});
