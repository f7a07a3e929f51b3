import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildCustomer, buildJob, buildProfile } from '../../../../dev/data/builders';
import {
  buildSingleJobScenario,
  overrideUploads,
  STALLED_CUSTOMERS,
  submitJob,
  withdrawJob,
} from '../../../../dev/harness/jobFixtures';
import { stallRequest } from '../../../../dev/harness/serviceOverrides';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import * as customerText from '../../../utils/customers';

const customer = buildCustomer({ id: 'customer-1', name: 'Priya Nair' });
const offer = buildJob({ id: 'offer', status: 'offered' });

function renderToday(jobs, options = {}) {
  const profile = buildProfile({ role: 'dispatched' });
  return renderApp({ scenario: { profile, customers: [customer], jobs }, ...options });
}

describe('offers', () => {
  test('shows a new offer live, with its date', async () => {
    const phone = await renderToday([]);

    await runAndSettle(() =>
      phone.server.putDocument('jobs', { ...offer, date: '2027-01-14', window_start: '13:00' }),
    );

    expect(screen.getByText('Thu 14 Jan · From 13:00')).toBeVisible();
  });

  test('moves an offer accepted offline into the day, marked as pending', async () => {
    await renderToday([offer], { network: 'offline' });

    await pressButton('Accept');

    expect(screen.getByRole('button', { name: /Priya Nair/ })).toHaveTextContent(/AcceptedTo send/);
  });

  test('names the date of an accepted offer of another day', async () => {
    await renderToday([{ ...offer, date: '2027-01-14' }]);

    await pressButton('Accept');

    expect(screen.getByText('It’s in Calendar on Thursday 14 January.')).toBeOnTheScreen();
  });

  test('confirms the decline of an offer of another day', async () => {
    await renderToday([{ ...offer, date: '2027-01-14' }]);

    await pressButton('Decline');
    await pressButton('Decline job');

    expect(screen.getByText('Job declined')).toBeOnTheScreen();
  });

  test('does not accept the next offer on a double tap', async () => {
    const phone = await renderToday([offer, { ...offer, id: 'second', date: '2027-01-13' }]);

    await pressButton('Accept');
    await pressButton('Accept');

    expect(phone.server.documents.jobs.get('second').status).toBe('offered');
  });

  test('accepts a compact offer', async () => {
    const phone = await renderToday([offer, { ...offer, id: 'second', date: '2027-01-13' }]);

    await pressButton('Accept job for Priya Nair');

    expect(phone.server.documents.jobs.get('second').status).toBe('accepted');
  });
});

describe('declining', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderToday([offer]);
    await pressButton('Decline');
  });

  test('needs no reason', async () => {
    await pressButton('Decline job');

    expect(phone.server.documents.jobs.get('offer')).toMatchObject({
      status: 'declined',
      decline_reason: null,
    });
  });

  test('sends a one-tap reason together with the typed text', async () => {
    await pressControl('checkbox', 'Fully booked');
    await enterText('Reason', ' free on Friday ');

    await pressButton('Decline job');

    expect(phone.server.documents.jobs.get('offer').decline_reason).toBe(
      'Fully booked: free on Friday',
    );
  });

  test('flags a reason over 200 characters', async () => {
    await enterText('Reason', 'x'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent('That reason is 1 character too long.');
  });

  test('keeps the typed reason after a failed save', async () => {
    await enterText('Reason', 'Van is off the road');
    phone.storage.isFull = true;

    await pressButton('Decline job');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Van is off the road');
  });

  test('closes with the explanation when the offer was withdrawn meanwhile', async () => {
    await runAndSettle(() => withdrawJob(phone, offer));

    await pressButton('Decline job');

    expect(screen.getByText('This job was withdrawn.')).toBeOnTheScreen();
    expect(screen.queryByText('Decline this job?')).toBeNull();
  });
});

describe('the day', () => {
  test.each([
    [{ window_start: '13:00' }, /^From\s*13:00/],
    [{ window_end: '12:00' }, /^By\s*12:00/],
  ])('starts the row of the half-open window %j with %s', async (window, expectedText) => {
    await renderToday([buildJob(window)]);

    expect(screen.getByRole('button', { name: /Priya Nair/ })).toHaveTextContent(expectedText);
  });

  test('keeps the pending badge until the photos have been uploaded too', async () => {
    const job = buildJob();
    await renderToday([job], {
      overrideServices: overrideUploads(0, stallRequest),
      preparePhone: phone => submitJob(phone, job, { photoCount: 1 }),
    });

    expect(screen.getByRole('button', { name: /Priya Nair/ })).toHaveTextContent(
      /CompletedTo send/,
    );
  });

  test('makes an unfinished job overdue at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-12T23:59:59Z'));
    await renderToday([buildJob()]);

    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Still open' })).toBeVisible();
  });

  test('shows the new day on returning to the app', async () => {
    await renderToday([buildJob({ date: '2027-01-13' })]);
    jest.setSystemTime(new Date('2027-01-13T07:00:00Z'));

    await returnToForeground();

    expect(screen.getByText('Priya Nair')).toBeVisible();
  });

  test('opens Calendar at the next work day from the empty state', async () => {
    await renderToday([buildJob({ date: '2027-01-14' })]);
    expect(screen.getByText('No jobs today.')).toBeVisible();

    await pressButton('See Thursday');

    expect(screen.getByText('Priya Nair')).toBeVisible();
  });

  test('does not show a day that is not downloaded as empty', async () => {
    await renderToday([], { network: 'neverConnected' });

    expect(screen.getByText('Not on this phone yet')).toBeVisible();
  });

  test('shows a customer that has not arrived as loading', async () => {
    await renderToday([buildJob()], { overrideServices: STALLED_CUSTOMERS });

    expect(screen.getByText('Loading…')).toBeVisible();
  });

  test('shows a deleted customer as unknown', async () => {
    await renderToday([buildJob({ customer_id: 'deleted' })]);

    expect(screen.getByText('Unknown customer')).toBeVisible();
  });

  test('renders only the row of a changed job', async () => {
    const phone = await renderToday([offer, buildJob({ id: 'changed' }), buildJob(), buildJob()]);
    const getShortAddress = jest.spyOn(customerText, 'getShortAddress');

    await runAndSettle(() =>
      phone.server.updateDocument('jobs', 'changed', { status: 'in_progress' }),
    );

    expect(getShortAddress).toHaveBeenCalledTimes(1);
  });

  test('downloads the office photos of an open job before it is opened', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

    await renderApp({ scenario: buildSingleJobScenario().scenario });

    expect(prefetch).toHaveBeenCalledTimes(2);
  });
});
