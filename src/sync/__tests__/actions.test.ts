import {
  buildCompleteVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../dev/data/mutationBuilders';
import {
  advanceClock,
  customer,
  getServerStatus,
  getShownStatus,
  otherVisit,
  startRoundPhone,
  visit,
} from './fixtures';

const UNDOABLE = { isUndoable: true };

function buildPaidCompletion() {
  return [buildCompleteVisit(visit), buildRecordPayment(customer, { visit_id: visit.id })];
}

describe('enqueueAction', () => {
  test('shows an offline action after a restart', async () => {
    const phone = await startRoundPhone({ network: 'offline' });

    await phone.enqueueAction([buildCompleteVisit(visit)]);
    await phone.restartApp();

    expect(getShownStatus(phone)).toBe('done');
  });

  test('stores the mutations of one action under one key', async () => {
    const phone = await startRoundPhone({ network: 'offline' });
    const initialKeyCount = phone.storage.values.size;

    await phone.enqueueAction(buildPaidCompletion());

    expect(phone.storage.values.size - initialKeyCount).toBe(1);
  });

  test('changes nothing when the storage write fails', async () => {
    const phone = await startRoundPhone();
    phone.storage.isFull = true;

    await expect(phone.enqueueAction(buildPaidCompletion())).rejects.toThrow('isFull');

    expect(getShownStatus(phone)).toBe('scheduled');
  });

  test('stores one of two simultaneous identical actions', async () => {
    const phone = await startRoundPhone({
      network: 'offline',
      documents: { customers: [{ ...customer, balance_pence: 5000 }] },
    });
    const { actions } = phone.getEngine();

    await Promise.all([
      actions.enqueueAction(buildPaidCompletion()),
      actions.enqueueAction(buildPaidCompletion()),
    ]);

    expect(phone.getState().outbox.map(item => item.kind)).toEqual([
      'completeVisit',
      'recordPayment',
    ]);
  });
});

describe('undoAction', () => {
  test('removes the whole action before it is sent', async () => {
    const phone = await startRoundPhone();
    const actionId = await phone.enqueueAction(buildPaidCompletion(), UNDOABLE);
    await advanceClock(7999);

    await phone.getEngine().actions.undoAction(actionId);
    await phone.restartApp();

    expect([getShownStatus(phone), getServerStatus(phone)]).toEqual(['scheduled', 'scheduled']);
  });

  test('is refused after 8 seconds', async () => {
    const phone = await startRoundPhone({ network: 'offline' });
    const actionId = await phone.enqueueAction(buildPaidCompletion(), UNDOABLE);

    await advanceClock(8000);

    expect(await phone.getEngine().actions.undoAction(actionId)).toBe(false);
  });

  test.each([
    ['8 seconds', () => advanceClock(8000)],
    ['the next action', phone => phone.enqueueAction([buildSkipVisit(otherVisit)], UNDOABLE)],
    ['leaving the foreground', phone => phone.getEngine().handleBackground()],
    ['a restart', phone => phone.restartApp()],
  ])('releases the held action after %s', async (_trigger, runTrigger) => {
    const phone = await startRoundPhone();
    await phone.enqueueAction(buildPaidCompletion(), UNDOABLE);

    await runTrigger(phone);
    await advanceClock(0);

    expect(getServerStatus(phone)).toBe('done');
  });
});
