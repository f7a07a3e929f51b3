import { deleteApp, setLogLevel } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setTimeout as sleep } from 'node:timers/promises';
import { TEST_PASSWORD } from '../../../dev/data/testAccounts';
import { connectToEmulators } from '../../../dev/emulatorBackend';
import { FakePhone } from '../../../dev/harness/FakePhone';
import type { EmulatorProxy } from '../../../dev/server/EmulatorProxy';
import { createFirebaseBackend } from '../../../src/api/firebaseBackend';
import type { Profile } from '../../../src/domain/documents';
import type { Mutation } from '../../../src/domain/mutations/mutation';
import { selectIsCacheCurrent } from '../../../src/store/syncSelectors';
import { generateId } from '../../../src/utils/ids';

setLogLevel('silent');

// Under load the Firestore emulator sometimes corrupts a gRPC listen stream ("Received message
// larger than max"), or fails a write while a listener is being cancelled.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

const cleanups: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map(cleanUp => cleanUp())));

export async function waitUntil(isSatisfied: () => unknown, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Not satisfied within ${timeoutMs} ms: ${isSatisfied}`);
    }
    await sleep(25);
  }
}

/** Waits until every item is either rejected, or applied and deleted from the outbox. */
export function waitUntilFlushed(phone: FakePhone) {
  return waitUntil(() => phone.getState().outbox.every(item => item.status === 'failed'));
}

export async function sendAction(phone: FakePhone, mutations: Mutation[]) {
  await phone.enqueueAction(mutations);
  await waitUntilFlushed(phone);
}

/** A phone with in-memory storage, signed in to the emulators as the seeded `profile`. */
export async function startEmulatorPhone(profile: Profile, proxy?: EmulatorProxy) {
  const clients = connectToEmulators({
    persistence: inMemoryPersistence,
    appName: generateId(),
    ports: proxy?.ports,
  });
  const phone = await FakePhone.startPhone({
    scenario: { profile },
    isSignedOut: true,
    overrideServices: () => ({ backend: createFirebaseBackend(clients) }),
  });
  cleanups.push(async () => {
    await phone.close();
    await deleteApp(clients.auth.app);
  });
  await phone.sessionManager.signIn(profile.email, TEST_PASSWORD);
  await waitUntil(() => selectIsCacheCurrent(phone.getState()));
  return phone;
}
