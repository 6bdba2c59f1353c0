import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

import { TEXT_STYLES } from '@/theme/textStyles';

import { setStandInState } from './standIns';

const FONT_SCALE = 1.5;
/** The largest font size or line height in the app, in CSS pixels. */
const MAX_TEXT_SIZE = 80;
const INPUT_FONT_SIZE = TEXT_STYLES.body.fontSize * FONT_SCALE;
const POLL_INTERVAL_MS = 50;

interface ReactFiber {
  type: { displayName?: string } | null;
  memoizedProps: TextProps;
  return: ReactFiber | null;
}

/** Multiplies each inline font size and line height by the element's `--font-scale`. */
function buildScalingCss(): string {
  const sizes = Array.from({ length: MAX_TEXT_SIZE }, (_, index) => `${index + 1}px`);
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    sizes.map(
      (size) =>
        `[style*="${property}: ${size}"] { ${property}: calc(${size} * var(--font-scale, 1)) !important }`,
    ),
  );
  return [...rules, `input, textarea { font-size: ${INPUT_FONT_SIZE}px !important }`].join('\n');
}

/**
 * Runs in the page, and returns the interval's id. react-native-web drops the font scaling props of
 * `Text`, so they are read from each element's React fiber.
 */
function startTextScaling(options: { fontScale: number; intervalMs: number }): number {
  function getTextProps(element: HTMLElement): TextProps {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber: ReactFiber | null = fiberEntry?.[1];
    while (fiber && fiber.type?.displayName !== 'Text') fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  function scaleElement(element: HTMLElement): void {
    const { allowFontScaling, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
    const maxScale = allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity);
    let scale = Math.min(options.fontScale, maxScale);
    do {
      element.style.setProperty('--font-scale', String(scale));
      scale -= 0.1;
    } while (adjustsFontSizeToFit && element.scrollWidth > element.clientWidth && scale > 0.5);
  }

  return window.setInterval(
    () => document.querySelectorAll<HTMLElement>('[dir="auto"]').forEach(scaleElement),
    options.intervalMs,
  );
}

/**
 * Simulates the system's 150% text size, which layouts receive from the next resize on. Resolves to
 * the function that ends the simulation.
 */
export async function enableLargeText(page: Page): Promise<() => Promise<void>> {
  const styleTag = await page.addStyleTag({ content: buildScalingCss() });
  const intervalId = await page.evaluate(startTextScaling, {
    fontScale: FONT_SCALE,
    intervalMs: POLL_INTERVAL_MS,
  });
  await setStandInState(page, { fontScale: FONT_SCALE });
  return async () => {
    await page.evaluate((id) => window.clearInterval(id), intervalId);
    await styleTag.evaluate((element: Element) => element.remove());
    await setStandInState(page, { fontScale: 1 });
  };
}
