import { fillField, getButton, saveSheet } from '../../journeys/support/actions';
import { expect, openAnotherTab, test } from './fixtures';

let firstTab, secondTab, listServerTexts;

test.beforeEach(async ({ account, openApp }) => {
  await account.createPet();
  firstTab = await openApp(account, 'records', { viewport: { width: 390, height: 1400 } });
  // The pet has arrived, so this tab is the one that syncs.
  await getButton(firstTab, 'Add record').waitFor();
  secondTab = await openAnotherTab(firstTab);
  listServerTexts = async () => (await account.listItems('/records')).map(({ text }) => text).sort();
});

async function addRecords(page, texts: string[]) {
  for (const text of texts) {
    await getButton(page, 'Add record').click();
    await fillField(page, 'Notes', text);
    await saveSheet(page);
  }
}

test('entries written in two tabs at once are stored once and shown in both', async () => {
  await Promise.all([addRecords(firstTab, ['A1', 'A2', 'A3']), addRecords(secondTab, ['B1', 'B2', 'B3'])]);

  await expect.poll(listServerTexts).toEqual(['A1', 'A2', 'A3', 'B1', 'B2', 'B3']);
  for (const tab of [firstTab, secondTab]) await expect(tab.getByTestId('timeline-entry')).toHaveCount(6);
});

test('the remaining tab sends what the syncing tab left when it closed', async () => {
  await firstTab.route('**/sync*', (route) => route.abort());
  await addRecords(firstTab, ['Unsent']);

  await firstTab.close();

  await expect.poll(listServerTexts).toEqual(['Unsent']);
});

test('an entry is sent although its tab closed before announcing it', async () => {
  await getButton(secondTab, 'Add record').waitFor();
  await addRecords(secondTab, ['Announced']);
  await secondTab.evaluate(() => void (BroadcastChannel.prototype.postMessage = () => undefined));
  await addRecords(secondTab, ['Unannounced']);

  await secondTab.close();
  await firstTab.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect.poll(listServerTexts).toEqual(['Announced', 'Unannounced']);
});
