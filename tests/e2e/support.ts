import { expect, type Locator, type Page } from '@playwright/test';
import type { Scenario } from '../../dev/data/scenario';
import { TEST_PASSWORD } from '../../dev/data/testAccounts';
import { seedIsolatedScenario } from '../../dev/server/emulatorAdmin';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the current one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getVisitRows(page: Page) {
  return page.getByRole('button', { name: /^Stop \d+,/ });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Clicks `first`, then the position of `second`, with no time passing in the page. */
export async function doubleTap(first: Locator, second: Locator) {
  const { clock } = first.page();
  await clock.pauseAt(Date.now() + 10_000);
  await first.click();
  await expect(second).toBeVisible();
  await second.click({ force: true });
  await clock.resume();
}

export async function submitCredentials(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function waitUntilSynced(page: Page) {
  await expect(getButton(page, 'Up to date')).toBeVisible();
}

/** Seeds `scenario` under a new account, signs in and waits for the first download. */
export async function signInToScenario(page: Page, scenario: Scenario) {
  const profile = await seedIsolatedScenario(scenario);
  await page.goto('/');
  await submitCredentials(page, profile.email);
  await waitUntilSynced(page);
  return profile;
}

/** Cuts the browser's network, so that the Firebase SDK itself loses its connection. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
}

/** Reloads the page. The app's own files are served even offline, as they are on a phone. */
export async function restartApp(page: Page) {
  const appFiles = `${new URL(page.url()).origin}/**`;
  await page.route(appFiles, async route => route.fulfill({ response: await route.fetch() }));
  await page.reload();
}
