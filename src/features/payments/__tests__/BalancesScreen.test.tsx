import { screen } from '@testing-library/react-native';
import { buildCharge, buildChargedCustomer } from '../../../../dev/data/balanceBuilders';
import { buildCompleteVisit, buildRecordPayment } from '../../../../dev/data/mutationBuilders';
import {
  enterText,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import * as balanceText from '../balanceText';
import { customer, scenario, setServerBalance, visit } from './fixtures';

const otherCustomer = buildChargedCustomer([buildCharge(7200, 112)], {
  name: 'Graham Pike',
  address: '48 Street Lane',
});

function renderBalances(options = {}) {
  return renderApp({
    scenario: { ...scenario, customers: [customer, otherCustomer] },
    tab: 'Balances',
    ...options,
  });
}

function queryRow(name) {
  return screen.queryByRole('button', { name });
}

test('shows a customer’s balance and the age of their oldest charge', async () => {
  await renderBalances();

  expect(queryRow(/Graham Pike/)).toHaveTextContent(/£72.*112 days/);
});

test('shows the total and its split by age', async () => {
  await renderBalances();

  expect(screen.getByText('£90')).toBeOnTheScreen();
  expect(screen.getByLabelText('60+ days: £72')).toBeOnTheScreen();
});

test('adds a pending charge at once', async () => {
  const phone = await renderBalances({ network: 'offline' });

  await runAndSettle(() => phone.enqueueAction([buildCompleteVisit(visit)]));

  expect(queryRow(/Margaret Ellis/)).toHaveTextContent(/£38.*To send/);
});

test('removes a customer whose pending payment clears their balance', async () => {
  const phone = await renderBalances({ network: 'offline' });

  await runAndSettle(() =>
    phone.enqueueAction([buildRecordPayment(customer, { amount_pence: 1800 })]),
  );

  expect(queryRow(/Margaret Ellis/)).toBeNull();
});

test('lists only the customers that match the search', async () => {
  await renderBalances();

  await enterText('Search name or street', 'old park');

  expect(queryRow(/Margaret Ellis/)).toBeOnTheScreen();
  expect(queryRow(/Graham Pike/)).toBeNull();
});

test('says when the search has no matches', async () => {
  await renderBalances();

  await enterText('Search name or street', 'harrogate');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('restores the list when the search is cleared', async () => {
  await renderBalances();
  await enterText('Search name or street', 'harrogate');

  await pressButton('Clear search');

  expect(queryRow(/Graham Pike/)).toBeOnTheScreen();
});

test('opens a customer’s payment history', async () => {
  await renderBalances();

  await pressButton(/Graham Pike/);

  expect(screen.getByText('£72 owed')).toBeOnTheScreen();
});

test('restores a customer when the payment that removed them is undone', async () => {
  await renderBalances();
  for (const name of [/Graham Pike/, 'Take payment', 'Record £72 cash', 'Back']) {
    await pressButton(name);
  }

  await pressButton('Undo');

  expect(queryRow(/Graham Pike/)).toHaveTextContent(/£72/);
});

test('shows the empty state when no customer has a balance', async () => {
  await renderBalances({ scenario: { profile: scenario.profile } });

  expect(screen.getByText('Everyone’s paid up.')).toBeOnTheScreen();
});

test('does not show a list that was never downloaded as empty', async () => {
  await renderBalances({ network: 'neverConnected' });

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});

test('renders only the row of a changed customer', async () => {
  const phone = await renderBalances();
  // Each render of a row formats its age once.
  const formatBalanceAge = jest.spyOn(balanceText, 'formatBalanceAge');

  await runAndSettle(() => setServerBalance(phone, 900));

  expect(formatBalanceAge.mock.calls.map(([row]) => row.customer.name)).toEqual(['Margaret Ellis']);
});
