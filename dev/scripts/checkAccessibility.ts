import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { parseArgs } from 'node:util';
import { SIZES } from '../../src/theme/metrics';
import { REGULAR_PHONE, showStory, startStoryBrowser } from '../storybook/storyBrowser';

// Usage: npm run check:accessibility -- [--stories REGEX]

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These concern the web page and its keyboard, neither of which exists on a phone.
    .disableRules([
      'document-title',
      'html-has-lang',
      'scrollable-region-focusable',
      'aria-hidden-focus',
    ])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node =>
        `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
}

function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .flatMap(control => {
          const { width, height } = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          return Math.round(Math.min(width, height)) < minimumSize
            ? [`touch-target: "${name}" is ${Math.round(width)} × ${Math.round(height)}`]
            : [];
        }),
    SIZES.touchTarget,
  );
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { stories: { type: 'string', default: '' } } });
  const storyBrowser = await startStoryBrowser();
  const storyIds = storyBrowser.storyIds.filter(id => id.match(values.stories));
  const problems: string[] = [];

  async function checkStories(colorScheme: 'light' | 'dark'): Promise<void> {
    const page = await storyBrowser.openDevice({ ...REGULAR_PHONE, colorScheme });
    for (const storyId of storyIds) {
      await showStory(page, storyId);
      const findings = [...(await findAxeViolations(page)), ...(await findSmallTouchTargets(page))];
      problems.push(...findings.map(finding => `${storyId} (${colorScheme}) ${finding}`));
    }
  }

  try {
    await Promise.all([checkStories('light'), checkStories('dark')]);
  } finally {
    await storyBrowser.close();
  }
  problems.forEach(problem => console.error(problem));
  console.log(`${storyIds.length} stories checked in both themes: ${problems.length} problems`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

main();
