import { screen } from '@testing-library/react-native';
import { pressControl, runAndSettle } from '../../../../tests/support/renderApp';
import { getHeading, pressButtons, queryButton, renderDay, renderRunMode } from './renderDay';

const UNPAID_VISIT = { status: 'done', price_pence: 1400, customer: { balance_pence: 1400 } };

function renderSummary(samples) {
  return renderDay(samples, { routes: [{ name: 'DaySummary' }] });
}

test('follows the last visit, with the done, skipped and moved counts', async () => {
  await renderRunMode([{ status: 'done' }, { status: 'skipped' }, {}]);

  await pressButtons('Done');

  expect(screen.getByLabelText('2 done')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 moved')).toBeOnTheScreen();
});

test('gives the collected and unpaid amounts', async () => {
  await renderRunMode([UNPAID_VISIT, {}]);

  await pressButtons('Done + £20 cash');

  expect(screen.getByLabelText('£20 collected')).toBeOnTheScreen();
  expect(screen.getByLabelText('£14 owed from today')).toBeOnTheScreen();
});

test('takes a payment from a customer with an unpaid visit', async () => {
  await renderSummary([UNPAID_VISIT]);

  await pressButtons(/Customer 1/);
  await pressControl('radio', /transfer/i);
  await pressButtons(/^Record £14/);

  expect(screen.getByText('Transfer £14')).toBeOnTheScreen();
  expect(screen.queryByText('Still to pay')).toBeNull();
});

test('moves the skipped visits', async () => {
  await renderSummary([{ status: 'skipped' }, { status: 'done' }, { status: 'skipped' }]);

  await pressButtons('Move 2 skipped stops', 'Move 2 stops to tomorrow');

  expect(screen.getByLabelText('2 moved')).toBeOnTheScreen();
});

test('stays open when the move of a skipped visit is undone', async () => {
  await renderSummary([{ status: 'skipped' }]);

  await pressButtons('Move 1 skipped stop', 'Move 1 stop to tomorrow', 'Undo');

  expect(queryButton('Move 1 skipped stop')).toBeOnTheScreen();
});

test('opens a skipped visit in Run mode', async () => {
  await renderSummary([{ status: 'done' }, { status: 'skipped' }]);

  await pressButtons(/Customer 2/);

  expect(getHeading('2 Mill Lane')).toBeOnTheScreen();
});

test('is shown again once a skipped visit that it opened is done', async () => {
  await renderSummary([{ status: 'done' }, { status: 'skipped' }]);

  await pressButtons(/Customer 2/, 'Done');

  expect(screen.getByLabelText('2 done')).toBeOnTheScreen();
});

test('returns to the last visit when its action is undone', async () => {
  await renderRunMode([{ status: 'done' }, {}]);

  await pressButtons('Done', 'Undo');

  expect(getHeading('2 Mill Lane')).toBeOnTheScreen();
});

test('offers to continue when the office adds a visit', async () => {
  const { phone, visits } = await renderSummary([{ status: 'done' }]);

  await runAndSettle(() =>
    phone.server.putDocument('visits', { ...visits[0], id: 'added', status: 'scheduled' }),
  );

  expect(getHeading('1 stop still to do')).toBeOnTheScreen();
  expect(queryButton('Continue day')).toBeOnTheScreen();
});

test('Back to Today shows the finished day', async () => {
  await renderRunMode(1);

  await pressButtons('Done', 'Back to Today');

  expect(queryButton('See summary')).toBeOnTheScreen();
});
