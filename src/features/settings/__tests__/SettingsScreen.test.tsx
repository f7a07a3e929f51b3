import { screen } from '@testing-library/react-native';
import { buildProfile, buildVisit } from '../../../../dev/data/builders';
import { buildCompleteVisit, buildSkipVisit } from '../../../../dev/data/mutationBuilders';
import { overrideApi } from '../../../../dev/harness/serviceOverrides';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { customer, job, otherCustomer, otherVisit, visit } from '../../../sync/__tests__/fixtures';
import { APP_VERSION } from '../appVersion';
import * as outboxText from '../outboxText';
import { rejectJobCompletion, rejectPayment } from './fixtures';

const roundScenario = {
  profile: buildProfile(),
  customers: [customer, otherCustomer],
  visits: [visit, otherVisit],
};
const dispatchedScenario = {
  profile: buildProfile({ role: 'dispatched' }),
  customers: [customer],
  jobs: [job],
};
const PENDING_SKIP = {
  network: 'offline',
  preparePhone: phone => phone.enqueueAction([buildSkipVisit(visit)]),
};

function renderSettings(options = {}) {
  return renderApp({ scenario: roundScenario, tab: 'Settings', ...options });
}

function renderRejectedPayment(serverBalancePence, paymentFields = {}) {
  return renderSettings({
    preparePhone: phone => rejectPayment(phone, serverBalancePence, paymentFields),
  });
}

test('shows the name, role, version and last sync time', async () => {
  await renderSettings();

  expect(screen.getByText('Sam Carter')).toBeVisible();
  expect(screen.getByText('Round worker')).toBeVisible();
  expect(screen.getByText(`Dayround ${APP_VERSION}`)).toBeVisible();
  expect(screen.getByText('Last updated 09:41')).toBeVisible();
});

test('reports an unreadable record', async () => {
  const phone = await renderSettings();
  phone.storage.values.set('accounts/worker-1/outbox/damaged', '{');

  await restartApp(phone, { tab: 'Settings' });

  expect(screen.getByRole('alert')).toHaveTextContent(/1 saved update can’t be read/);
});

describe('pending items', () => {
  test('are counted and listed with their customer and time', async () => {
    await renderSettings(PENDING_SKIP);

    expect(screen.getByText('1 update to send')).toBeVisible();
    expect(screen.getByText('Skipped · 3 Lidgett Park Road')).toBeVisible();
    expect(screen.getByText('Joan Hartley · Today, 09:41')).toBeVisible();
  });

  test('are sent by Retry before their backoff ends', async () => {
    await renderSettings({
      preparePhone: PENDING_SKIP.preparePhone,
      overrideServices: overrideApi(api => ({
        commitPlan: jest.fn(api.commitPlan).mockRejectedValueOnce(new Error('unavailable')),
      })),
    });

    await pressButton('Retry');

    expect(screen.getByText('Nothing to send')).toBeVisible();
  });

  test('mount only the visible rows of 200', async () => {
    const visits = Array.from({ length: 200 }, () => buildVisit());

    await renderSettings({
      scenario: { ...roundScenario, visits },
      network: 'offline',
      preparePhone: phone => phone.enqueueAction(visits.map(each => buildSkipVisit(each))),
    });

    expect(screen.getAllByText('To send').length).toBeLessThan(30);
  });

  test('render again only when their own documents change', async () => {
    const phone = await renderSettings({
      preparePhone: preparedPhone =>
        preparedPhone.enqueueAction([buildSkipVisit(visit), buildSkipVisit(otherVisit)], {
          isUndoable: true,
        }),
    });
    const getEntryTitle = jest.spyOn(outboxText, 'getEntryTitle');

    await runAndSettle(() => phone.server.updateDocument('customers', customer.id, { name: 'Jo' }));

    expect(getEntryTitle).toHaveBeenCalledTimes(1);
  });
});

describe('a rejected payment', () => {
  test('can be recorded as the amount owed', async () => {
    const phone = await renderRejectedPayment(1800);

    await pressButton('Record £18');

    expect([...phone.server.documents.payments.values()]).toMatchObject([{ amount_pence: 1800 }]);
  });

  test('offers no Record button when nothing is owed', async () => {
    await renderRejectedPayment(0);

    expect(screen.queryByRole('button', { name: /^Record/ })).toBeNull();
  });

  test('by card shows its provider reference', async () => {
    await renderRejectedPayment(1800, { method: 'card', provider_ref: 'CARD-1' });

    expect(screen.getByText('Card reference: CARD-1')).toBeVisible();
  });

  test('stays when its discard is cancelled', async () => {
    const phone = await renderRejectedPayment(0);

    await pressButton('Discard');
    await pressButton('Keep it');

    expect(phone.getState().outbox).toHaveLength(1);
  });

  test('names the items behind it before it is discarded', async () => {
    const phone = await renderRejectedPayment(0);
    await runAndSettle(() => phone.enqueueAction([buildCompleteVisit(visit)]));

    await pressButton('Discard');

    expect(screen.getByLabelText('Discard this update?')).toHaveTextContent(
      /Done · 3 Lidgett Park Road/,
    );
  });

  test('releases the items behind it when discarded', async () => {
    const phone = await renderRejectedPayment(0);
    await runAndSettle(() => phone.enqueueAction([buildCompleteVisit(visit)]));

    await pressButton('Discard');
    await pressButton('Discard it');

    expect(phone.server.documents.visits.get(visit.id).status).toBe('done');
  });

  test('reports a discard that cannot be stored', async () => {
    const phone = await renderRejectedPayment(0);
    phone.storage.isFull = true;

    await pressButton('Discard');
    await pressButton('Discard it');

    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
  });
});

test('a rejected job completion opens its notes', async () => {
  await renderSettings({ scenario: dispatchedScenario, preparePhone: rejectJobCompletion });

  await pressButton('Notes and photos');

  expect(screen.getByText('All done')).toBeVisible();
});

describe('the rejection toast', () => {
  test('opens Settings', async () => {
    const phone = await renderSettings({ tab: 'Messages' });
    await runAndSettle(() => rejectPayment(phone, 1800));

    await pressButton(/1 update wasn’t sent/);

    expect(screen.getByRole('button', { name: 'Record £18' })).toBeVisible();
  });

  test('is not shown again when a retry is rejected', async () => {
    await renderSettings({ scenario: dispatchedScenario, preparePhone: rejectJobCompletion });

    await advanceTime(3000);

    expect(screen.queryByText('1 update wasn’t sent')).toBeNull();
  });
});

describe('Sign out', () => {
  test('keeps pending items when the worker stays signed in', async () => {
    await renderSettings(PENDING_SKIP);

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(screen.getByText('1 update to send')).toBeVisible();
  });

  test('erases the account once the loss is confirmed', async () => {
    const phone = await renderSettings(PENDING_SKIP);

    await pressButton('Sign out');
    await pressButton('Sign out and lose it');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(await phone.storage.getAllKeys()).toEqual([]);
  });

  test('reports a storage failure and stays signed in', async () => {
    const phone = await renderSettings();
    phone.storage.isFull = true;

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByText('Couldn’t sign out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });
});
