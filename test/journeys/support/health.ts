import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { fillField, getButton, saveSheet } from './actions';

export async function addMeasurement(page: Page, fields: Record<string, string>) {
  await getButton(page, 'Add measurement').click();
  for (const [label, value] of Object.entries(fields)) await fillField(page, label, value);
  await saveSheet(page);
}

/** A point is a circle, or a square if it is outside its range. */
export function getChartPoints(page: Page, shape: 'circle' | 'rect' = 'circle') {
  return page.getByTestId('chart-line').locator(shape);
}

export async function listPointCenters(page: Page, expectedCount: number) {
  await expect(getChartPoints(page)).toHaveCount(expectedCount);
  return getChartPoints(page).evaluateAll((points) =>
    points
      .map((point) => point.getBoundingClientRect())
      .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 })),
  );
}

/** Shares the card in view and returns the downloaded image. */
export async function exportCard(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share image').click(),
  ]);
  return sharp(await download.path());
}

/** Creates the vet report and returns the frame that was printed. */
export async function printReport(page: Page, fields: Record<string, string> = {}) {
  await getButton(page, /^Vet report/).click();
  for (const [label, value] of Object.entries(fields)) await fillField(page, label, value);
  await saveSheet(page, 'Create PDF');
  return page.frameLocator('#print-frame');
}
