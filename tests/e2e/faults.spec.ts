import { expect } from '@playwright/test';
import { buildProfile } from '../../dev/data/builders';
import { buildDayScenario } from '../../dev/data/dayScenario';
import { buildSingleJobScenario } from '../../dev/harness/jobFixtures';
import {
  adminAuth,
  findDocuments,
  readDocument,
  seedIsolatedScenario,
  updateDocument,
} from '../../dev/server/emulatorAdmin';
import { getToday } from '../../src/domain/dates';
import { buildBaseQueries } from '../../src/domain/queries';
import { REQUEST_TIMEOUT_MS, UNDO_WINDOW_MS } from '../../src/sync/timing';
import { makeNetInfoReportOffline, setAppState, test, waitUntilStored } from './faultSupport';
import {
  getButton,
  getVisibleText,
  getVisitRows,
  openTab,
  signInToScenario,
  submitCredentials,
  waitUntilSynced,
} from './support';

/** Shorter than the request timeout and than the SDK's backoff, so neither can explain a pass. */
const PROMPTLY = { timeout: 10_000 };

/** Clicks one of `buttonNames` at each visit in turn, and returns to Today. */
async function workVisits(page, buttonNames) {
  await getButton(page, 'Start day').click();
  for (const [index, name] of buttonNames.entries()) {
    await getButton(page, name).click();
    await expect(page.getByRole('heading', { name: `${index + 2} Mill Lane` })).toBeVisible();
  }
  await getButton(page, 'Close Run mode').click();
}

async function countDoneVisits(profile) {
  return (await findDocuments('visits', { owner_id: profile.id, status: 'done' })).length;
}

test('a job ends completed when two timed-out Accepts land last', async ({ page, network }) => {
  const { scenario, job } = buildSingleJobScenario({ status: 'offered' });
  await signInToScenario(page, scenario);

  network.injectFault('stallRequest', 'documents:commit');
  await getButton(page, 'Accept').click();
  await expect.poll(() => network.countStalledRequests()).toBe(1);
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect.poll(() => network.countStalledRequests()).toBe(2);
  network.clearFault();
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);

  await getButton(page, /Helen Marsh.*Headingley/).click();
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Start')).toBeHidden();
  await getButton(page, 'Complete').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Fitted');
  await getButton(page, 'Submit').click();
  await expect.poll(() => readDocument(`jobs/${job.id}`)).toMatchObject({ status: 'completed' });
  await network.releaseStalledRequests();

  expect(await readDocument(`jobs/${job.id}`)).toMatchObject({
    status: 'completed',
    notes: 'Fitted',
  });
  await waitUntilSynced(page);
});

test('a cold start with packets dropped opens Today and keeps its stops', async ({
  page,
  network,
}) => {
  const profile = await signInToScenario(page, buildDayScenario(3));
  const queryKeys = buildBaseQueries(profile, getToday()).map(query => query.key);
  await waitUntilStored(page, queryKeys);

  network.injectFault('dropRequest');
  await page.reload();
  await expect(getVisitRows(page)).toHaveCount(3, PROMPTLY);

  await page.clock.runFor(70_000);
  await expect(getButton(page, 'Offline')).toBeVisible();
  await expect(getVisitRows(page)).toHaveCount(3);
});

test('returning to the foreground sends although NetInfo says offline', async ({
  page,
  network,
}) => {
  const profile = await signInToScenario(page, buildDayScenario(2));
  await makeNetInfoReportOffline(page);
  network.injectFault('stallRequest', 'applyBalanceMutations');
  await workVisits(page, ['Done']);
  await expect(getButton(page, 'Offline · 1 to send')).toBeVisible();
  await setAppState(page, 'background');
  await expect.poll(() => network.countStalledRequests()).toBe(1);

  network.clearFault();
  await setAppState(page, 'active');

  await expect.poll(() => countDoneVisits(profile), PROMPTLY).toBe(1);
  await expect(getButton(page, /to send/)).toBeHidden();
});

test('after a password change, only the same account sends its pending items', async ({
  page,
  network,
}) => {
  const otherProfile = await seedIsolatedScenario({ profile: buildProfile() });
  const profile = await signInToScenario(page, buildDayScenario(6));
  network.injectFault('reset');
  await workVisits(page, Array(5).fill('Done'));
  await expect(getButton(page, /Sending 5|5 to send/)).toBeVisible();

  await page.goto('about:blank');
  await adminAuth.updateUser(profile.id, { password: 'changed-password' });
  network.clearFault();
  await page.goto('/');
  await expect(getVisibleText(page, 'Please sign in again')).toBeVisible();

  await submitCredentials(page, otherProfile.email);
  await waitUntilSynced(page);
  await expect(getVisitRows(page)).toHaveCount(0);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  expect(await countDoneVisits(profile)).toBe(0);

  await submitCredentials(page, profile.email, 'changed-password');
  await waitUntilSynced(page);
  expect(await countDoneVisits(profile)).toBe(5);
});

test('a rejected payment shows in Settings, and other customers’ items arrive', async ({
  page,
  network,
}) => {
  const scenario = buildDayScenario(4);
  const profile = await signInToScenario(page, scenario);
  network.injectFault('reset');
  await workVisits(page, Array(3).fill('Done + £20 cash'));

  await updateDocument(`visits/${scenario.visits[0].id}`, { price_pence: 1500 });
  network.clearFault();
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await getButton(page, '1 not sent').click();

  await expect(getVisibleText(page, '£20 cash · Customer 1')).toBeVisible();
  await expect(getButton(page, 'Record £15')).toBeVisible();
  await expect.poll(() => findDocuments('payments', { org_id: profile.org_id })).toHaveLength(2);
  expect(await countDoneVisits(profile)).toBe(3);
});

test('malformed visits are reported, and hide no other stop', async ({ page }) => {
  const scenario = buildDayScenario([{}, { customer_id: null }, { price_pence: '20.00' }, {}]);

  await signInToScenario(page, scenario);

  await expect(getVisitRows(page)).toHaveText([/1 Mill Lane/, /4 Mill Lane/]);
  await expect(getVisibleText(page, '2 records couldn’t be read')).toBeVisible();
});

test('a send that succeeds after a long outage brings the listeners back', async ({
  page,
  network,
}) => {
  const scenario = buildDayScenario(2);
  await signInToScenario(page, scenario);
  network.injectFault('reset');
  network.resetConnections();
  // Enough failed attempts for the SDK's backoff to reach its maximum of 30 to 90 s.
  for (let attempt = 0; attempt < 15; attempt += 1) {
    const failure = page.waitForEvent('requestfailed', request => request.url().includes('Listen'));
    await page.clock.fastForward(90_000);
    await failure;
  }
  await updateDocument(`visits/${scenario.visits[1].id}`, { price_pence: 3500 });

  network.clearFault();
  await workVisits(page, ['Done']);
  await page.clock.fastForward(UNDO_WINDOW_MS);

  await expect(getVisitRows(page).last()).toContainText('£35', PROMPTLY);
});
