import type { Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** The last viewport and the last colour scheme are the defaults, so a capture restores them. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_PAGE_HEIGHT = 4000;
const MAX_RESIZE_COUNT = 2;
/** Covers the layout passes and JavaScript animations, which have no completion event. */
const RENDER_DELAY_MS = 400;
/** A first set earns a badge, whose notice covers the header for a few seconds. */
const HIDE_CELEBRATION_CSS = '[data-testid="badge-celebration"] { opacity: 0; }';

/** The largest height that a visible scroll view hides, in CSS pixels. */
function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Repeats, because a virtualised list only estimates the height of the rows that it hides. */
async function growViewportToContent(page: Page, width: number, minHeight: number): Promise<void> {
  let height = minHeight;
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount += 1) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    const overflow = await measureScrollOverflow(page);
    if (overflow === 0) return;
    height = Math.min(height + overflow, MAX_PAGE_HEIGHT);
    await page.setViewportSize({ width, height });
  }
}

/**
 * Writes the current state to screenshots/<name>-<width>-<scheme>.png, for both widths and colour
 * schemes. `fullPage` makes the viewport as tall as the scrolling content.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { fullPage = false } = {},
): Promise<void> {
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    if (fullPage) await growViewportToContent(page, width, height);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}-${width}-${colorScheme}.png`),
        animations: 'disabled',
        style: HIDE_CELEBRATION_CSS,
      });
    }
  }
}
