import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../support/server';

export const CAT_PHOTO_PATH = path.join(import.meta.dirname, '../../fixtures/cat.jpg');

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Page | Locator, name: string) {
  return scope.getByRole('heading', { name, exact: true });
}

export function getGroup(scope: Page | Locator, name: string) {
  return scope.getByRole('group', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** The topmost sheet or dialog. */
export function getSheet(page: Page) {
  return page.getByRole('dialog').last();
}

export function fillField(page: Page, label: string, value: string) {
  return getSheet(page).getByLabel(label, { exact: true }).fill(value);
}

export function chooseOption(scope: Page | Locator, name: string) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Taps the sheet's Save button and waits for that sheet to close. */
export async function saveSheet(page: Page, label = 'Save') {
  const button = getButton(getSheet(page), label);
  const element = await button.elementHandle();
  await button.click();
  await element.waitForElementState('hidden');
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(files);
}

/** Reads the sync mark of the selected tab, also while another screen covers it. */
export function waitUntilSynced(page: Page, label = 'All saved') {
  const outsideInactiveTabs = page.locator(':not([style*="content-visibility"] *)');
  return expect(page.getByLabel(label, { exact: true }).and(outsideInactiveTabs).first()).toBeAttached();
}

/** Makes the API unreachable while the app's own files still load. */
export function disconnectApi(server: TestServer) {
  server.setFault(({ path: requestPath }) =>
    /^\/(app|_expo|assets|favicon)/.test(requestPath) ? undefined : { kind: 'fail' },
  );
}

export async function reconnectApi(server: TestServer, page: Page) {
  server.setFault(undefined);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** The texts of `locator` from top to bottom; recycled and sorted lists have another DOM order. */
export function listTextsByPosition(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((element) => element.innerText),
  );
}

export async function listAxeViolations(page: Page) {
  // Legacy mode skips cross-origin frames, of which the app has none, and opens no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
