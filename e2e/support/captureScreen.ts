import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';

import { enableLargeText } from './largeText';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_VIEWPORT = { width: 375, height: 812 };
const MAX_PAGE_HEIGHT = 4000;
const MAX_RESIZE_COUNT = 2;
/** Covers a search's debounce and the database reads of a screen that has just opened. */
const LOAD_IDLE_MS = 400;
const LAYOUT_IDLE_MS = 60;
/** A spinner or progress bar changes the document for as long as it shows. */
const IDLE_TIMEOUT_MS = 3000;
/** A first set earns a badge, whose notice covers content for a few seconds. */
const HIDE_CELEBRATION_CSS = '[data-testid="badge-celebration"] { opacity: 0; }';

/** Resolves once the document has not changed for `idleMs`. */
function waitForIdleDocument(page: Page, idleMs: number): Promise<void> {
  return page.evaluate(
    async ({ idleMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let previousHtml;
      while (previousHtml !== document.body.innerHTML && performance.now() < deadline) {
        previousHtml = document.body.innerHTML;
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve, idleMs));
      }
    },
    { idleMs, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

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
async function growViewportToContent(page: Page, viewport: ViewportSize): Promise<void> {
  let { height } = viewport;
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount += 1) {
    const overflow = await measureScrollOverflow(page);
    if (overflow === 0) return;
    height = Math.min(height + overflow, MAX_PAGE_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await waitForIdleDocument(page, LAYOUT_IDLE_MS);
  }
}

/**
 * Writes the current state to screenshots/<name>-<width>-<variant>.png: light and dark at both
 * widths, and light with large text. `fullPage` makes the viewport as tall as the scrolling content.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { fullPage = false } = {},
): Promise<void> {
  async function captureVariant(viewport: ViewportSize, variantName: string): Promise<void> {
    if (page.viewportSize()?.width !== viewport.width) await page.setViewportSize(viewport);
    await waitForIdleDocument(page, LAYOUT_IDLE_MS);
    if (fullPage) await growViewportToContent(page, page.viewportSize() ?? viewport);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${viewport.width}-${variantName}.png`),
      animations: 'disabled',
      style: HIDE_CELEBRATION_CSS,
    });
  }

  await waitForIdleDocument(page, LOAD_IDLE_MS);
  // The scheme and the width never change together: the app can miss a scheme during a resize.
  await captureVariant(DEFAULT_VIEWPORT, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureVariant(DEFAULT_VIEWPORT, 'dark');
  await captureVariant(SMALL_VIEWPORT, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await captureVariant(SMALL_VIEWPORT, 'light');

  const disableLargeText = await enableLargeText(page);
  await captureVariant(LARGE_TEXT_VIEWPORT, 'large');
  await disableLargeText();
  await page.setViewportSize(DEFAULT_VIEWPORT);
}
