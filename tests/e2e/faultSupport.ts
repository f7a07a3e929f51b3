import { test as baseTest, expect, type Page } from '@playwright/test';
import { LOOPBACK_HOST, PORTS } from '../../dev/config';
import { EMULATOR_NAMES, EmulatorProxy } from '../../dev/server/EmulatorProxy';

/** Sends the page's Firebase traffic through a proxy, and lets a test move the page's clock. */
export const test = baseTest.extend<{ network: EmulatorProxy }>({
  network: [
    async ({ page }, runTest) => {
      const network = await EmulatorProxy.startProxy();
      for (const name of EMULATOR_NAMES) {
        await page.route(`http://${LOOPBACK_HOST}:${PORTS[name]}/**`, route => {
          const url = new URL(route.request().url());
          url.port = String(network.ports[name]);
          return route.continue({ url: url.href });
        });
      }
      await page.clock.install();
      await runTest(network);
      await network.close();
    },
    { auto: true },
  ],
});

/** The cache is saved shortly after it is shown. */
export async function waitUntilStored(page: Page, texts: string[]) {
  await expect(async () => {
    const storedText = JSON.stringify(await page.context().storageState({ indexedDB: true }));
    expect(texts.filter(text => !storedText.includes(text))).toEqual([]);
  }).toPass();
}

/** react-native-web derives AppState from the document's visibility. */
export async function setAppState(page: Page, appState: 'active' | 'background') {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

/** The browser's network keeps working. */
export async function makeNetInfoReportOffline(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    navigator.connection.dispatchEvent(new Event('change'));
  });
}
