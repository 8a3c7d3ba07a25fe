import type { Page } from '@playwright/test';
import { buildRecordWrite } from '../support/writes';
import { fillField, getButton, saveSheet, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';

const RECORD_COUNT = 30;
const NOTE_LINE_HEIGHT = 21;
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

/** Types `query`, and returns the text and the edges of each entry in the next frame. */
function searchAndReadFirstFrame(page: Page, query: string) {
  return page.getByLabel('Search records').evaluate(async (input, text) => {
    input.focus();
    document.execCommand('insertText', false, text);
    await new Promise(requestAnimationFrame);
    const entries = [...document.querySelectorAll('[data-testid="timeline-entry"]')];
    return entries.map((entry) => {
      const { top, bottom } = entry.getBoundingClientRect();
      return { text: entry.textContent, top, bottom };
    });
  }, query);
}

/** The numbers of the rendered walks, from top to bottom. */
function readWalkNumbers(page: Page) {
  return getEntry(page, 'Walk').evaluateAll((entries) =>
    entries
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((entry) => Number(/Walk (\d+)/.exec(entry.textContent)[1])),
  );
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
  const { y: tabBarTop } = await page.getByRole('tablist').boundingBox();

  const entries = await searchAndReadFirstFrame(page, 'nap');

  const results = entries.filter(({ text }) => text.includes('Nap'));
  expect(Math.max(...results.map(({ bottom }) => bottom))).toBeGreaterThan(tabBarTop - 5);
});

test('no earlier row is on screen in the first frame of a single result', async ({ account, openApp }) => {
  const page = await openApp(account, 'records');
  await expect(getEntry(page, 'Walk 9,')).toBeAttached();
  const { y: tabBarTop } = await page.getByRole('tablist').boundingBox();

  const entries = await searchAndReadFirstFrame(page, 'nap 30');

  const textsOnScreen = entries.filter(({ top }) => top < tabBarTop).map(({ text }) => text);
  expect(textsOnScreen).toEqual([expect.stringContaining('Nap 30.')]);
});

test('after a save, the rows across the bottom of the screen are listed once each', async ({
  account,
  openApp,
}) => {
  const page = await openApp(account, 'records');

  await getButton(page, 'Add record').press('Enter');
  await fillField(page, 'Notes', 'Walk 0, new');
  await saveSheet(page);

  await expect
    .poll(async () => (await readWalkNumbers(page)).slice(0, 9))
    .toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a search from further down starts at its first result', async ({ account, openApp }) => {
  const page = await openApp(account, 'records');
  await scrollToEntry(page, 'Walk 20,');

  await page.getByLabel('Search records').fill('nap');

  await expect(getEntry(page, 'Nap 1.')).toBeInViewport();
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

test('clearing the filters empties the search field', async ({ account, openApp }) => {
  const page = await openApp(account, 'records');
  await page.getByLabel('Search records').fill('swim');

  await getButton(page, 'Clear filters').click();

  await expect(page.getByLabel('Search records')).toBeEmpty();
  await expect(getEntry(page, 'Walk 1,')).toBeVisible();
});

test('the same search works again after the filters were cleared', async ({ account, openApp }) => {
  const page = await openApp(account, 'records');
  await page.getByLabel('Search records').fill('swim');
  await getButton(page, 'Clear filters').click();
  await expect(getEntry(page, 'Walk 1,')).toBeVisible();

  await page.getByLabel('Search records').fill('swim');

  await expect(getEntry(page, 'Walk')).toHaveCount(0);
});

test('a long note is cut after three lines', async ({ account, openApp }) => {
  const pet = await account.createPet({ name: 'Tofu' });
  await account.pushWrites([buildRecordWrite(pet.id, { text: 'Scratched her ear. '.repeat(30) })]);
  const page = await openApp(account, 'records');

  const { height } = await page.getByText('Scratched her ear.').boundingBox();

  expect(height).toBe(3 * NOTE_LINE_HEIGHT);
});
