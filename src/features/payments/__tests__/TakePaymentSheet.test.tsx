import { screen } from '@testing-library/react-native';
import {
  buildCompleteVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../../dev/data/mutationBuilders';
import {
  enterText,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { getOutboxKinds, setServerBalance, visit } from './fixtures';
import { renderSheet } from './sheetSupport';

function getPaymentPayload(phone) {
  return phone.getState().outbox.at(-1).payload;
}

describe('the amount', () => {
  test('starts as the balance plus the visit’s price', async () => {
    await renderSheet();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('38.00');
  });

  test('uses the price that the worker set', async () => {
    await renderSheet({
      preparePhone: phone =>
        phone
          .getEngine()
          .records.updateRecord('visitDrafts', visit.id, () => ({ price_pence: 800 })),
    });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('26.00');
  });

  test('leaves out the price of a skipped visit', async () => {
    await renderSheet({ preparePhone: phone => phone.enqueueAction([buildSkipVisit(visit)]) });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('18.00');
  });

  test('follows the balance until it is edited', async () => {
    const phone = await renderSheet();

    await runAndSettle(() => setServerBalance(phone, 0));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20.00');
  });

  test('can be lowered', async () => {
    const phone = await renderSheet();

    await enterText('Amount', '12,50');
    await pressButton('Record £12.50 cash');

    expect(getPaymentPayload(phone).amount_pence).toBe(1250);
  });

  test('shows the balance that a part payment leaves', async () => {
    await renderSheet();

    await enterText('Amount', '30');

    expect(screen.getByText('£8 will still be owed.')).toBeOnTheScreen();
  });

  test.each([
    ['38.01', 'More than owed'],
    ['', 'Enter an amount.'],
    ['0', 'The amount must be more than zero.'],
    ['-5', 'The amount can’t be negative.'],
    ['12.505', 'Use two decimal places at most, like 12.50.'],
    ['ten', 'Use numbers only, like 12.50.'],
    ['€12', 'That’s another currency. Enter the amount in £.'],
  ])('%j is rejected with %j', async (text, expectedMessage) => {
    const phone = await renderSheet();

    await enterText('Amount', text);
    await pressButton(/^Record/);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(phone.getState().outbox).toEqual([]);
  });
});

describe('a scheduled visit', () => {
  test('is shown as about to be marked done', async () => {
    await renderSheet();

    expect(screen.getByRole('switch', { name: /Marks this stop done/ })).toBeChecked();
  });

  test('is completed and paid in one undoable action', async () => {
    const phone = await renderSheet();

    await pressButton('Record £38 cash');

    const { outbox, undoableActionId } = phone.getState();
    expect(outbox).toMatchObject([
      { kind: 'completeVisit', action_id: undoableActionId },
      { kind: 'recordPayment', action_id: undoableActionId, payload: { visit_id: visit.id } },
    ]);
  });

  test('stays scheduled when its switch is off', async () => {
    const phone = await renderSheet();

    await pressControl('switch', /Today’s clean/);
    await pressButton('Record £18 cash');

    expect(phone.getState().outbox).toMatchObject([
      { kind: 'recordPayment', payload: { visit_id: null } },
    ]);
  });
});

describe('a customer with no earlier balance', () => {
  test('gets no switch for the visit', async () => {
    await renderSheet({ preparePhone: phone => setServerBalance(phone, 0) });

    expect(screen.getByText('Marks this stop done')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('is asked for the price of a skipped visit', async () => {
    await renderSheet({
      preparePhone(phone) {
        setServerBalance(phone, 0);
        return phone.enqueueAction([buildSkipVisit(visit)]);
      },
    });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20.00');
  });
});

test('closes once the payment is stored', async () => {
  await renderSheet();

  await pressButton('Record £38 cash');

  expect(screen.queryByText('Take payment')).toBeNull();
});

test('does not complete a done visit again', async () => {
  const phone = await renderSheet({
    preparePhone: preparedPhone => preparedPhone.enqueueAction([buildCompleteVisit(visit)]),
  });

  await pressButton('Record £38 cash');

  expect(getOutboxKinds(phone)).toEqual(['recordPayment']);
});

test('warns that a rejected payment is missing from the amount', async () => {
  const payment = buildRecordPayment({ id: visit.customer_id }, { amount_pence: 9900 });

  await renderSheet({ preparePhone: phone => phone.enqueueAction([payment], { isForced: true }) });

  expect(screen.getByText(/this amount may be wrong/)).toBeOnTheScreen();
});

test('records a bank transfer', async () => {
  const phone = await renderSheet();

  await pressControl('radio', 'Bank transfer');
  await pressButton('Record £38 transfer');

  expect(getPaymentPayload(phone).method).toBe('transfer');
});

test('records one payment when the closing sheet is tapped again', async () => {
  const phone = await renderSheet({ sheetProps: { visitId: null, onClose() {} } });
  await enterText('Amount', '5');

  await pressButton('Record £5 cash');
  await pressButton('Record £5 cash');

  expect(getOutboxKinds(phone)).toEqual(['recordPayment']);
});

test('reports a failed storage write and keeps the typed amount', async () => {
  const phone = await renderSheet();
  await enterText('Amount', '5');
  phone.storage.isFull = true;

  await pressButton('Record £5 cash');

  expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record £5 cash' })).toBeEnabled();
});

test('offers no payment when nothing is due', async () => {
  const phone = await renderSheet({ sheetProps: { visitId: null } });

  await runAndSettle(() => setServerBalance(phone, 0));

  expect(screen.getByText('Nothing owed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});
