import { buildProfile } from '../../../dev/data/builders';
import { buildCompleteVisit } from '../../../dev/data/mutationBuilders';
import { TEST_PASSWORD } from '../../../dev/data/testAccounts';
import { overrideApi } from '../../../dev/harness/serviceOverrides';
import {
  advanceClock,
  completeJobWithPhotos,
  getServerStatus,
  startDispatchedPhone,
  startRoundPhone,
  visit,
} from './fixtures';

async function startExpiredPhoneWithPendingItem() {
  const phone = await startRoundPhone({ network: 'offline' });
  await phone.enqueueAction([buildCompleteVisit(visit)]);
  await phone.services.backend.signOut();
  await advanceClock(0);
  await phone.setOnline(true);
  return phone;
}

test('sends pending items when the same account signs in again', async () => {
  const phone = await startExpiredPhoneWithPendingItem();

  await phone.sessionManager.signIn(buildProfile().email, TEST_PASSWORD);
  await advanceClock(0);

  expect(getServerStatus(phone)).toBe('done');
});

test('neither shows nor sends pending items for another account', async () => {
  const phone = await startExpiredPhoneWithPendingItem();
  const colleague = buildProfile({ id: 'worker-2', email: 'colleague@example.com' });
  phone.server.addScenario({ profile: colleague });

  await phone.sessionManager.signIn(colleague.email, TEST_PASSWORD);
  await advanceClock(0);

  expect([phone.getState().outbox, getServerStatus(phone)]).toEqual([[], 'scheduled']);
});

test('leaves storage empty when a response arrives after sign-out', async () => {
  const phone = await startRoundPhone({
    overrideServices: overrideApi(api => ({
      applyBalanceMutations: mutations =>
        new Promise(resolve => setTimeout(resolve, 5000, api.applyBalanceMutations(mutations))),
    })),
  });
  await phone.enqueueAction([buildCompleteVisit(visit)]);

  await phone.sessionManager.signOut();
  await advanceClock(10_000);

  expect([...phone.storage.values.keys()]).toEqual([]);
});

test('deletes photo files at sign-out', async () => {
  const phone = await startDispatchedPhone({ network: 'offline' });
  await completeJobWithPhotos(phone, ['photo-1']);

  await phone.sessionManager.signOut();

  expect(await phone.services.photoFiles.listPhotoIds('worker-1')).toEqual([]);
});

test('keeps submitted photos through sign-out when there is no MediaStore', async () => {
  const phone = await startDispatchedPhone({ overrideServices: () => ({ mediaStore: null }) });
  await completeJobWithPhotos(phone, ['photo-1']);

  await phone.sessionManager.signOut();
  await phone.sessionManager.signIn(buildProfile().email, TEST_PASSWORD);
  await advanceClock(5000);

  expect(await phone.services.photoFiles.listPhotoIds('worker-1')).toEqual(['photo-1']);
});

test('adopts a role that the office has changed', async () => {
  const phone = await startRoundPhone();

  phone.server.addScenario({ profile: buildProfile({ role: 'dispatched' }) });
  await phone.restartApp();

  expect(phone.getState().profile.role).toBe('dispatched');
});

test('expires the session when the profile has been deleted', async () => {
  const phone = await startRoundPhone();

  phone.server.profiles.clear();
  await phone.restartApp();

  expect(phone.sessionManager.store.getState().session.status).toBe('signedOut');
});
