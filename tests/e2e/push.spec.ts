import { expect, test } from '@playwright/test';
import { buildCustomer, buildJob, buildMessage, buildProfile } from '../../dev/data/builders';
import { assignToProfile } from '../../dev/data/scenario';
import { findDocuments, putDocument } from '../../dev/server/emulatorAdmin';
import { sendPush } from '../../dev/server/sendPush';
import { getButton, openTab, signInToScenario } from './support';

function findTokens(profile) {
  return findDocuments(`profiles/${profile.id}/push_tokens`);
}

async function signInAndRegister(page, role) {
  const customer = buildCustomer();
  const profile = await signInToScenario(page, {
    profile: buildProfile({ role }),
    customers: [customer],
  });
  await expect.poll(() => findTokens(profile)).toMatchObject([{ org_id: profile.org_id }]);
  return { customer, profile };
}

test('a push for an offered job shows a toast that opens the job', async ({ page }) => {
  const { customer, profile } = await signInAndRegister(page, 'dispatched');
  const job = buildJob({ customer_id: customer.id, status: 'offered' });

  await putDocument('jobs', assignToProfile(job, profile));
  await sendPush(profile.id, { title: 'New job', target: { type: 'job', id: job.id } });
  await page.getByRole('status').getByText('New job · Joan Hartley').click();

  await expect(page.getByRole('heading', { name: 'From the office' })).toBeVisible();
});

test('a push for a message shows a toast that opens the message', async ({ page }) => {
  const { customer, profile } = await signInAndRegister(page, 'round');
  const message = buildMessage({ customer_id: customer.id });

  await putDocument('messages', assignToProfile(message, profile));
  await sendPush(profile.id, { title: 'New reply', target: { type: 'message', id: message.id } });
  await page.getByRole('status').getByText('New reply · Joan Hartley').click();

  await expect(getButton(page, 'Text back')).toBeVisible();
});

test('signing out deletes the token that signing in stored', async ({ page }) => {
  const { profile } = await signInAndRegister(page, 'round');

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => findTokens(profile)).toEqual([]);
});
