import { screen } from '@testing-library/react-native';
import { buildCustomer, buildJob, buildProfile, buildVisit } from '../../../../dev/data/builders';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import * as customerText from '../../../utils/customers';

const customers = [buildCustomer({ id: 'customer-1' })];
const roundScenario = {
  profile: buildProfile(),
  customers,
  visits: [
    buildVisit({ date: '2027-01-11', status: 'done' }),
    buildVisit({ date: '2027-01-13', status: 'moved', moved_to: '2027-01-20' }),
    buildVisit({ id: 'visit-1', date: '2027-01-14', seq: 1, price_pence: 1800 }),
    buildVisit({ date: '2027-01-14', seq: 2, price_pence: 1250 }),
    buildVisit({ date: '2027-03-01' }),
  ],
};

function renderCalendar(date, options = {}) {
  return renderApp({ scenario: roundScenario, tab: 'Calendar', tabParams: { date }, ...options });
}

function getSelectedDay() {
  return screen.getByRole('radio', { checked: true });
}

describe('the week strip', () => {
  test('opens on today', async () => {
    await renderCalendar();

    expect(getSelectedDay()).toHaveAccessibleName('Tuesday 12 January, today, 0 stops · £0');
  });

  test('lists the visits of the tapped day', async () => {
    await renderCalendar();

    await pressControl('radio', 'Thursday 14 January, 2 stops · £30.50');

    expect(screen.getAllByRole('button', { name: /^Stop \d/ })).toHaveLength(2);
  });

  test.each([
    ['Next week', '18–24 January'],
    ['Previous week', '4–10 January'],
  ])('changes by %s to %s', async (buttonName, expectedRange) => {
    await renderCalendar();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedRange })).toBeVisible();
  });

  test('returns to today in one tap', async () => {
    await renderCalendar('2027-03-01');

    await pressButton('Back to today');

    expect(getSelectedDay()).toHaveAccessibleName(/^Tuesday 12 January/);
  });

  test('opens on the day that an empty Today points to', async () => {
    await renderCalendar(undefined, { tab: 'Today' });

    await pressButton('See Thursday');

    expect(getSelectedDay()).toHaveAccessibleName(/^Thursday 14 January/);
  });

  test('keeps its day while another tab is open', async () => {
    await renderCalendar('2027-01-14');

    await pressControl('tab', 'Settings');
    await pressControl('tab', 'Calendar');

    expect(getSelectedDay()).toHaveAccessibleName(/^Thursday 14 January/);
  });

  test('follows today past midnight', async () => {
    jest.setSystemTime(new Date('2027-01-12T23:59:59Z'));
    await renderCalendar();

    await advanceTime(1000);

    expect(getSelectedDay()).toHaveAccessibleName(/^Wednesday 13 January, today/);
  });
});

describe('a week outside the subscribed range', () => {
  test('loads when it is shown', async () => {
    await renderCalendar('2027-03-01');

    expect(getSelectedDay()).toHaveAccessibleName('Monday 1 March, 1 stop · £20');
  });

  test('does not look empty while offline', async () => {
    await renderCalendar('2027-03-01', { network: 'offline' });

    expect(screen.getByText('Not on this phone yet')).toBeVisible();
    expect(screen.queryByText(/0 stops|No stops/)).toBeNull();
  });
});

describe('a day', () => {
  test('with no work leads to the next day that has some', async () => {
    await renderCalendar();

    await pressButton('See Thursday');

    expect(getSelectedDay()).toHaveAccessibleName(/^Thursday 14 January/);
  });

  test('moves one scheduled visit', async () => {
    await renderCalendar('2027-01-14');

    await pressButton(/^Stop 2/);
    await pressButton('Move 1 stop to Friday');

    expect(screen.getByRole('radio', { name: 'Friday 15 January, 1 stop · £12.50' })).toBeVisible();
  });

  test('moves all of its scheduled visits', async () => {
    await renderCalendar('2027-01-14');

    await pressButton('Move all 2 stops');
    await pressButton('Move 2 stops to Friday');

    expect(getSelectedDay()).toHaveAccessibleName('Thursday 14 January, 0 stops · £0');
  });

  test('undoes a move', async () => {
    await renderCalendar('2027-01-14');
    await pressButton('Move all 2 stops');
    await pressButton('Move 2 stops to Friday');

    await pressButton('Undo');

    expect(getSelectedDay()).toHaveAccessibleName('Thursday 14 January, 2 stops · £30.50');
  });

  test('follows a moved visit to its new date', async () => {
    await renderCalendar('2027-01-13');

    await pressButton(/^Stop 1/);

    expect(getSelectedDay()).toHaveAccessibleName(/^Wednesday 20 January/);
  });

  test('opens the payment history of a done visit', async () => {
    await renderCalendar('2027-01-11');

    await pressButton(/^Stop 1/);

    expect(screen.getByRole('heading', { name: 'Joan Hartley' })).toBeVisible();
  });

  test('opens a job in Job detail', async () => {
    const jobs = [buildJob({ date: '2027-01-14', description: 'Bleed the radiators.' })];
    const scenario = { profile: buildProfile({ role: 'dispatched' }), customers, jobs };
    await renderCalendar('2027-01-14', { scenario });

    await pressButton(/Joan Hartley/);

    expect(screen.getByText('Bleed the radiators.')).toBeVisible();
  });

  test('renders only the row of a changed visit', async () => {
    const phone = await renderCalendar('2027-01-14');
    const getShortAddress = jest.spyOn(customerText, 'getShortAddress');

    await runAndSettle(() =>
      phone.server.updateDocument('visits', 'visit-1', { price_pence: 900 }),
    );

    expect(getShortAddress).toHaveBeenCalledTimes(1);
  });
});
