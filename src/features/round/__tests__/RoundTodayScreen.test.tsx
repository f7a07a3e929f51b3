import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildMessage, buildRound } from '../../../../dev/data/builders';
import { buildCompleteVisit } from '../../../../dev/data/mutationBuilders';
import { enterText, pressControl, runAndSettle } from '../../../../tests/support/renderApp';
import { selectDayVisits } from '../../../store/scheduleSelectors';
import * as visitText from '../visitText';
import { getHeading, pressButtons, queryButton, renderDay } from './renderDay';

function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /^Stop \d+,/ })
    .map(row => row.props.accessibilityLabel);
}

function getCustomerNames(phone, date) {
  const state = phone.getState();
  return selectDayVisits(state, date).map(
    visit => state.documents.customers.get(visit.customer_id).name,
  );
}

describe('the day card', () => {
  test('shows the count and value of the visits that are not moved', async () => {
    await renderDay([{ status: 'skipped' }, { status: 'moved' }, { price_pence: 1250 }]);

    expect(screen.getByText('Roundhay · 2 stops · 1 moved')).toBeOnTheScreen();
    expect(screen.getByText('£32.50')).toBeOnTheScreen();
  });

  test.each([
    ['Start day', '1 Mill Lane', ['scheduled', 'scheduled']],
    ['Continue day', '2 Mill Lane', ['done', 'scheduled']],
    ['See summary', 'That’s the round done', ['done', 'skipped']],
  ])('%s opens %j', async (label, heading, statuses) => {
    await renderDay(statuses.map(status => ({ status })));

    await pressButtons(label);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('has a floating copy of its button once it has scrolled away', async () => {
    await renderDay(12);

    await runAndSettle(() =>
      fireEvent.scroll(screen.UNSAFE_getByType(FlashList), {
        nativeEvent: { contentOffset: { y: 400 } },
      }),
    );

    expect(screen.getAllByRole('button', { name: 'Start day' })).toHaveLength(2);
  });
});

describe('the list', () => {
  test('shows the visits in round order with their price and status', async () => {
    await renderDay([
      { seq: 3, customer: { balance_pence: 1800 } },
      { seq: 1, status: 'done' },
      { seq: 2, status: 'moved', moved_to: '2027-01-14' },
    ]);

    expect(getRowLabels()).toEqual([
      'Stop 1, 2 Mill Lane, Customer 2, £20, Done, Paid',
      'Stop 2, 3 Mill Lane, Customer 3, £20, Moved to Thu 14',
      'Stop 3, 1 Mill Lane, Customer 1, £20, + £18 from before',
    ]);
  });

  test('has a heading for each round on a day with two', async () => {
    const { phone } = await renderDay([{}, { round_id: 'shops' }, {}]);

    await runAndSettle(() =>
      phone.server.putDocument('rounds', buildRound({ id: 'shops', name: 'Shops' })),
    );

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings).toEqual(['Today', 'Roundhay', 'Shops']);
  });

  test('marks a visit whose change is pending', async () => {
    const { phone, visits } = await renderDay(1, { network: 'offline' });

    await runAndSettle(() => phone.enqueueAction([buildCompleteVisit(visits[0])]));

    expect(screen.getByText('To send')).toBeOnTheScreen();
  });

  test('marks a visit whose customer has an unread message', async () => {
    const { phone, customers } = await renderDay(1);

    await runAndSettle(() =>
      phone.server.putDocument('messages', buildMessage({ customer_id: customers[0].id })),
    );

    expect(queryButton(/^Stop 1,.*Unread reply$/)).toBeOnTheScreen();
  });

  test('keeps a visit whose customer is missing, and the visits after it', async () => {
    await renderDay([{ customer_id: 'deleted' }, {}]);

    expect(getRowLabels()).toEqual([
      'Stop 1, No address, Unknown customer, £20',
      'Stop 2, 2 Mill Lane, Customer 2, £20, Nothing owed',
    ]);
  });

  test('reports malformed documents above the other visits', async () => {
    const { phone } = await renderDay(2);

    await runAndSettle(() => phone.getEngine().store.setState({ malformedDocumentCount: 1 }));

    expect(screen.getByText('1 record couldn’t be read')).toBeOnTheScreen();
    expect(getRowLabels()).toHaveLength(2);
  });

  test('opens a tapped visit in Run mode', async () => {
    await renderDay(3);

    await pressButtons(/^Stop 3,/);

    expect(getHeading('3 Mill Lane')).toBeOnTheScreen();
  });

  test('renders only the row of a document that changed', async () => {
    const { phone, customers } = await renderDay(5);
    const getStatusLabel = jest.spyOn(visitText, 'getStatusLabel');

    await runAndSettle(() =>
      phone.server.updateDocument('customers', customers[2].id, { balance_pence: 500 }),
    );

    expect(getStatusLabel.mock.calls.map(([visit]) => visit.seq)).toEqual([3]);
    getStatusLabel.mockRestore();
  });
});

describe('a day without visits', () => {
  test('says so and names the next day with work', async () => {
    await renderDay([{ date: '2027-01-14' }, { date: '2027-01-14' }]);

    expect(getHeading('Nothing on the round today.')).toBeOnTheScreen();
    expect(screen.getByText('Next up is Thursday: 2 stops, £40.')).toBeOnTheScreen();
  });

  test('is not what a day that was never downloaded shows', async () => {
    await renderDay(1, { network: 'neverConnected' });

    expect(getHeading('Not on this phone yet')).toBeOnTheScreen();
  });
});

describe('overdue visits', () => {
  const samples = [{ date: '2027-01-08' }, { date: '2027-01-08' }, {}];

  test('get a card that names their day', async () => {
    await renderDay(samples);

    expect(screen.getByText('2 stops left over from Friday')).toBeOnTheScreen();
  });

  test('go to the end of today in one tap', async () => {
    const { phone } = await renderDay(samples);

    await pressButtons('Do them today');

    expect(getCustomerNames(phone, '2027-01-12')).toEqual([
      'Customer 3',
      'Customer 1',
      'Customer 2',
    ]);
  });

  test('go to a picked day', async () => {
    const { phone } = await renderDay(samples);

    await pressButtons('Pick a day');
    await pressControl('radio', /^Thursday 14 Jan/);
    await pressButtons('Move 2 stops to Thursday');

    expect(getCustomerNames(phone, '2027-01-14')).toEqual(['Customer 1', 'Customer 2']);
  });
});

describe('Move remaining', () => {
  const samples = [{ status: 'skipped' }, {}, {}, { date: '2027-01-13', seq: 9 }];

  test('shows what each offered day already holds', async () => {
    await renderDay(samples);

    await pressButtons('Move remaining');

    expect(screen.getAllByRole('radio').map(option => option.props.accessibilityLabel)).toEqual([
      'Tomorrow, Wed 13 Jan, 1 stop · £20 already booked',
      'Thursday 14 Jan, Nothing booked',
      'Friday 15 Jan, Nothing booked',
      'Saturday 16 Jan, Nothing booked',
    ]);
  });

  test('appends the scheduled visits to the target day in order while offline', async () => {
    const { phone } = await renderDay(samples, { network: 'offline' });

    await pressButtons('Move remaining', 'Move 2 stops to tomorrow');

    expect(getCustomerNames(phone, '2027-01-13')).toEqual([
      'Customer 4',
      'Customer 2',
      'Customer 3',
    ]);
  });

  test('is undone as a whole', async () => {
    const { phone } = await renderDay(samples);

    await pressButtons('Move remaining', 'Move 2 stops to tomorrow', 'Undo');

    expect(screen.getByText('2 to go')).toBeOnTheScreen();
    expect(getCustomerNames(phone, '2027-01-13')).toEqual(['Customer 4']);
  });

  test('takes any later date from the date picker', async () => {
    const { phone } = await renderDay(samples);

    await pressButtons('Move remaining', 'Pick another date');
    await enterText('Date', '2027-03-01');
    await pressButtons('OK', 'Move 2 stops to Mon 1 Mar');

    expect(getCustomerNames(phone, '2027-03-01')).toEqual(['Customer 2', 'Customer 3']);
  });

  test('does not let the date picker choose today', async () => {
    await renderDay(samples);

    await pressButtons('Move remaining', 'Pick another date');
    await enterText('Date', '2027-01-12');

    expect(queryButton('OK')).toBeDisabled();
  });

  test('does not show a day that is not downloaded as free', async () => {
    await renderDay(samples, { network: 'offline' });

    await pressButtons('Move remaining', 'Pick another date');
    await enterText('Date', '2027-03-01');
    await pressButtons('OK');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Monday 1 Mar, Bookings not on this phone yet',
    );
  });

  test('moves the others, and says so, when the office closes a visit meanwhile', async () => {
    const { phone, visits } = await renderDay(samples);
    await pressButtons('Move remaining');

    await runAndSettle(() =>
      phone.server.updateDocument('visits', visits[1].id, { status: 'done' }),
    );
    await pressButtons('Move 2 stops to tomorrow');

    expect(screen.getByText('1 stop not moved')).toBeOnTheScreen();
    expect(getCustomerNames(phone, '2027-01-13')).toEqual(['Customer 4', 'Customer 3']);
  });
});
