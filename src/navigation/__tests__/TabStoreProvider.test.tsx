import { screen } from '@testing-library/react-native';
import { buildCustomer, buildProfile } from '../../../dev/data/builders';
import { pressControl, renderApp, runAndSettle } from '../../../tests/support/renderApp';

const customer = buildCustomer({ name: 'Old Name', balance_pence: 1000 });

async function renameCustomerBehindToday() {
  const scenario = { profile: buildProfile(), customers: [customer] };
  const phone = await renderApp({ scenario, tab: 'Balances' });
  await pressControl('tab', 'Today');
  await runAndSettle(() =>
    phone.server.updateDocument('customers', customer.id, { name: 'New Name' }),
  );
}

test('does not render a change in a tab that is not selected', async () => {
  await renameCustomerBehindToday();

  expect(screen.getByText('Old Name', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('renders the change when the tab is selected again', async () => {
  await renameCustomerBehindToday();

  await pressControl('tab', 'Owed');

  expect(screen.getByText('New Name')).toBeOnTheScreen();
});
