import { expect, test } from '@playwright/test';
import { buildCustomer, buildProfile } from '../../dev/data/builders';
import { findDocuments, updateDocument } from '../../dev/server/emulatorAdmin';
import {
  doubleTap,
  getButton,
  getVisibleText,
  openTab,
  setOffline,
  signInToScenario,
  submitCredentials,
  waitUntilSynced,
} from './support';

let customer;
let profile;

/** Leaves a £20 cash payment pending, with the phone offline on Settings. */
test.beforeEach(async ({ page }) => {
  customer = buildCustomer({ balance_pence: 2000 });
  profile = await signInToScenario(page, { profile: buildProfile(), customers: [customer] });
  await setOffline(page, true);
  await openTab(page, 'Owed');
  await getButton(page, /Joan Hartley/).click();
  await getButton(page, 'Take payment').click();
  await getButton(page, 'Record £20 cash').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await expect(getVisibleText(page, '£20 cash · Joan Hartley')).toBeVisible();
});

test('a payment rejected as more than owed is recorded at the amount owed', async ({ page }) => {
  await updateDocument(`customers/${customer.id}`, { balance_pence: 1800 });
  await setOffline(page, false);
  await expect(page.getByRole('alert')).toContainText('Only £18 is owed now, so £2 is theirs.');

  await getButton(page, 'Record £18').click();

  await expect(getVisibleText(page, 'Nothing to send')).toBeVisible();
  expect(await findDocuments('payments', { customer_id: customer.id })).toMatchObject([
    { amount_pence: 1800 },
  ]);
});

test('Sign out is blocked while an update is pending', async ({ page }) => {
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: '1 update hasn’t been sent' })).toBeVisible();

  await getButton(page, 'Stay signed in').click();

  await expect(getVisibleText(page, '1 update to send')).toBeVisible();
});

test('a double tap on Sign out does not confirm the loss', async ({ page }) => {
  await doubleTap(getButton(page, 'Sign out'), getButton(page, 'Sign out and lose it'));

  await expect(getButton(page, 'Stay signed in')).toBeEnabled();
});

test('an update that is discarded at sign-out is never sent', async ({ page }) => {
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out and lose it').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await setOffline(page, false);
  await submitCredentials(page, profile.email);
  await waitUntilSynced(page);

  expect(await findDocuments('payments', { customer_id: customer.id })).toEqual([]);
});
