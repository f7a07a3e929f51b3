import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import {
  getHeading,
  pressButtons,
  queryButton,
  renderDay,
  renderRunMode,
  waitForUndoWindow,
} from './renderDay';

function getServerDocuments(phone, collection) {
  return [...phone.server.documents[collection].values()];
}

describe('Done', () => {
  test('charges the visit', async () => {
    const { phone } = await renderRunMode(2);

    await pressButtons('Done');
    await waitForUndoWindow();

    expect(getServerDocuments(phone, 'customers')[0].balance_pence).toBe(2000);
  });

  test('gives haptic feedback', async () => {
    const haptics = { playSuccess: jest.fn(), playError: jest.fn() };
    await renderRunMode(2, { overrideServices: () => ({ haptics }) });

    await pressButtons('Done');

    expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('with cash records the price of this visit and leaves the earlier balance', async () => {
    const { phone } = await renderRunMode([{ id: 'first', customer: { balance_pence: 1800 } }, {}]);

    await pressButtons('Done + £20 cash');
    await waitForUndoWindow();

    expect(getServerDocuments(phone, 'payments')).toMatchObject([
      { visit_id: 'first', amount_pence: 2000, method: 'cash' },
    ]);
    expect(getServerDocuments(phone, 'customers')[0].balance_pence).toBe(1800);
  });

  test('with cash is not offered for a visit that costs nothing', async () => {
    await renderRunMode([{ price_pence: 0 }]);

    expect(queryButton(/cash/)).toBeNull();
  });

  test('stays on the visit and says so when storage is full', async () => {
    const { phone } = await renderRunMode(2);
    phone.storage.isFull = true;

    await pressButtons('Done');

    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
    expect(getHeading('1 Mill Lane')).toBeOnTheScreen();
  });

  test('is still possible for a skipped visit', async () => {
    await renderRunMode([{ status: 'skipped' }, {}]);

    await pressButtons(/^Previous/, 'Done');

    expect(screen.getByText('1 done')).toBeOnTheScreen();
  });
});

describe.each([
  ['Done', ['Done']],
  ['Done with cash', ['Done + £20 cash']],
  ['Skip', ['Skip', 'Gate locked']],
  ['Move', ['Move', 'Move 1 stop to tomorrow']],
  ['Take payment', ['Take payment', 'Record £20 cash']],
])('%s', (_actionName, buttonNames) => {
  test('advances to the next scheduled visit', async () => {
    await renderRunMode([{}, { status: 'done' }, {}]);

    await pressButtons(...buttonNames);

    expect(getHeading('3 Mill Lane')).toBeOnTheScreen();
  });

  test('is removed by Undo, which returns to its visit', async () => {
    const { phone } = await renderRunMode(2, { network: 'offline' });

    await pressButtons(...buttonNames, 'Undo');

    expect(getHeading('1 Mill Lane')).toBeOnTheScreen();
    expect(phone.getState().outbox).toEqual([]);
  });
});

test('Undo is no longer offered after the undo window', async () => {
  await renderRunMode(2);

  await pressButtons('Done');
  await waitForUndoWindow();

  expect(queryButton('Undo')).toBeNull();
});

test('Undo of an action on another day’s visit leaves the card where it is', async () => {
  await renderDay([{}, { date: '2027-01-11' }]);

  await pressButtons('Do it today', 'Start day', 'Undo');

  expect(getHeading('1 Mill Lane')).toBeOnTheScreen();
});

test('the live summary gives the counts and the amounts', async () => {
  await renderRunMode([{ status: 'skipped' }, { status: 'moved' }, {}, { price_pence: 1400 }, {}]);

  await pressButtons('Done + £20 cash', 'Done');

  expect(screen.getByText('2 done · 1 skipped · 1 moved')).toBeOnTheScreen();
  expect(screen.getByText('£20 collected · £14 owed')).toBeOnTheScreen();
});

describe('a card payment', () => {
  async function startCharge(samples) {
    const { phone } = await renderRunMode(samples);
    await pressButtons('Take payment');
    await pressControl('radio', 'Card');
    await pressButtons('Charge £20 to card');
    return phone.paymentGateway;
  }

  test('that is approved advances without offering Undo', async () => {
    const gateway = await startCharge(2);

    await runAndSettle(() => gateway.approveCharge());

    expect(getHeading('2 Mill Lane')).toBeOnTheScreen();
    expect(queryButton('Undo')).toBeNull();
  });

  test('at the last visit opens the summary', async () => {
    const gateway = await startCharge(1);

    await runAndSettle(() => gateway.approveCharge());

    expect(screen.getByText('Card £20')).toBeOnTheScreen();
  });

  test('that is declined leaves the visit scheduled', async () => {
    const gateway = await startCharge(2);

    await runAndSettle(() => gateway.declineCharge());
    await pressButtons('Close');

    expect(screen.getByText('0 done')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  test('within one frame completes one visit', async () => {
    await renderRunMode(3);
    const doneButton = queryButton('Done');

    fireEvent.press(doneButton);
    await runAndSettle(() => fireEvent.press(doneButton));

    expect(screen.getByText('1 done')).toBeOnTheScreen();
  });

  test.each([50, 350])(
    'whose second tap comes %i ms after the next card completes one visit',
    async delayMs => {
      await renderRunMode(3);

      await pressButton('Done');
      expect(getHeading('2 Mill Lane')).toBeOnTheScreen();
      await advanceTime(delayMs);
      await pressButton('Done');

      expect(screen.getByText('1 done')).toBeOnTheScreen();
    },
  );

  test.each([
    ['Skip', 'Skip stop'],
    ['Skip', 'Close'],
    ['Change price, £20', 'Use this price'],
  ])('that closes the sheet of %j through %j does not reach Done', async (opener, closer) => {
    await renderRunMode(3);
    await pressButtons(opener);

    await pressButton(closer);
    await pressButton('Done');

    expect(screen.getByText(/^0 done/)).toBeOnTheScreen();
  });

  test('cannot hold the Done button from one visit into the next', async () => {
    await renderRunMode(2);
    const firstDoneButton = queryButton('Done');

    await pressButton('Done');

    expect(queryButton('Done') === firstDoneButton).toBe(false);
  });

  test('that opens Run mode does not reach Done', async () => {
    await renderDay(2);

    await pressButton('Start day');
    await pressButton('Done');

    expect(screen.getByText('0 done')).toBeOnTheScreen();
  });

  test('on the last visit does not dismiss the summary', async () => {
    await renderRunMode(1);

    await pressButton('Done');
    await pressButton('Back to Today');

    expect(getHeading('That’s the round done')).toBeOnTheScreen();
  });
});

describe('Skip', () => {
  test.each([
    ['', 'Gate locked', 'Gate locked'],
    ['  Scaffolding up ', 'Skip stop', 'Scaffolding up'],
    ['back on Friday', 'On holiday', 'On holiday: back on Friday'],
    ['   ', 'Skip stop', null],
  ])(
    'with the text %j and a tap on %j stores the reason %j',
    async (text, buttonName, expected) => {
      const { phone } = await renderRunMode(2);

      await pressButtons('Skip');
      await enterText('Reason', text);
      await pressButtons(buttonName);

      expect(phone.getState().outbox[0].payload.reason).toBe(expected);
    },
  );

  test('is rejected when a preset makes the typed reason too long', async () => {
    const { phone } = await renderRunMode(2);

    await pressButtons('Skip');
    await enterText('Reason', 'x'.repeat(195));
    await pressButtons('Dog out');

    expect(screen.getByRole('alert')).toHaveTextContent('That reason is 4 characters too long.');
    expect(phone.getState().outbox).toEqual([]);
  });

  test('does not prevent the visit from being moved later', async () => {
    await renderRunMode([{ status: 'skipped' }, {}]);

    await pressButtons(/^Previous/, 'Move', 'Move 1 stop to tomorrow');

    expect(screen.getByText('0 done · 1 moved')).toBeOnTheScreen();
  });
});
