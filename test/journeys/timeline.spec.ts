import type { Page } from '@playwright/test';
import { buildRecordWrite } from '../support/writes';
import { fillField, getButton, saveSheet, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';

const RECORD_COUNT = 30;
const LONG_TEXT = 'with a note that is long enough to wrap over three lines of its card in the timeline';

/** Records numbered from 1, the newest, a minute apart on `date`. */
function buildRecordWrites(petId: string, date: string, getText: (number: number) => string) {
  return Array.from({ length: RECORD_COUNT }, (_, index) =>
    buildRecordWrite(petId, { at: `${date}T12:${59 - index}:00.000Z`, text: getText(index + 1) }),
  );
}

function getEntry(page: Page, text: string) {
  return page.getByTestId('timeline-entry').filter({ hasText: text });
}

/** Types `query`, and returns the lowest edge of the entries in the next frame. */
function searchAndReadBottomEdge(page: Page, query: string) {
  return page.getByLabel('Search records').evaluate(async (input, text) => {
    input.focus();
    document.execCommand('insertText', false, text);
    await new Promise(requestAnimationFrame);
    const entries = [...document.querySelectorAll('[data-testid="timeline-entry"]')];
    return Math.max(...entries.map((entry) => entry.getBoundingClientRect().bottom));
  }, query);
}

async function scrollToEntry(page: Page, text: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(getEntry(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ account }) => {
  const pet = await account.createPet();
  await account.pushWrites([
    ...buildRecordWrites(pet.id, '2026-06-02', (number) => `Walk ${number}, ${LONG_TEXT}`),
    ...buildRecordWrites(pet.id, '2026-06-01', (number) => `Nap ${number}.`),
  ]);
});

test('short results replace tall rows without a gap in their first frame', async ({ account, openApp }) => {
  const page = await openApp(account, 'records');
  await expect(getEntry(page, 'Walk 5,')).toBeVisible();
  await page.clock.install();
  // After a blank search has settled, the list expects the next rows to be as tall as these.
  await page.getByLabel('Search records').fill(' ');
  await page.clock.runFor(1000);
  const { y: tabBarTop } = await page.getByRole('tablist').boundingBox();

  expect(await searchAndReadBottomEdge(page, 'nap')).toBeGreaterThan(tabBarTop - 5);
});

test('search results scroll to the last match', async ({ account, openApp }) => {
  const page = await openApp(account, 'records');
  await expect(getEntry(page, 'Walk 1,')).toBeVisible();

  await page.getByLabel('Search records').fill('nap');
  await scrollToEntry(page, 'Nap 30.');

  await expect(getEntry(page, 'Walk')).toHaveCount(0);
});

test('saving a record keeps the scroll position', async ({ account, openApp }) => {
  const page = await openApp(account, 'records');
  await scrollToEntry(page, 'Walk 20,');

  await getButton(page, 'Add record').press('Enter');
  await fillField(page, 'Notes', 'Ate well');
  await saveSheet(page);
  await waitUntilSynced(page);

  await expect(getEntry(page, 'Walk 19,')).toBeInViewport();
});
