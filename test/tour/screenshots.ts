import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'screenshots');
const MAX_FULL_HEIGHT = 2272;
const SHEET_HEIGHT_FRACTION = 0.92;
/** Charts and lists measure themselves, then render again. */
const LAYOUT_DELAY_MS = 250;

export const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];

export async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Heightens the viewport by the hidden content of the topmost screen or sheet, up to `MAX_FULL_HEIGHT`. */
export async function expandViewport(page: Page) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize();
  const fullHeight = height + Math.ceil(hiddenHeight / SHEET_HEIGHT_FRACTION);
  await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_FULL_HEIGHT) });
}
