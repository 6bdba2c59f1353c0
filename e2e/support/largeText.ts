import type { Page } from '@playwright/test';

import { setStandInState } from './standIns';

const FONT_SCALE = 1.5;
/** `Typography` scales text of this size and above by `TITLE_FONT_SCALE` at most. */
const MIN_TITLE_FONT_SIZE = 19;
const TITLE_FONT_SCALE = 1.3;
const MAX_FONT_SIZE = 60;

function buildScalingRule(fontSize: number): string {
  const scale = fontSize < MIN_TITLE_FONT_SIZE ? FONT_SCALE : TITLE_FONT_SCALE;
  return `[style*="font-size: ${fontSize}px"] {
    font-size: ${fontSize * scale}px !important;
    line-height: 1.35 !important;
  }`;
}

/**
 * Simulates the system's 150% text size, which layouts see from the next resize on. Resolves to the
 * function that ends the simulation.
 */
export async function enableLargeText(page: Page): Promise<() => Promise<void>> {
  const rules = Array.from({ length: MAX_FONT_SIZE }, (_, index) => buildScalingRule(index + 1));
  const styleTag = await page.addStyleTag({ content: rules.join('\n') });
  await setStandInState(page, { fontScale: FONT_SCALE });
  return async () => {
    await styleTag.evaluate((element: Element) => element.remove());
    await setStandInState(page, { fontScale: 1 });
  };
}
