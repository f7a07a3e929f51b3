import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  buildSingleJobScenario,
  countPhotoFiles,
  getFixturePhotoId,
  overrideUploads,
  storeDraft,
  submitJob,
  withdrawJob,
} from '../../../../dev/harness/jobFixtures';
import {
  overrideApi,
  STALLED_LISTENERS,
  stallRequest,
} from '../../../../dev/harness/serviceOverrides';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { GUARD_DURATION_MS } from '../../../components/ui';
import { planRejection } from '../../../domain/mutations/plan';

const WITHDRAWN_TEXT = 'This job was withdrawn.';

async function renderDetail({ jobFields, customerFields, ...options } = {}) {
  const { scenario, job } = buildSingleJobScenario(jobFields, customerFields);
  const routes = [{ name: 'JobDetail', params: { jobId: job.id } }];
  return { job, phone: await renderApp({ scenario, routes, ...options }) };
}

function queryMap() {
  return screen.queryByTestId('map', { includeHiddenElements: true });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('an open job', () => {
  test('shows everything that the office sent', async () => {
    await renderDetail();

    expect(queryMap()).toBeOnTheScreen();
    expect(screen.getByText('17 Victoria Road, Headingley, LS6 1AS')).toBeVisible();
    expect(screen.getByText('Today, 10:00–12:00')).toBeVisible();
    expect(screen.getByText(/code 2580/)).toBeVisible();
    expect(screen.getByText(/^Boiler losing pressure/)).toBeVisible();
    expect(queryButton('Office photo 2')).toBeVisible();
  });

  test.each([
    ['the build has no map', { overrideServices: () => ({ MapView: null }) }],
    ['the customer has no coordinates', { customerFields: { lat: null } }],
  ])('leaves the map out when %s', async (_description, options) => {
    await renderDetail(options);

    expect(queryMap()).toBeNull();
  });

  test.each([
    ['Navigate', 'maps://?daddr=51.477900,0.000000&dirflg=d'],
    ['Call 07700 900412', 'tel:07700900412'],
    ['On my way', 'sms:07700900412&body=Hello, it’s Alex Morgan. I’m on my way to you now.'],
  ])('%s opens %s', async (name, expectedUrl) => {
    const { phone } = await renderDetail({ customerFields: { lat: 51.4779, lng: 0 } });

    await pressButton(name);

    expect(phone.openedUrls.map(decodeURIComponent)).toEqual([expectedUrl]);
  });

  test.each([
    [{ address: '' }, /^No address, so Navigate is off/],
    [{ lng: null }, /^No map pin, so Navigate is off/],
  ])('disables Navigate and says why for %j', async (customerFields, expectedReason) => {
    await renderDetail({ customerFields });

    expect(queryButton('Navigate')).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeVisible();
  });

  test('goes from offered to in progress through its main button', async () => {
    const { phone, job } = await renderDetail({ jobFields: { status: 'offered' } });

    await pressButton('Accept');
    await advanceTime(GUARD_DURATION_MS);
    await pressButton('Start');

    expect(phone.server.documents.jobs.get(job.id).status).toBe('in_progress');
  });

  test('is not started by a double tap on Accept', async () => {
    const { phone, job } = await renderDetail({ jobFields: { status: 'offered' } });

    await pressButton('Accept');
    await pressButton('Start');

    expect(phone.server.documents.jobs.get(job.id).status).toBe('accepted');
  });

  test('does not submit its draft on a double tap on Complete', async () => {
    const { phone, job } = await renderDetail();
    await runAndSettle(() => storeDraft(phone, job, { notes: 'Half done' }));

    await pressButton('Complete');
    await pressButton('Submit');

    expect(phone.server.documents.jobs.get(job.id).status).toBe('accepted');
  });

  test('adds a photo to the draft from the camera button', async () => {
    const { phone, job } = await renderDetail();

    await pressButton('Take photo');

    expect(phone.getState().records.jobDrafts.get(job.id).photos).toHaveLength(1);
  });

  test('rejects an eleventh photo from the camera button', async () => {
    const { phone, job } = await renderDetail();
    await runAndSettle(() => storeDraft(phone, job, { photoCount: 10 }));

    await pressButton('Take photo');

    expect(screen.getByText('This job has 10 photos')).toBeOnTheScreen();
  });

  test('explains a denied camera', async () => {
    const { phone } = await renderDetail();
    phone.settings.setState({ isCameraDenied: true });

    await pressButton('Take photo');

    expect(queryButton('Open settings')).toBeOnTheScreen();
  });

  test('shows a prefetched photo offline without asking the MediaStore for its URL', async () => {
    const { phone } = await renderDetail({ routes: [] });
    jest.spyOn(phone.services.mediaStore, 'getUrl').mockRejectedValue(new Error('Offline'));
    await runAndSettle(() => phone.setOnline(false));

    await pressButton(/Helen Marsh/);

    expect(within(queryButton('Office photo 1')).UNSAFE_queryByType(Image)).not.toBeNull();
  });
});

describe('a closed job', () => {
  test.each(['declined', 'completed'])('has no actions when %s', async status => {
    await renderDetail({ jobFields: { status } });

    expect(queryButton(/^(Accept|Decline|Start|Complete|Take photo)$/)).toBeNull();
  });

  test('shows the reason for a decline', async () => {
    await renderDetail({ jobFields: { status: 'declined', decline_reason: 'Too far away' } });

    expect(screen.getByText('Too far away')).toBeVisible();
  });

  test('shows the time, the notes and the status of each photo', async () => {
    const { phone, job } = await renderDetail({
      overrideServices: overrideUploads(1, stallRequest),
    });

    await runAndSettle(() => submitJob(phone, job, { notes: 'Valve replaced', photoCount: 3 }));

    expect(screen.getByText('Completed at 09:41')).toBeVisible();
    expect(screen.getByText('Valve replaced')).toBeVisible();
    expect(screen.getAllByLabelText(/^Photo/).map(photo => photo.props.accessibilityLabel)).toEqual(
      ['Photo 1, Before, Sent', 'Photo 2, After, Sending', 'Photo 3, To send'],
    );
  });

  test('reports no conflict while the submitted draft is still stored', async () => {
    const { phone, job } = await renderDetail({ network: 'offline' });
    await runAndSettle(() => storeDraft(phone, job, { notes: 'All done' }));

    await runAndSettle(() => submitJob(phone, job, { notes: 'All done' }));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reports a missing photo file', async () => {
    const { phone, job } = await renderDetail({ network: 'offline' });
    await runAndSettle(() => submitJob(phone, job, { photoCount: 1 }));
    await phone.services.photoFiles.deletePhoto(job.assignee_id, getFixturePhotoId(job, 0));

    await runAndSettle(() => phone.setOnline(true));

    expect(screen.getByRole('alert')).toHaveTextContent(/^A photo is missing/);
  });
});

describe('withdrawal', () => {
  test('is shown live when the job is reassigned', async () => {
    const { phone, job } = await renderDetail();

    await runAndSettle(() => phone.server.updateDocument('jobs', job.id, { assignee_id: 'other' }));

    expect(screen.getByText(WITHDRAWN_TEXT)).toBeVisible();
  });

  test('is not shown for a job moved to a distant date', async () => {
    const { phone, job } = await renderDetail();

    await runAndSettle(() => phone.server.updateDocument('jobs', job.id, { date: '2027-06-01' }));

    expect(screen.getByText('Tue 1 Jun, 10:00–12:00')).toBeVisible();
  });

  test('is not shown for a job that no listener has delivered yet', async () => {
    await renderDetail({ overrideServices: STALLED_LISTENERS });

    expect(screen.getByText(/^Boiler losing pressure/)).toBeVisible();
  });

  test('is not shown for an unknown job while offline', async () => {
    await renderDetail({ network: 'neverConnected' });

    expect(screen.getByText('Not on this phone yet')).toBeVisible();
  });

  test('leaves the draft reachable from Today after a restart', async () => {
    const { phone, job } = await renderDetail();
    await runAndSettle(() => storeDraft(phone, job, { notes: 'Valve is weeping', photoCount: 1 }));
    await runAndSettle(() => withdrawJob(phone, job));
    await restartApp(phone);

    await pressButton(/Job withdrawn · draft kept/);

    expect(screen.getByText('Valve is weeping')).toBeVisible();
    expect(queryButton('Photo 1, Before')).toBeVisible();
  });

  test('leaves nothing on Today once the draft is discarded', async () => {
    const { phone, job } = await renderDetail();
    await runAndSettle(() => storeDraft(phone, job, { notes: 'Valve is weeping' }));
    await runAndSettle(() => withdrawJob(phone, job));

    await pressButton('Discard draft');
    await pressButton('Discard them');
    await pressButton('Back to Today');

    expect(screen.queryByText('Helen Marsh')).toBeNull();
  });
});

describe('a rejected completion', () => {
  async function submitToWithdrawnJob() {
    const { phone, job } = await renderDetail({ network: 'offline' });
    await pressButton('Start');
    await runAndSettle(async () => {
      await submitJob(phone, job, { notes: 'Valve replaced', photoCount: 2 });
      await withdrawJob(phone, job);
      await phone.setOnline(true);
    });
    return phone;
  }

  test('keeps its notes and photos viewable', async () => {
    await submitToWithdrawnJob();

    expect(screen.getByText('Valve replaced')).toBeVisible();
    expect(queryButton('Photo 2, After')).toBeVisible();
  });

  test('leaves no outbox item or file once discarded', async () => {
    const phone = await submitToWithdrawnJob();

    await pressButton('Discard');
    await pressButton('Discard them');

    expect(phone.getState().outbox).toEqual([]);
    expect(await countPhotoFiles(phone)).toBe(0);
  });

  test('is sent by Try again while the job is still open', async () => {
    const { phone, job } = await renderDetail({
      overrideServices: overrideApi(api => ({
        commitPlan: jest
          .fn(api.commitPlan)
          .mockResolvedValueOnce(planRejection('permission_denied')),
      })),
    });
    await runAndSettle(() => submitJob(phone, job, {}));

    await pressButton('Try again');

    expect(phone.server.documents.jobs.get(job.id).status).toBe('completed');
  });
});
