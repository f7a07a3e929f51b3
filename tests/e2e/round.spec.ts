import { expect, test } from '@playwright/test';
import { buildDayScenario } from '../../dev/data/dayScenario';
import { findDocuments } from '../../dev/server/emulatorAdmin';
import { GUARD_DURATION_MS } from '../../src/components/ui/useTapGuard';
import { addCalendarDays, getToday } from '../../src/domain/dates';
import { UNDO_WINDOW_MS } from '../../src/sync/timing';
import {
  getButton,
  getVisibleText,
  getVisitRows,
  restartApp,
  setOffline,
  signInToScenario,
  waitUntilSynced,
} from './support';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Waits for the card of visit `visitNumber`, then clicks each button, skipping its tap guard. */
async function clickVisitButtons(page, visitNumber, ...buttonNames) {
  await expect(getHeading(page, `${visitNumber} Mill Lane`)).toBeVisible();
  for (const name of buttonNames) {
    await getButton(page, name).waitFor();
    await page.clock.fastForward(GUARD_DURATION_MS);
    await getButton(page, name).click();
  }
}

/** What Firestore holds for each of the scenario's customers, in their order. */
async function readCustomerRecords(profile, scenario) {
  const [customers, visits, payments] = await Promise.all(
    ['customers', 'visits', 'payments'].map(collection =>
      findDocuments(collection, { org_id: profile.org_id }),
    ),
  );
  return scenario.customers.map(({ id }) => ({
    balancePence: customers.find(customer => customer.id === id).balance_pence,
    visits: visits
      .filter(visit => visit.customer_id === id)
      .map(visit => `${visit.date} ${visit.status} ${visit.price_pence}`)
      .sort(),
    payments: payments
      .filter(payment => payment.customer_id === id)
      .map(payment => `${payment.method} ${payment.amount_pence}`),
  }));
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => page.clock.install());

test('signing in with a round account opens Today with that day’s visits', async ({ page }) => {
  const tomorrow = addCalendarDays(getToday(), 1);

  await signInToScenario(page, buildDayScenario([{ seq: 2 }, { seq: 1 }, { date: tomorrow }]));

  await expect(getVisibleText(page, 'Roundhay · 2 stops')).toBeVisible();
  await expect(getVisitRows(page)).toHaveText([/2 Mill Lane/, /1 Mill Lane/]);
});

test('two done and one skipped of five shows those counts and visit 4', async ({ page }) => {
  await signInToScenario(page, buildDayScenario(5));

  await getButton(page, 'Start day').click();
  await clickVisitButtons(page, 1, 'Done');
  await clickVisitButtons(page, 2, 'Done');
  await clickVisitButtons(page, 3, 'Skip', 'Gate locked');

  await expect(getVisibleText(page, '2 done · 1 skipped')).toBeVisible();
  await expect(getButton(page, 'Stop 4 of 5')).toBeVisible();
  await expect(getHeading(page, '4 Mill Lane')).toBeVisible();
});

test('Move remaining puts the visits on tomorrow in order and shows them as moved', async ({
  page,
}) => {
  const tomorrow = addCalendarDays(getToday(), 1);
  const scenario = buildDayScenario([{ status: 'done' }, {}, {}, { date: tomorrow }]);
  const profile = await signInToScenario(page, scenario);

  await getButton(page, 'Move remaining').click();
  await page.getByRole('radio', { name: /^Tomorrow/ }).click();
  await getButton(page, 'Move 2 stops to tomorrow').click();

  await expect(getVisitRows(page)).toHaveText([/Paid/, /Moved to/, /Moved to/]);
  await page.clock.fastForward(UNDO_WINDOW_MS);
  await waitUntilSynced(page);
  const visits = await findDocuments('visits', { org_id: profile.org_id, date: tomorrow });
  const customerNames = visits
    .sort((first, second) => first.seq - second.seq)
    .map(visit => scenario.customers.find(({ id }) => id === visit.customer_id).name);
  expect(customerNames).toEqual(['Customer 4', 'Customer 2', 'Customer 3']);
});

test('a round worked to its summary leaves the right balances', async ({ page }) => {
  const today = getToday();
  const scenario = buildDayScenario([{ customer: { balance_pence: 1800 } }, {}, {}]);
  const profile = await signInToScenario(page, scenario);

  await getButton(page, 'Start day').click();
  await clickVisitButtons(page, 1, 'Done + £20 cash');
  await clickVisitButtons(page, 2, 'Change price, £20');
  await page.getByRole('textbox', { name: 'Price today' }).fill('8');
  await getButton(page, 'Use this price').click();
  await getButton(page, 'Done').click();
  await clickVisitButtons(page, 3, 'Skip', 'Dog out');

  await expect(getHeading(page, 'That’s the round done')).toBeVisible();
  await expect(page.getByLabel('£20 collected')).toBeVisible();
  await expect(page.getByLabel('£8 owed from today')).toBeVisible();
  await page.clock.fastForward(UNDO_WINDOW_MS);
  await waitUntilSynced(page);
  expect(await readCustomerRecords(profile, scenario)).toEqual([
    { balancePence: 1800, visits: [`${today} done 2000`], payments: ['cash 2000'] },
    { balancePence: 800, visits: [`${today} done 800`], payments: [] },
    { balancePence: 0, visits: [`${today} skipped 2000`], payments: [] },
  ]);
});

test('a 35-visit day worked offline across a restart reaches Firestore exactly', async ({
  page,
}) => {
  test.slow();
  const today = getToday();
  const tomorrow = addCalendarDays(today, 1);
  // Every customer starts with a balance of 500, and the five steps repeat seven times.
  const stepCycle = [
    {
      buttonNames: ['Done + £20 cash'],
      expected: { balancePence: 500, visits: [`${today} done 2000`], payments: ['cash 2000'] },
    },
    {
      buttonNames: ['Done'],
      expected: { balancePence: 2500, visits: [`${today} done 2000`], payments: [] },
    },
    {
      buttonNames: ['Skip', 'Gate locked'],
      expected: { balancePence: 500, visits: [`${today} skipped 2000`], payments: [] },
    },
    {
      buttonNames: ['Take payment', 'Record £25 cash'],
      expected: { balancePence: 0, visits: [`${today} done 2000`], payments: ['cash 2500'] },
    },
    {
      buttonNames: ['Move', 'Move 1 stop to tomorrow'],
      expected: {
        balancePence: 500,
        visits: [`${today} moved 2000`, `${tomorrow} scheduled 2000`],
        payments: [],
      },
    },
  ];
  const steps = Array(7).fill(stepCycle).flat();
  const scenario = buildDayScenario(steps.map(() => ({ customer: { balance_pence: 500 } })));
  const profile = await signInToScenario(page, scenario);

  await setOffline(page, true);
  await getButton(page, 'Start day').click();
  for (const [index, { buttonNames }] of steps.entries()) {
    if (index === 17) {
      await expect(getButton(page, 'Stop 18 of 35')).toBeVisible();
      await restartApp(page);
      await getButton(page, 'Continue day').click();
    }
    await clickVisitButtons(page, index + 1, ...buttonNames);
  }
  await expect(getHeading(page, 'That’s the round done')).toBeVisible();
  await expect(getButton(page, 'Offline · 49 to send')).toBeVisible();
  await setOffline(page, false);
  await expect(getButton(page, 'Up to date')).toBeVisible({ timeout: 90_000 });

  await expect(page.getByLabel('£315 collected')).toBeVisible();
  await expect(page.getByLabel('£140 owed from today')).toBeVisible();
  expect(await readCustomerRecords(profile, scenario)).toEqual(steps.map(step => step.expected));
});
