import { expect, test } from '@playwright/test';
import { buildCustomer, buildMessage, buildProfile } from '../../dev/data/builders';
import { assignToProfile } from '../../dev/data/scenario';
import { putDocument, readDocument } from '../../dev/server/emulatorAdmin';
import {
  getButton,
  getVisibleText,
  openTab,
  restartApp,
  setOffline,
  signInToScenario,
} from './support';

async function openMessages(page, messageFields = []) {
  const customer = buildCustomer();
  const messages = messageFields.map(fields =>
    buildMessage({ customer_id: customer.id, ...fields }),
  );
  const profile = await signInToScenario(page, {
    profile: buildProfile(),
    customers: [customer],
    messages,
  });
  await openTab(page, 'Replies');
  return { customer, profile };
}

async function addMessage({ customer, profile }, body) {
  const message = buildMessage({ customer_id: customer.id, body });
  await putDocument('messages', assignToProfile(message, profile));
  return message;
}

test('a new message appears with an unread dot, which clears once it is opened', async ({
  page,
}) => {
  const account = await openMessages(page);
  const row = getButton(page, /Please skip us/);

  const message = await addMessage(account, 'Please skip us');
  await expect(row.getByRole('img', { name: 'Unread' })).toBeVisible();

  await row.click();
  await getButton(page, 'Back').click();

  await expect(row).toBeVisible();
  await expect(row.getByRole('img', { name: 'Unread' })).toBeHidden();
  await expect.poll(() => readDocument(`messages/${message.id}`)).toMatchObject({ read: true });
});

test('a message sent during an outage appears on reconnecting', async ({ page }) => {
  const account = await openMessages(page, [{ body: 'Gate is open' }]);
  await setOffline(page, true);
  await restartApp(page);
  await openTab(page, 'Replies');
  await expect(getVisibleText(page, 'Gate is open')).toBeVisible();

  await addMessage(account, 'Gate is shut');
  await setOffline(page, false);

  await expect(getVisibleText(page, 'Gate is shut')).toBeVisible();
});

test('scrolling loads the messages beyond the first page', async ({ page }) => {
  const messageFields = Array.from({ length: 55 }, (_, index) => ({
    body: `Message ${index + 1}`,
    received_at: Date.now() - index * 60_000,
  }));
  await openMessages(page, messageFields);
  await getVisibleText(page, 'Message 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getVisibleText(page, 'Message 55')).toBeVisible({ timeout: 500 });
  }).toPass();
});
