import { screen } from '@testing-library/react-native';
import { buildPayment } from '../../../../dev/data/builders';
import { buildRecordPayment } from '../../../../dev/data/mutationBuilders';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { UNDO_WINDOW_MS } from '../../../sync/timing';
import * as balanceText from '../balanceText';
import { customer, getServerPayments, scenario } from './fixtures';

const ownPayment = buildPayment({
  customer_id: customer.id,
  taken_at: Date.parse('2027-01-05T12:00Z'),
});
/** Taken by another worker, so only the screen's own query downloads it. */
const otherWorkerPayment = buildPayment({
  customer_id: customer.id,
  method: 'transfer',
  taken_at: Date.parse('2026-10-23T12:00Z'),
  taken_by: 'worker-2',
});

function renderHistory({ customerFields = {}, payments = [], ...options } = {}) {
  return renderApp({
    scenario: { ...scenario, customers: [{ ...customer, ...customerFields }], payments },
    tab: 'Balances',
    routes: [{ name: 'PaymentHistory', params: { customerId: customer.id } }],
    ...options,
  });
}

test('lists an unpaid visit by its date', async () => {
  await renderHistory();

  expect(screen.getByText('Tue 15 Dec 2026')).toBeOnTheScreen();
});

test('downloads the payments that the phone does not hold', async () => {
  await renderHistory({ payments: [otherWorkerPayment] });

  expect(screen.getByText('Fri 23 Oct 2026')).toBeOnTheScreen();
});

test('shows the cached payments offline and says that there may be more', async () => {
  await renderHistory({ payments: [ownPayment, otherWorkerPayment], network: 'offline' });

  expect(screen.getByText('Tue 5 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/payments on this phone; there may be more/)).toBeOnTheScreen();
});

test('does not show payments that were never downloaded as none', async () => {
  await renderHistory({ payments: [otherWorkerPayment], network: 'offline' });

  expect(
    screen.getByText('No signal, and none of their payments are on this phone.'),
  ).toBeOnTheScreen();
});

test('lists a rejected card payment with its reference and the reason', async () => {
  const payment = buildRecordPayment(customer, {
    amount_pence: 9900,
    method: 'card',
    provider_ref: 'CARD-1',
  });

  await renderHistory({
    preparePhone: phone => phone.enqueueAction([payment], { isForced: true }),
  });

  expect(screen.getByRole('button', { name: /Ref CARD-1/ })).toHaveTextContent(
    /More than owed.*Not sent/,
  );
});

test('says when the customer is deleted', async () => {
  const phone = await renderHistory();

  await runAndSettle(() => phone.server.deleteDocument('customers', customer.id));

  expect(screen.getByText('This customer has been removed')).toBeOnTheScreen();
});

test('renders only the row of a changed payment', async () => {
  const phone = await renderHistory({ payments: [ownPayment, otherWorkerPayment] });
  // Each render of a row formats its date once.
  const formatHistoryDate = jest.spyOn(balanceText, 'formatHistoryDate');

  await runAndSettle(() =>
    phone.server.updateDocument('payments', ownPayment.id, { amount_pence: 900 }),
  );

  expect(formatHistoryDate.mock.calls.map(([date]) => date)).toEqual(['2027-01-05']);
});

describe('contacting the customer', () => {
  test('opens the SMS app with the reminder', async () => {
    const phone = await renderHistory({ customerFields: { name: 'Ellis & Sons' } });

    await pressButton('Text a reminder');

    const [url] = phone.openedUrls;
    expect(url).toMatch(/^sms:07700900101&body=Hello%20Ellis%20%26%20Sons/);
    expect(decodeURIComponent(url)).toContain('£18 is due for your clean on 15 Dec.');
  });

  test('does not claim that the reminder was sent', async () => {
    await renderHistory();

    await pressButton('Text a reminder');

    expect(screen.queryByText(/sent/i)).toBeNull();
  });

  test('opens the dialler', async () => {
    const phone = await renderHistory();

    await pressButton('Call Margaret Ellis');

    expect(phone.openedUrls).toEqual(['tel:07700900101']);
  });

  test('says when there is no phone number', async () => {
    await renderHistory({ customerFields: { phone: null } });

    expect(screen.getByText(/^No phone number/)).toBeOnTheScreen();
  });
});

describe('a cash payment of the whole balance', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderHistory();
    await pressButton('Take payment');
    await pressButton('Record £18 cash');
  });

  test('leaves nothing to take', () => {
    expect(screen.getByText('Nothing owed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take payment' })).toBeDisabled();
  });

  test('is sent when the undo window ends', async () => {
    await advanceTime(UNDO_WINDOW_MS);

    expect(getServerPayments(phone)).toMatchObject([{ amount_pence: 1800, visit_id: null }]);
  });

  test('is never sent after Undo', async () => {
    await pressButton('Undo');
    await advanceTime(UNDO_WINDOW_MS);

    expect(screen.getByText('£18 owed')).toBeOnTheScreen();
    expect(getServerPayments(phone)).toEqual([]);
  });
});
