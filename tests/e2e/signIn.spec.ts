import { expect, test } from '@playwright/test';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/config';
import { buildProfile } from '../../dev/data/builders';
import {
  adminAuth,
  deleteDocument,
  seedIsolatedScenario,
  updateDocument,
} from '../../dev/server/emulatorAdmin';
import {
  getButton,
  getVisibleText,
  restartApp,
  setOffline,
  submitCredentials,
  waitUntilSynced,
} from './support';

let profile;

test.beforeEach(async ({ page }) => {
  profile = await seedIsolatedScenario({ profile: buildProfile() });
  await page.goto('/');
});

test('a wrong password shows the error and stays on Sign-in', async ({ page }) => {
  await submitCredentials(page, profile.email, 'incorrect');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('an email with capitals and spaces signs in', async ({ page }) => {
  await submitCredentials(page, ` ${profile.email.toUpperCase()} `);

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('signing in offline reports the connection', async ({ page }) => {
  await setOffline(page, true);

  await submitCredentials(page, profile.email);

  await expect(page.getByRole('alert')).toHaveText('No connection, try again');
});

test('a disabled account is told so', async ({ page }) => {
  await adminAuth.updateUser(profile.id, { disabled: true });

  await submitCredentials(page, profile.email);

  await expect(page.getByRole('alert')).toContainText('has been turned off');
});

test('an account without a profile is told so', async ({ page }) => {
  await deleteDocument(`profiles/${profile.id}`);

  await submitCredentials(page, profile.email);

  await expect(page.getByRole('alert')).toContainText('isn’t set up for Dayround');
});

test('an office account is sent to the dashboard', async ({ page }) => {
  await updateDocument(`profiles/${profile.id}`, { role: 'office' });

  await submitCredentials(page, profile.email);

  await expect(page.getByRole('alert')).toContainText('office account');
});

test('Forgot password makes Firebase issue a reset email', async ({ page, request }) => {
  await page.getByRole('textbox', { name: 'Email' }).fill(profile.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').click();
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();

  const response = await request.get(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );

  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: profile.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a stored session opens offline and syncs on reconnecting', async ({ page }) => {
  await submitCredentials(page, profile.email);
  await waitUntilSynced(page);

  await setOffline(page, true);
  await restartApp(page);
  await expect(getButton(page, 'Offline')).toBeVisible();

  await setOffline(page, false);
  await waitUntilSynced(page);
});
