import { screen } from '@testing-library/react-native';
import { enterText, restartApp } from '../../../../tests/support/renderApp';
import { pressButtons, queryButton, renderRunMode, waitForUndoWindow } from './renderDay';

describe('a changed price', () => {
  async function changePrice(text) {
    await pressButtons(/^Change price/);
    await enterText('Price today', text);
    await pressButtons('Use this price');
  }

  test('is sent with Done, and the original is kept', async () => {
    const { phone } = await renderRunMode(2);

    await changePrice(' £8 ');
    await pressButtons('Done');
    await waitForUndoWindow();

    expect([...phone.server.documents.visits.values()][0]).toMatchObject({
      price_pence: 800,
      original_price_pence: 2000,
    });
  });

  test('leaves no balance when it is paid in cash', async () => {
    const { phone } = await renderRunMode(2);

    await changePrice('8,50');
    await pressButtons('Done + £8.50 cash');
    await waitForUndoWindow();

    expect([...phone.server.documents.payments.values()][0].amount_pence).toBe(850);
    expect([...phone.server.documents.customers.values()][0].balance_pence).toBe(0);
  });

  test('survives a restart', async () => {
    const { phone } = await renderRunMode(1);
    await changePrice('0');

    await restartApp(phone, { routes: [{ name: 'RunMode' }] });

    expect(queryButton('Change price, £0')).toBeOnTheScreen();
  });

  test('still applies on the day that the visit is moved to', async () => {
    const { phone } = await renderRunMode(2);
    await changePrice('8');
    await pressButtons('Move', 'Move 1 stop to tomorrow');
    await waitForUndoWindow();

    jest.setSystemTime(new Date('2027-01-13T09:00:00Z'));
    await restartApp(phone, { routes: [{ name: 'RunMode' }] });

    expect(queryButton('Change price, £8')).toBeOnTheScreen();
  });

  test('can be set on the copy of a moved visit', async () => {
    await renderRunMode([{ moved_from_id: 'source' }]);

    await changePrice('8');

    expect(queryButton('Change price, £8')).toBeOnTheScreen();
  });

  test('is deleted from storage once the server has it', async () => {
    const { phone } = await renderRunMode([{ moved_from_id: 'source' }, {}]);
    await changePrice('8');
    await pressButtons('Done');
    await waitForUndoWindow();

    await restartApp(phone);

    expect(phone.getState().records.visitDrafts.size).toBe(0);
  });

  test('can be set back to the original', async () => {
    const { phone } = await renderRunMode(1);
    await changePrice('8');

    await pressButtons('Change price, £8', 'Go back to £20');

    expect(phone.getState().records.visitDrafts.size).toBe(0);
  });

  test('that is invalid gets a message naming the cause', async () => {
    await renderRunMode(1);

    await changePrice('-8');

    expect(screen.getByRole('alert')).toHaveTextContent('The amount can’t be negative.');
  });

  test('stays in the field when storage is full', async () => {
    const { phone } = await renderRunMode(1);
    phone.storage.isFull = true;

    await changePrice('8');

    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price today')).toHaveDisplayValue('8');
  });
});
