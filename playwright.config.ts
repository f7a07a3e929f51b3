import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';
import { LOOPBACK_HOST, PORTS } from './dev/config';

const previewPort = Number(process.env.E2E_PREVIEW_PORT ?? 4173);
const viteConfig = '--config dev/preview/vite.config.mts';

// The tests use the real clock, in a zone where it is about noon so that none crosses midnight.
// Workers load this file again, and inherit the zone that the main process chose.
const hoursAfterNoon = new Date().getUTCHours() - 12;
process.env.E2E_TIME_ZONE ??= `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
process.env.TZ = process.env.E2E_TIME_ZONE;

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Under load the Firestore emulator sometimes fails a write while a listener is being cancelled.
  retries: 1,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${previewPort}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    // A page that restartApp serves needs this to reach the emulators on loopback.
    permissions: ['local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: `vite build ${viteConfig} && vite preview ${viteConfig} --host ${LOOPBACK_HOST} --port ${previewPort}`,
      port: previewPort,
      timeout: 300_000,
    },
    {
      command: 'tsx dev/scripts/startVendorServer.ts',
      port: PORTS.vendorServer,
      reuseExistingServer: true,
    },
  ],
});
