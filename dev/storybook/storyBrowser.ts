import { chromium, type Browser, type Page } from '@playwright/test';
import express from 'express';
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { getChromiumLaunchOptions } from '../chromium';
import { LOOPBACK_HOST } from '../config';

const BUILD_DIRECTORY = 'build/storybook';

/** Covers a sheet's opening animation and the decoding of images. */
const SETTLE_DELAY_MS = 700;

export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
}

export const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

export interface StoryBrowser {
  storyIds: string[];
  openDevice(device: Device): Promise<Page>;
  close(): Promise<void>;
}

async function openDevice(
  browser: Browser,
  baseURL: string,
  { viewport, insets, colorScheme }: Device,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL,
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  const page = await context.newPage();
  // A weekday morning, so that pictures do not depend on when they are taken.
  await page.clock.setSystemTime(new Date('2027-01-12T09:41:00Z'));
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

export async function showStory(page: Page, storyId: string): Promise<void> {
  await page.goto(`/iframe.html?id=${storyId}&viewMode=story`);
  await page.getByTestId('story').waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Builds Storybook, serves it on a free loopback port and launches Chromium. */
export async function startStoryBrowser(): Promise<StoryBrowser> {
  execSync(
    `storybook build --config-dir dev/storybook --output-dir ${BUILD_DIRECTORY} --test --quiet --loglevel error`,
    { stdio: 'inherit' },
  );
  const server = express().use(express.static(BUILD_DIRECTORY)).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const baseURL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch(getChromiumLaunchOptions());

  return {
    storyIds: Object.keys(
      JSON.parse(readFileSync(`${BUILD_DIRECTORY}/index.json`, 'utf8')).entries,
    ),
    openDevice: device => openDevice(browser, baseURL, device),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
