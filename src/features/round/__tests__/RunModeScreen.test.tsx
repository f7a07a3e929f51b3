import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildMessage } from '../../../../dev/data/builders';
import { causeRejectedSkip } from '../../../../dev/data/roundStories';
import { restartApp, runAndSettle } from '../../../../tests/support/renderApp';
import { getHeading, pressButtons, queryButton, renderRunMode } from './renderDay';

describe('the card', () => {
  test('shows the earlier balance and the access notes', async () => {
    await renderRunMode([{ customer: { balance_pence: 1800, access_notes: 'Gate code 4471' } }]);

    expect(screen.getByText('+ £18 from before')).toBeOnTheScreen();
    expect(screen.getByText('Gate code 4471')).toBeOnTheScreen();
  });

  test('shows a message as it arrives', async () => {
    const { phone, customers } = await renderRunMode(1);
    const message = buildMessage({ customer_id: customers[0].id, body: 'Please skip us' });

    await runAndSettle(() => phone.server.putDocument('messages', message));

    expect(queryButton(/Replied 09:41/)).toHaveTextContent(/Please skip us/);
  });

  test('says that a message has no text', async () => {
    const { phone, customers } = await renderRunMode(1);
    const message = buildMessage({ customer_id: customers[0].id, body: '\n' });

    await runAndSettle(() => phone.server.putDocument('messages', message));

    expect(screen.getByText('(No text)')).toBeOnTheScreen();
  });

  test.each([
    ['Navigate', 'maps://?daddr=53.838100,-1.514200&dirflg=d'],
    ['Call Customer 1', 'tel:07700900101'],
    ['Text Customer 1', 'sms:07700900101'],
  ])('%s opens %s', async (buttonName, url) => {
    const { phone } = await renderRunMode(1);

    await pressButtons(buttonName);

    expect(phone.openedUrls).toEqual([url]);
  });

  test.each([{ lat: null }, { address: '' }])('disables Navigate for %j', async customer => {
    await renderRunMode([{ customer }]);

    expect(queryButton('Navigate')).toBeDisabled();
  });

  test('explains why a visit without a customer cannot be done', async () => {
    await renderRunMode([{ customer_id: 'deleted' }]);

    expect(screen.getByText('This customer’s details are missing')).toBeOnTheScreen();
    expect(queryButton('Done')).toBeDisabled();
  });

  test('of a done visit offers Take payment and says where to correct a mistake', async () => {
    await renderRunMode([{ status: 'done' }]);

    expect(queryButton('Take payment')).toBeEnabled();
    expect(screen.getByText('A mistake? Correct it on the dashboard.')).toBeOnTheScreen();
  });

  test('of a visit with a rejected item opens Settings', async () => {
    await renderRunMode(1, { preparePhone: causeRejectedSkip });

    await pressButtons(/An update to this stop wasn’t sent/);

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('is announced when it changes', async () => {
    await renderRunMode(2);

    await pressButtons('Done');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Stop 2 of 2, 2 Mill Lane',
    );
  });
});

describe('the map', () => {
  async function renderMap(samples) {
    const MapView = jest.fn(() => null);
    await renderRunMode(samples, { overrideServices: () => ({ MapView }) });
    return () => MapView.mock.lastCall[0];
  }

  test('follows the current visit', async () => {
    const getMapProps = await renderMap([{}, { customer: { lat: 53.9, lng: -1.6 } }]);

    await pressButtons('Done');

    expect(getMapProps().center).toEqual({ lat: 53.9, lng: -1.6 });
  });

  test('numbers the visits that have coordinates', async () => {
    const getMapProps = await renderMap([{}, { customer: { lat: null } }, {}]);

    expect(getMapProps().markers.map(marker => marker.icon.props.visitNumber)).toEqual([1, 3]);
  });

  test('is not needed to work the round', async () => {
    await renderRunMode(2, { overrideServices: () => ({ MapView: null }) });

    await pressButtons('Done');

    expect(getHeading('2 Mill Lane')).toBeOnTheScreen();
  });
});

describe('reaching another visit', () => {
  test('Next and Previous change no visit', async () => {
    const { phone } = await renderRunMode(3);

    await pressButtons('Next, 2 Mill Lane', 'Next, 3 Mill Lane', 'Previous, 2 Mill Lane');

    expect(getHeading('2 Mill Lane')).toBeOnTheScreen();
    expect(phone.getState().outbox).toEqual([]);
  });

  test('the list opens any visit', async () => {
    await renderRunMode(4);

    await pressButtons('Stop 1 of 4', /^Stop 4,/);

    expect(getHeading('4 Mill Lane')).toBeOnTheScreen();
  });

  test('Continue day on a done visit returns to the visit that the worker left', async () => {
    await renderRunMode([{ status: 'done' }, {}, {}]);

    await pressButtons(/^Next/, 'Stop 3 of 3', /^Stop 1,/, 'Continue day');

    expect(getHeading('3 Mill Lane')).toBeOnTheScreen();
  });
});

describe('the day resumes', () => {
  test('at the same visit after Run mode is closed', async () => {
    await renderRunMode(3);

    await pressButtons(/^Next/, 'Close Run mode', 'Continue day');

    expect(getHeading('2 Mill Lane')).toBeOnTheScreen();
  });

  test('at the same visit after a restart', async () => {
    const { phone } = await renderRunMode(3, { network: 'offline' });
    await pressButtons(/^Next/, 'Done');

    await restartApp(phone);
    await pressButtons('Continue day');

    expect(getHeading('3 Mill Lane')).toBeOnTheScreen();
  });

  test('at a visit whose action was undone on Today', async () => {
    await renderRunMode(3);

    await pressButtons('Done', 'Close Run mode', 'Undo', 'Continue day');

    expect(getHeading('1 Mill Lane')).toBeOnTheScreen();
  });
});

describe('when the office removes the current visit', () => {
  test('the next card says so', async () => {
    const { phone, visits } = await renderRunMode(2);

    await runAndSettle(() => phone.server.deleteDocument('visits', visits[0].id));

    expect(screen.getByText('The office took 1 Mill Lane off today’s round.')).toBeOnTheScreen();
  });

  test('an open sheet does not act on the next visit', async () => {
    const { phone, visits } = await renderRunMode(2);
    await pressButtons('Skip');

    await runAndSettle(() => phone.server.deleteDocument('visits', visits[0].id));
    await pressButtons('Gate locked');

    expect(screen.getByText('This stop is no longer yours')).toBeOnTheScreen();
    expect(phone.getState().outbox).toEqual([]);
  });

  test('a day that is left empty says so', async () => {
    const { phone, visits } = await renderRunMode(1);

    await runAndSettle(() => phone.server.deleteDocument('visits', visits[0].id));

    expect(screen.getByText('The office has cleared your day.')).toBeOnTheScreen();
  });
});

describe('at midnight', () => {
  function passMidnight(phone) {
    jest.setSystemTime(new Date('2027-01-13T00:00:01Z'));
    return runAndSettle(() => phone.getEngine().handleForeground());
  }

  test('Run mode closes, and Today offers the unfinished visits', async () => {
    const { phone } = await renderRunMode([{}, { date: '2027-01-13' }]);

    await passMidnight(phone);

    expect(screen.getByText('1 stop left over from yesterday')).toBeOnTheScreen();
  });

  test('an open payment sheet still records its payment', async () => {
    const { phone } = await renderRunMode(1);
    await pressButtons('Take payment');

    await passMidnight(phone);
    await pressButtons('Record £20 cash');

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(screen.getByText('1 Mill Lane done, £20 cash')).toBeOnTheScreen();
  });
});
