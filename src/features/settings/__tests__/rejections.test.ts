import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../../dev/data/mutationBuilders';
import { flushMicrotasks } from '../../../../dev/harness/FakePhone';
import {
  customer,
  otherVisit,
  startDispatchedPhone,
  startRoundPhone,
  visit,
} from '../../../sync/__tests__/fixtures';
import { describeUnblockedEntries, getDiscardText } from '../dialogText';
import { describeNewRejections, describeRejection, getRecordablePence } from '../rejections';
import { selectDiscardEffects, selectOutboxEntries } from '../selectors';
import { formatPounds, rejectJobCompletion, rejectPayment } from './fixtures';

const CARD_FIELDS = { method: 'card', provider_ref: 'CARD-1' };

function getFirstEntry(phone) {
  return selectOutboxEntries(phone.getState())[0];
}

function getDiscardEffects(phone) {
  return selectDiscardEffects(phone.getState(), getFirstEntry(phone).item.id);
}

function getDiscardMessage(phone) {
  return getDiscardText(getDiscardEffects(phone), formatPounds).message;
}

describe('a £20 payment rejected as more than owed', () => {
  test.each([
    ['Only £18 is owed now, so £2 is theirs.', 1800, {}],
    ['Nothing is owed now, so £20 is theirs.', 0, {}],
    [
      'Only £18 is owed now. Their card was charged, so refund the £20, then discard this.',
      1800,
      CARD_FIELDS,
    ],
  ])('is explained as %p', async (expectedMessage, balancePence, fields) => {
    const phone = await startRoundPhone();
    await rejectPayment(phone, balancePence, fields);

    expect(describeRejection(getFirstEntry(phone), formatPounds)).toEqual({
      title: 'More than owed',
      message: expectedMessage,
    });
  });

  test.each([
    ['cash', 1800, 1800],
    ['transfer', 1800, 1800],
    ['cash', 0, 0],
    ['card', 1800, 0],
  ])('by %s against a balance of %i can record %i', async (method, balancePence, expectedPence) => {
    const phone = await startRoundPhone();
    await rejectPayment(phone, balancePence, method === 'card' ? CARD_FIELDS : { method });

    expect(getRecordablePence(getFirstEntry(phone))).toBe(expectedPence);
  });

  test('ignores the charge of a visit that is blocked behind it', async () => {
    const phone = await startRoundPhone();
    await rejectPayment(phone, 1800);

    await phone.enqueueAction([buildCompleteVisit(visit)]);

    expect(getRecordablePence(getFirstEntry(phone))).toBe(1800);
  });

  test('can record no more than £20 after the balance has risen', async () => {
    const phone = await startRoundPhone();
    await rejectPayment(phone, 1800);

    phone.server.updateDocument('customers', customer.id, { balance_pence: 3800 });
    await flushMicrotasks();

    expect(getRecordablePence(getFirstEntry(phone))).toBe(2000);
  });
});

test('describes no rejection after a network failure', async () => {
  const phone = await startRoundPhone({ network: 'offline' });

  await phone.enqueueAction([buildSkipVisit(visit)]);

  expect(describeRejection(getFirstEntry(phone), formatPounds)).toBeNull();
});

describe('rejected moves', () => {
  async function rejectMoves() {
    const phone = await startRoundPhone({ network: 'offline' });
    await phone.enqueueAction([buildMoveVisit(visit), buildMoveVisit(otherVisit)]);
    phone.server.updateDocument('visits', visit.id, { status: 'done' });
    phone.server.deleteDocument('visits', otherVisit.id);
    await phone.setOnline(true);
    return selectOutboxEntries(phone.getState());
  }

  test('each say that the visit was left out', async () => {
    const [entry] = await rejectMoves();

    expect(describeRejection(entry, formatPounds).message).toContain(
      'This stop was left out of your move.',
    );
  });

  test('share one toast', async () => {
    const entries = await rejectMoves();

    expect(describeNewRejections(entries, formatPounds).title).toBe(
      '2 stops were left out of the move',
    );
  });
});

describe('discarding', () => {
  test('names the first 3 blocked items and counts the rest', async () => {
    const phone = await startRoundPhone();
    await rejectPayment(phone, 1800);

    await phone.enqueueAction(
      [100, 200, 300, 400].map(amount_pence => buildRecordPayment(customer, { amount_pence })),
    );

    const { unblockedEntries } = getDiscardEffects(phone);
    expect(describeUnblockedEntries(unblockedEntries, formatPounds).message.split('\n')).toEqual([
      '£1 cash · Joan Hartley',
      '£2 cash · Joan Hartley',
      '£3 cash · Joan Hartley',
      'and 1 more',
    ]);
  });

  test('a card payment warns that it is no refund', async () => {
    const phone = await startRoundPhone();
    await rejectPayment(phone, 0, CARD_FIELDS);

    expect(getDiscardMessage(phone)).toContain('Discarding doesn’t refund their card.');
  });

  test('a job completion releases none of its photos', async () => {
    const phone = await startDispatchedPhone();
    await rejectJobCompletion(phone);

    expect(getDiscardEffects(phone).unblockedEntries).toEqual([]);
  });

  test('a job completion counts the photos that it deletes', async () => {
    const phone = await startDispatchedPhone();
    await rejectJobCompletion(phone);

    expect(getDiscardMessage(phone)).toBe(
      'Job completed · Joan Hartley\nYour notes and 2 photos will be deleted.',
    );
  });

  test('a job completion deletes its photo files', async () => {
    const phone = await startDispatchedPhone();
    await rejectJobCompletion(phone);

    await phone.getEngine().actions.discardItem(getFirstEntry(phone).item);

    expect(await phone.services.photoFiles.listPhotoIds('worker-1')).toEqual([]);
  });

  test('a photo deletes only its own file', async () => {
    const phone = await startDispatchedPhone();
    await rejectJobCompletion(phone);

    await phone.getEngine().actions.discardItem(phone.getState().outbox[1]);

    expect(await phone.services.photoFiles.listPhotoIds('worker-1')).toEqual(['photo-2']);
  });
});
