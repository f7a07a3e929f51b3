import type { Page } from '@playwright/test';
import { parseArgs } from 'node:util';
import {
  REGULAR_PHONE,
  showStory,
  SMALL_PHONE,
  startStoryBrowser,
  type Device,
} from '../storybook/storyBrowser';

// Usage: npm run screenshots -- [--stories REGEX] [--variants REGEX]

const OUTPUT_DIRECTORY = 'screenshots';

const VARIANTS: Record<string, Device & { hasLargeText?: boolean }> = {
  light: { ...REGULAR_PHONE, colorScheme: 'light' },
  dark: { ...REGULAR_PHONE, colorScheme: 'dark' },
  'small-light': { ...SMALL_PHONE, colorScheme: 'light' },
  'small-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  'large-text': { ...REGULAR_PHONE, colorScheme: 'light', hasLargeText: true },
};

/**
 * Approximates a phone's 200% text setting, which the browser lacks. It applies the theme's limit
 * for headlines and leaves the tab bar and decorative text alone, but sees no other limit.
 */
async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')].filter(
      element => !element.closest('[role="tab"], [aria-hidden="true"]'),
    );
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = parseFloat(fontSize) >= 24 ? 1.4 : 2;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    }
  });
  await page.waitForTimeout(500);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      stories: { type: 'string', default: '' },
      variants: { type: 'string', default: '' },
    },
  });
  const storyBrowser = await startStoryBrowser();
  const storyIds = storyBrowser.storyIds.filter(id => id.match(values.stories));
  const variants = Object.entries(VARIANTS).filter(([name]) => name.match(values.variants));

  try {
    await Promise.all(
      variants.map(async ([name, variant]) => {
        const page = await storyBrowser.openDevice(variant);
        page.on('pageerror', error => console.error(`${page.url()}: ${error.message}`));
        for (const storyId of storyIds) {
          await showStory(page, storyId);
          if (variant.hasLargeText) {
            await enlargeText(page);
          }
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${storyId}.png` });
        }
      }),
    );
  } finally {
    await storyBrowser.close();
  }
  console.log(`Wrote ${storyIds.length * variants.length} screenshots to ${OUTPUT_DIRECTORY}/`);
}

main();
