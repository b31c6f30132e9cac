import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './viewports';

const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, runsAxe: true },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, runsAxe: true },
  { suffix: 'small', colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT, runsAxe: false },
] as const;

/** These concern keyboard focus and HTML structure in a browser, which Android does not have. */
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'document-title',
  'html-has-lang',
  'scrollable-region-focusable',
];

/** Layout reaches React Native for Web through a ResizeObserver, a timer and another render. */
const SETTLE_FRAME_COUNT = 10;

async function waitUntilRendered(page: Page) {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
}

/** Scrolls every vertical scroller to its start or its end. */
async function scrollToEdge(page: Page, edge: 'start' | 'end') {
  await page.evaluate((isEnd) => {
    for (const element of document.querySelectorAll('*')) {
      const isScroller =
        element === document.scrollingElement || getComputedStyle(element).overflowY === 'auto';
      if (isScroller) element.scrollTop = isEnd ? element.scrollHeight : 0;
    }
  }, edge === 'end');
  await waitUntilRendered(page);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page per run to merge the results of frames. There are none.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

interface CaptureOptions {
  /** Captures without waiting for the pending requests. */
  isLoading?: boolean;
  /** Captures the end of a long screen, and leaves it scrolled to its start. */
  scrollsToEnd?: boolean;
}

/**
 * Writes screenshots/<name>-light.png, -dark.png and -small.png of the current screen.
 * A serious accessibility violation fails the scene after all its screenshots are written.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading, scrollsToEnd }: CaptureOptions = {},
) {
  // The server's own web pages have no dev handle.
  if (!isLoading) await page.waitForFunction(() => !globalThis.dozenDev?.hasPendingRequests());

  for (const { suffix, colorScheme, viewport, runsAxe } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilRendered(page);
    if (scrollsToEnd) await scrollToEdge(page, 'end');
    const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}-${suffix}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled' });
    if (runsAxe) expect.soft(await findSeriousViolations(page), `${name}-${suffix}`).toEqual([]);
  }

  await page.setViewportSize(PHONE_VIEWPORT);
  if (scrollsToEnd) await scrollToEdge(page, 'start');
}
