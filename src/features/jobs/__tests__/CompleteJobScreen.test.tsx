import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { withdrawJob } from '../../../../dev/harness/jobFixtures';
import { stallRequest } from '../../../../dev/harness/serviceOverrides';
import {
  enterText,
  pressButton,
  restartApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { getPhotoNames, getServerJob, job, renderForm, routes } from './renderForm';

describe('notes', () => {
  test('are required', async () => {
    const phone = await renderForm({ notes: '  ' });

    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Add a note about the work before you submit.',
    );
    expect(getServerJob(phone).status).toBe('accepted');
  });

  test('are counted in UTF-16 units after trimming', async () => {
    await renderForm();

    await enterText('Notes', ' Done 🔧 ');

    expect(screen.getByText('7 / 2000')).toBeVisible();
  });

  test('are kept whole and flagged after a paste over the limit', async () => {
    await renderForm();

    await enterText('Notes', 'x'.repeat(2050));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(2050));
    expect(screen.getByRole('alert')).toHaveTextContent(/50 characters too long/);
  });

  test('start from a preset, which is offered only while they are empty', async () => {
    await renderForm();

    await pressButton('Needs parts');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Needs parts');
    expect(screen.queryByRole('button', { name: 'All done' })).toBeNull();
  });

  test('keep the caret above the Submit bar, which rises with the keyboard', async () => {
    await renderForm();

    fireEvent(screen.getByRole('button', { name: 'Submit' }), 'layout', {
      nativeEvent: { layout: { height: 120 } },
    });

    expect(screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1).props.bottomOffset).toBe(168);
  });
});

describe('the draft', () => {
  test('marks the job’s row after Back', async () => {
    await renderForm();
    await enterText('Notes', 'Valve replaced');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Helen Marsh/ })).toHaveTextContent(/Draft/);
  });

  test('survives the app being killed behind the camera', async () => {
    const phone = await renderForm({ photoCount: 1 });
    jest.spyOn(phone.services.camera, 'takePhoto').mockImplementation(stallRequest);
    await enterText('Notes', 'Valve replaced');
    await pressButton('Take photo');

    await restartApp(phone, { routes });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Valve replaced');
    expect(getPhotoNames()).toEqual(['Photo 1, Before']);
  });

  test('stays on screen, with a warning, when it cannot be stored', async () => {
    const phone = await renderForm();
    phone.storage.isFull = true;

    await enterText('Notes', 'Valve replaced');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Your draft isn’t saved/);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Valve replaced');
  });

  test('keeps every word when the job is withdrawn during typing', async () => {
    const phone = await renderForm();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Valve repl');

    await runAndSettle(() => withdrawJob(phone, job));

    expect(screen.getByText('This job was withdrawn.')).toBeVisible();
    expect(screen.getByText('Valve repl')).toBeVisible();
  });

  test('stays viewable when the job is closed elsewhere', async () => {
    const phone = await renderForm({ notes: 'Valve replaced' });

    await runAndSettle(() => phone.server.updateDocument('jobs', job.id, { status: 'completed' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/^This job is already closed/);
    expect(screen.getByText('Valve replaced')).toBeVisible();
  });
});

test('Back from a withdrawn job skips the identical Job detail', async () => {
  const phone = await renderForm(null, {
    routes: [{ name: 'JobDetail', params: { jobId: job.id } }, ...routes],
  });
  await runAndSettle(() => withdrawJob(phone, job));

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

describe('Submit', () => {
  test('starts and completes an accepted job, with trimmed notes', async () => {
    const phone = await renderForm({ notes: ' Valve replaced\n' });

    await pressButton('Submit');

    expect(getServerJob(phone)).toMatchObject({ status: 'completed', notes: 'Valve replaced' });
  });

  test('returns to Today with a confirmation and haptics while offline', async () => {
    const phone = await renderForm({ notes: 'All done' });
    const playSuccess = jest.spyOn(phone.services.haptics, 'playSuccess');
    await runAndSettle(() => phone.setOnline(false));

    await pressButton('Submit');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.getByText('Job completed')).toBeOnTheScreen();
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  test('says that the photos stay on the phone in a build without a MediaStore', async () => {
    await renderForm(
      { notes: 'All done', photoCount: 1 },
      { overrideServices: () => ({ mediaStore: null }) },
    );

    await pressButton('Submit');

    expect(screen.getByText(/Your photos stay on this phone/)).toBeOnTheScreen();
  });

  test('completes once on a double tap', async () => {
    const phone = await renderForm({ notes: 'All done', photoCount: 1 });
    const enqueueAction = jest.spyOn(phone.getEngine().actions, 'enqueueAction');

    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await pressButton('Submit');

    expect(enqueueAction).toHaveBeenCalledTimes(1);
  });

  test('leaves no draft when the keyboard commits a correction after the tap', async () => {
    const phone = await renderForm({ notes: 'All don' });

    fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
    await enterText('Notes', 'All done');

    expect(phone.getState().records.jobDrafts.size).toBe(0);
  });

  test('succeeds on a second attempt after a failed save', async () => {
    const phone = await renderForm({ notes: 'All done' });
    phone.storage.isFull = true;
    await pressButton('Submit');

    phone.storage.isFull = false;
    await pressButton('Submit');

    expect(getServerJob(phone).notes).toBe('All done');
  });
});
