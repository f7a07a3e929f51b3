import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';
import { LOOPBACK_HOST, PORTS } from './dev/config';

const previewPort = Number(process.env.E2E_PREVIEW_PORT ?? 4173);
const viteConfig = '--config dev/preview/vite.config.mts';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${previewPort}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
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
