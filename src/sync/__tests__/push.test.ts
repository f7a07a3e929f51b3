import { buildJob, buildMessage, buildCustomer } from '../../../dev/data/builders';
import { TEST_PASSWORD } from '../../../dev/data/testAccounts';
import { MemoryPushGateway } from '../../../dev/fakes/MemoryPushGateway';
import { flushMicrotasks } from '../../../dev/harness/FakePhone';
import {
  overrideApi,
  STALLED_LISTENERS,
  stallRequest,
} from '../../../dev/harness/serviceOverrides';
import { loadPushTarget } from '../push/loadPushTarget';
import { advanceClock, startDispatchedPhone, startRoundPhone } from './fixtures';

let pushGateway;

beforeEach(() => {
  pushGateway = new MemoryPushGateway();
});

function startPushPhone({ apiMethods = {}, ...options } = {}) {
  return startRoundPhone({
    overrideServices: defaults => ({ ...overrideApi(() => apiMethods)(defaults), pushGateway }),
    ...options,
  });
}

function getStoredTokens(phone) {
  return [...phone.server.pushTokens.values()];
}

function getSessionStatus(phone) {
  return phone.sessionManager.store.getState().session.status;
}

describe('registration', () => {
  test('stores the token after sign-in', async () => {
    const phone = await startPushPhone({ isSignedOut: true });

    await phone.sessionManager.signIn('worker@example.com', TEST_PASSWORD);
    await flushMicrotasks();

    expect(getStoredTokens(phone)).toEqual(['token-1']);
  });

  test('does not delay sign-in', async () => {
    pushGateway.register = stallRequest;
    const phone = await startPushPhone({ isSignedOut: true });

    await phone.sessionManager.signIn('worker@example.com', TEST_PASSWORD);

    expect(getSessionStatus(phone)).toBe('signedIn');
  });

  test('is retried after an offline start', async () => {
    const phone = await startPushPhone({ network: 'neverConnected' });

    await phone.setOnline(true);
    await advanceClock(1000);

    expect(getStoredTokens(phone)).toEqual(['token-1']);
  });

  test('replaces the stored token when the vendor issues a new one', async () => {
    const phone = await startPushPhone();

    pushGateway.token = 'token-2';
    await phone.restartApp();

    expect(getStoredTokens(phone)).toEqual(['token-2']);
  });

  test('stores no token that arrives after sign-out', async () => {
    pushGateway.register = () => new Promise(resolve => setTimeout(resolve, 5000, 'token-1'));
    const phone = await startPushPhone();

    await phone.sessionManager.signOut();
    await advanceClock(5000);

    expect(getStoredTokens(phone)).toEqual([]);
  });
});

describe('sign-out', () => {
  test('deletes only the token of this phone', async () => {
    const phone = await startPushPhone();
    phone.server.pushTokens.set('worker-1/other-installation', 'other-token');

    await phone.sessionManager.signOut();

    expect(getStoredTokens(phone)).toEqual(['other-token']);
  });

  test('waits at most 3 seconds for the deletion', async () => {
    const phone = await startPushPhone({ apiMethods: { deletePushToken: stallRequest } });

    phone.sessionManager.signOut();
    await flushMicrotasks();
    await advanceClock(3000);

    expect(getSessionStatus(phone)).toBe('signedOut');
  });

  test('deletes a token that an earlier offline sign-out left behind', async () => {
    const phone = await startPushPhone({ network: 'offline' });
    await phone.sessionManager.signOut();
    await phone.setOnline(true);
    await phone.sessionManager.signIn('worker@example.com', TEST_PASSWORD);

    await phone.sessionManager.signOut();

    expect(getStoredTokens(phone)).toEqual([]);
  });
});

describe('loadPushTarget', () => {
  test('reads a job and its customer before any listener delivers them', async () => {
    const phone = await startDispatchedPhone({ overrideServices: STALLED_LISTENERS });
    const customer = buildCustomer({ name: 'Priya Nair' });
    const job = buildJob({ customer_id: customer.id, description: 'No hot water' });
    phone.server.putDocument('customers', customer);
    phone.server.putDocument('jobs', job);

    expect(await loadPushTarget(phone.getEngine(), { type: 'job', id: job.id })).toMatchObject({
      customer: { name: 'Priya Nair' },
      text: 'No hot water',
    });
  });

  test('ignores a message of another account', async () => {
    const message = buildMessage({ owner_id: 'worker-2' });
    const phone = await startRoundPhone({ documents: { messages: [message] } });

    expect(await loadPushTarget(phone.getEngine(), { type: 'message', id: message.id })).toBeNull();
  });

  test('ignores a job when the role has no job screens', async () => {
    const job = buildJob();
    const phone = await startRoundPhone({ documents: { jobs: [job] } });

    expect(await loadPushTarget(phone.getEngine(), { type: 'job', id: job.id })).toBeNull();
  });

  test('ignores a target that cannot be read for lack of a connection', async () => {
    const phone = await startRoundPhone({ network: 'offline' });

    expect(await loadPushTarget(phone.getEngine(), { type: 'message', id: 'unknown' })).toBeNull();
  });
});
