import { expect, test } from '@playwright/test';
import { buildCustomer, buildProfile, buildVisit } from '../../dev/data/builders';
import { findDocuments } from '../../dev/server/emulatorAdmin';
import { getButton, getVisibleText, openTab, signInToScenario, waitUntilSynced } from './support';

function setPhoneDate(page, date) {
  return page.clock.setSystemTime(new Date(`${date}T12:00`));
}

/** Signs in on Monday 11 January 2027. */
async function signInWithVisits(page, visitFields) {
  const customer = buildCustomer();
  const visits = visitFields.map(fields => buildVisit({ customer_id: customer.id, ...fields }));
  await setPhoneDate(page, '2027-01-11');
  return signInToScenario(page, { profile: buildProfile(), customers: [customer], visits });
}

test('each day’s count and value in Calendar match that day’s Today', async ({ page }) => {
  await signInWithVisits(page, [
    { date: '2027-01-11', price_pence: 1800, status: 'done' },
    { date: '2027-01-11', price_pence: 1250 },
    { date: '2027-01-13', price_pence: 2000, status: 'skipped' },
    { date: '2027-01-13', price_pence: 1400 },
    { date: '2027-01-13', price_pence: 9900, status: 'moved', moved_to: '2027-01-17' },
    { date: '2027-01-17', price_pence: 1600 },
    { date: '2027-01-17', price_pence: 2200 },
    { date: '2027-01-17', price_pence: 9900 },
  ]);
  const expectedDays = [
    { date: '2027-01-11', weekday: 'Monday', count: 2, value: '£30.50' },
    { date: '2027-01-13', weekday: 'Wednesday', count: 2, value: '£34' },
    { date: '2027-01-17', weekday: 'Sunday', count: 3, value: '£137' },
  ];

  await openTab(page, 'Calendar');
  for (const { weekday, count, value } of expectedDays) {
    const column = page.getByRole('radio', { name: weekday });
    await expect(column.getByText(String(count), { exact: true })).toBeVisible();
    await expect(column.getByText(value, { exact: true })).toBeVisible();
  }

  for (const { date, count, value } of expectedDays) {
    await setPhoneDate(page, date);
    await page.reload();
    await expect(getVisibleText(page, new RegExp(`^${count} stops( · 1 moved)?$`))).toBeVisible();
    await expect(getVisibleText(page, value)).toBeVisible();
  }
});

test('a swipe to the left shows the next week', async ({ page }) => {
  await signInWithVisits(page, []);
  await openTab(page, 'Calendar');
  const { x, y } = await page.getByRole('radio', { name: 'Saturday' }).boundingBox();

  await page.mouse.move(x + 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 40, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: 'Monday 18 January' })).toBeChecked();
});

test('moving a future day keeps its order on the server', async ({ page }) => {
  const profile = await signInWithVisits(page, [
    { date: '2027-01-13', seq: 1, price_pence: 1800 },
    { date: '2027-01-13', seq: 2, price_pence: 1400 },
  ]);
  await openTab(page, 'Calendar');

  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await getButton(page, 'Move all 2 stops').click();
  await getButton(page, 'Move 2 stops to Thursday').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  // A restart ends the undo window.
  await page.reload();
  await waitUntilSynced(page);

  const copies = await findDocuments('visits', { owner_id: profile.id, date: '2027-01-14' });
  copies.sort((first, second) => first.seq - second.seq);
  expect(copies.map(visit => visit.price_pence)).toEqual([1800, 1400]);
});
