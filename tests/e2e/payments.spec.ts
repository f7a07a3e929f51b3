import { expect, test, type Page } from '@playwright/test';
import { buildCharge, buildChargedCustomer } from '../../dev/data/balanceBuilders';
import { buildProfile, buildVisit } from '../../dev/data/builders';
import { findDocuments, readDocument } from '../../dev/server/emulatorAdmin';
import { UNDO_WINDOW_MS } from '../../src/sync/timing';
import {
  getButton,
  getVisibleText,
  openTab,
  restartApp,
  setOffline,
  signInToScenario,
} from './support';

/** Signs in with one done, unpaid visit, and opens its customer from the Owed list. */
async function openPaymentHistory(page: Page, pricePence: number) {
  const visit = buildVisit({ price_pence: pricePence, status: 'done', done_at: Date.now() });
  const customer = buildChargedCustomer([buildCharge(pricePence, 0, visit.id)], {
    name: 'Sofia Rossi',
  });
  await signInToScenario(page, {
    profile: buildProfile(),
    customers: [customer],
    visits: [{ ...visit, customer_id: customer.id }],
  });
  await openTab(page, 'Owed');
  await getButton(page, /^Sofia Rossi/).click();
  return customer.id;
}

async function openTakePayment(page: Page, pricePence: number) {
  const customerId = await openPaymentHistory(page, pricePence);
  await getButton(page, 'Take payment').click();
  return customerId;
}

async function startCardCharge(page: Page) {
  await page.getByRole('radio', { name: 'Card' }).click();
  await getButton(page, 'Charge £20 to card').click();
  await expect(getButton(page, 'Approve')).toBeVisible();
}

function findPayments(customerId: string) {
  return findDocuments('payments', { customer_id: customerId });
}

async function readBalancePence(customerId: string) {
  return (await readDocument(`customers/${customerId}`))?.balance_pence;
}

test('a £20 cash payment for a done £20 visit removes the customer from the Owed list', async ({
  page,
}) => {
  await page.clock.install();
  const customerId = await openTakePayment(page, 2000);

  await getButton(page, 'Record £20 cash').click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'Everyone’s paid up.')).toBeVisible();
  await page.clock.fastForward(UNDO_WINDOW_MS);
  await expect.poll(() => readBalancePence(customerId)).toBe(0);
  expect(await findPayments(customerId)).toMatchObject([{ amount_pence: 2000, method: 'cash' }]);
});

test('a payment of £20 against a balance of £15 is rejected with "More than owed"', async ({
  page,
}) => {
  const customerId = await openTakePayment(page, 1500);

  await page.getByRole('textbox', { name: 'Amount' }).fill('20');
  await getButton(page, 'Record £20 cash').click();

  await expect(page.getByRole('alert')).toHaveText('More than owed');
  await expect(getVisibleText(page, 'No payments yet')).toBeVisible();
  expect(await readBalancePence(customerId)).toBe(1500);
});

test('Card is disabled offline, with the reason', async ({ page }) => {
  await openPaymentHistory(page, 2000);
  await setOffline(page, true);

  await getButton(page, 'Take payment').click();

  await expect(page.getByRole('radio', { name: 'Card' })).toBeDisabled();
  await expect(getVisibleText(page, 'Card needs signal; record cash or transfer.')).toBeVisible();
});

test('an approved card is recorded with its reference', async ({ page }) => {
  const customerId = await openTakePayment(page, 2000);

  await startCardCharge(page);
  await getButton(page, 'Approve').click();

  await expect.poll(() => readBalancePence(customerId)).toBe(0);
  expect(await findPayments(customerId)).toMatchObject([
    { amount_pence: 2000, method: 'card', provider_ref: expect.stringMatching(/^CARD-/) },
  ]);
});

test('a declined card shows the error and records nothing', async ({ page }) => {
  const customerId = await openTakePayment(page, 2000);

  await startCardCharge(page);
  await getButton(page, 'Decline').click();

  await expect(page.getByRole('alert')).toContainText('Card declined');
  await expect(getVisibleText(page, 'No payments yet')).toBeVisible();
  expect(await findPayments(customerId)).toEqual([]);
});

test('a card charge interrupted by a restart can be checked and recorded', async ({ page }) => {
  const customerId = await openTakePayment(page, 2000);
  await startCardCharge(page);

  await restartApp(page);
  await openTab(page, 'Owed');
  await getButton(page, /^Check the £20 card payment/).click();
  await getButton(page, 'Yes, record £20').click();

  await expect.poll(() => readBalancePence(customerId)).toBe(0);
});
