import { buildCompleteVisit, buildSkipVisit } from '../../../../dev/data/mutationBuilders';
import {
  completeJobWithPhotos,
  customer,
  job,
  otherVisit,
  startDispatchedPhone,
  startRoundPhone,
  visit,
} from '../../../sync/__tests__/fixtures';
import { getSignOutText } from '../dialogText';
import { selectSignOutLosses } from '../selectors';

const NO_MEDIA_STORE = { overrideServices: () => ({ mediaStore: null }) };

function getDialogText(phone) {
  return getSignOutText(selectSignOutLosses(phone.getState()));
}

function storeRecord(phone, kind, id, record) {
  return phone.getEngine().records.updateRecord(kind, id, () => record);
}

test('warns of no loss when everything is sent', async () => {
  const phone = await startRoundPhone();
  await phone.enqueueAction([buildSkipVisit(visit)]);

  expect(getDialogText(phone).title).toBe('Sign out?');
});

test('counts pending updates', async () => {
  const phone = await startRoundPhone({ network: 'offline' });
  await phone.enqueueAction([buildSkipVisit(visit), buildSkipVisit(otherVisit)]);

  expect(getDialogText(phone)).toEqual({
    title: '2 updates haven’t been sent',
    message: 'If you sign out now, they will be lost.',
    cancelLabel: 'Stay signed in',
    confirmLabel: 'Sign out and lose them',
  });
});

test('counts uploads separately from updates', async () => {
  const phone = await startDispatchedPhone({ network: 'offline' });
  await completeJobWithPhotos(phone, ['photo-1', 'photo-2']);

  expect(getDialogText(phone).message).toBe(
    'If you sign out now, 1 update and 2 photos will be lost.',
  );
});

test('counts a job draft', async () => {
  const phone = await startDispatchedPhone();
  const draft = { customer_id: customer.id, notes: 'Valve is weeping', photos: [] };
  await storeRecord(phone, 'jobDrafts', job.id, draft);

  expect(getDialogText(phone).title).toBe('1 job draft hasn’t been sent');
});

test('counts a changed price', async () => {
  const phone = await startRoundPhone();
  await storeRecord(phone, 'visitDrafts', visit.id, { price_pence: 2500 });

  expect(getDialogText(phone).title).toBe('1 changed price hasn’t been sent');
});

test('ignores a changed price once its visit is done', async () => {
  const phone = await startRoundPhone();
  await storeRecord(phone, 'visitDrafts', visit.id, { price_pence: 2500 });
  await phone.enqueueAction([buildCompleteVisit(visit, { price_pence: 2500 })]);

  expect(getDialogText(phone).title).toBe('Sign out?');
});

test('counts an unresolved card attempt', async () => {
  const phone = await startRoundPhone();
  const attempt = { customer_id: customer.id, visit_id: null, amount_pence: 2000, started_at: 0 };
  await storeRecord(phone, 'cardAttempts', 'payment-1', attempt);

  expect(getDialogText(phone).title).toBe('1 unconfirmed card payment hasn’t been sent');
});

test('counts an unreadable record', async () => {
  const phone = await startRoundPhone();
  phone.storage.values.set('accounts/worker-1/outbox/damaged', '{');
  await phone.restartApp();

  expect(getDialogText(phone).title).toBe('1 update hasn’t been sent');
});

test('ignores the photos of a sent completion without a MediaStore', async () => {
  const phone = await startDispatchedPhone(NO_MEDIA_STORE);
  await completeJobWithPhotos(phone, ['photo-1']);

  expect(getDialogText(phone).title).toBe('Sign out?');
});

test('counts the photos that are erased with a pending completion without a MediaStore', async () => {
  const phone = await startDispatchedPhone({ ...NO_MEDIA_STORE, network: 'offline' });
  await completeJobWithPhotos(phone, ['photo-1']);

  expect(getDialogText(phone).message).toBe(
    'If you sign out now, 1 update and 1 photo will be lost.',
  );
});
