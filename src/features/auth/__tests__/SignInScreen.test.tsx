import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../dev/data/builders';
import { TEST_PASSWORD } from '../../../../dev/data/testAccounts';
import { stallRequest } from '../../../../dev/harness/serviceOverrides';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { AuthError } from '../../../services/backend';

const profile = buildProfile();

function renderSignIn({ backendMethods = {}, ...options } = {}) {
  return renderApp({
    scenario: { profile },
    isSignedOut: true,
    overrideServices: ({ backend }) => ({ backend: { ...backend, ...backendMethods } }),
    ...options,
  });
}

async function submitCredentials(email = profile.email, password = TEST_PASSWORD) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

function getTabLabels() {
  return screen.queryAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}

test.each([
  ['round', ['Today', 'Calendar', 'Owed', 'Replies', 'Settings']],
  ['dispatched', ['Today', 'Calendar', 'Settings']],
])('opens the tabs of the %s role', async (role, expectedLabels) => {
  await renderSignIn({ scenario: { profile: { ...profile, role } } });

  await submitCredentials();

  expect(getTabLabels()).toEqual(expectedLabels);
});

test('trims the email', async () => {
  await renderSignIn();

  await submitCredentials(` ${profile.email} `);

  expect(getTabLabels()).toContain('Today');
});

test('stays on the screen after a wrong password', async () => {
  await renderSignIn();

  await submitCredentials(profile.email, 'incorrect');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(profile.email);
});

test('reports a missing connection', async () => {
  await renderSignIn({ network: 'offline' });

  await submitCredentials();

  expect(screen.getByRole('alert')).toHaveTextContent('No connection, try again');
});

test('reports a missing connection when the request times out', async () => {
  await renderSignIn({ backendMethods: { signIn: stallRequest } });

  await submitCredentials();
  await advanceTime(15_000);

  expect(screen.getByRole('alert')).toHaveTextContent('No connection, try again');
});

test.each([
  ['account_disabled', /has been turned off/],
  ['too_many_attempts', /Too many attempts/],
  ['profile_missing', /isn’t set up for Dayround/],
  ['unsupported_role', /office account/],
])('explains the error %s', async (code, expectedMessage) => {
  await renderSignIn({ backendMethods: { signIn: () => Promise.reject(new AuthError(code)) } });

  await submitCredentials();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  ['', 'secret', 'Enter your email.'],
  ['worker.example.com', 'secret', 'That doesn’t look like an email address.'],
  [profile.email, '', 'Enter your password.'],
])('names the fault in email %p with password %p', async (email, password, expectedMessage) => {
  await renderSignIn();

  await submitCredentials(email, password);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('shows the password on request', async () => {
  await renderSignIn();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('sends a reset link to the typed email', async () => {
  const sendPasswordReset = jest.fn(async () => {});
  await renderSignIn({ backendMethods: { sendPasswordReset } });

  await enterText('Email', ` ${profile.email}`);
  await pressButton('Forgot password?');
  await pressButton('Send reset link');

  expect(sendPasswordReset).toHaveBeenCalledWith(profile.email);
  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

test('clears the reset sheet’s error when its email changes', async () => {
  await renderSignIn();
  await pressButton('Forgot password?');
  await pressButton('Send reset link');

  fireEvent.changeText(screen.getAllByLabelText('Email').at(-1), profile.email);

  expect(screen.queryByText('Enter your email.')).toBeNull();
});

test('closes the reset sheet', async () => {
  await renderSignIn();
  await pressButton('Forgot password?');

  await pressButton('Close');

  expect(screen.queryByText('Reset your password')).not.toBeOnTheScreen();
});

test('opens a stored session offline', async () => {
  const phone = await renderSignIn();
  await submitCredentials();

  await runAndSettle(() => phone.setOnline(false));
  await restartApp(phone);

  expect(getTabLabels()).toContain('Today');
});

test('says that pending work is safe when the session expires', async () => {
  const phone = await renderApp({ scenario: { profile } });

  await runAndSettle(() => phone.services.backend.signOut());

  expect(screen.getByText(/work you haven’t sent is safe/)).toBeOnTheScreen();
});
