import { addReports, createPost, uploadImage } from '../support/community';
import { fillField, getButton, listAxeViolations, openTab, saveSheet } from './support/actions';
import { choosePostAction, createMember, followLink, getPostCard, test } from './support/community';
import { lookUpCode } from './support/drugs';
import { expect } from './support/fixtures';

test('three reports hide a post and the operator restores it', async ({
  server,
  account,
  openApp,
  backOffice,
}) => {
  const text = '<script>document.title = "ran"</script> Reported post';
  const author = await createMember(server, 'Author');
  const post = await createPost(author, { text, mediaKeys: [await uploadImage(author)] });
  await addReports(server, post, 2);
  const readerPage = await openApp(await createMember(server, 'Reader'), 'community');
  await expect(getPostCard(readerPage, text)).toBeVisible();

  const reporterPage = await openApp(account, 'community');
  await choosePostAction(reporterPage, text, 'Report');
  await fillField(reporterPage, 'Details (optional)', 'Looks like code');
  await saveSheet(reporterPage, 'Send report');
  await expect(getPostCard(reporterPage, text)).toBeHidden();
  await getButton(readerPage, 'Refresh').click();
  await expect(getPostCard(readerPage, text)).toBeHidden();
  await expect(getPostCard(await openApp(author, 'community'), text)).toContainText('Under review');

  await backOffice.reload();
  await expect(getPostCard(backOffice, text)).toContainText('Looks like code');
  expect(await listAxeViolations(backOffice)).toEqual([]);
  await getButton(getPostCard(backOffice, text), 'Restore').click();
  await expect(backOffice.getByRole('status')).toContainText('no longer hidden');
  await getButton(readerPage, 'Refresh').click();
  await expect(getPostCard(readerPage, text)).toBeVisible();
});

test('the operator publishes a coupon and the app copies its code', async ({
  account,
  openApp,
  backOffice,
}) => {
  await followLink(backOffice, 'Coupons');
  await followLink(backOffice, 'Add coupon');
  await backOffice.getByLabel('Title').fill('10% off litter');
  await backOffice.getByLabel('Code').fill('LITTER10');
  await backOffice.getByLabel('Last day').fill('2990-06-01');
  await getButton(backOffice, 'Save').click();
  await expect(backOffice.getByRole('cell', { name: 'LITTER10', exact: true })).toBeVisible();
  expect(await listAxeViolations(backOffice)).toEqual([]);

  const page = await openApp(account, 'community', { permissions: ['clipboard-read', 'clipboard-write'] });
  await openTab(page, 'Coupons');
  await expect(page.getByText('Last day: 1 Jun 2990')).toBeVisible();
  await getButton(page, 'Copy code LITTER10').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('LITTER10');
});

test('the operator adds a drug for a missed scan and the app finds it', async ({
  account,
  openApp,
  backOffice,
}) => {
  const page = await openApp(account, 'scan');
  await lookUpCode(page, 'missed-4711');
  await expect(page.getByText('Product not found')).toBeVisible();

  await followLink(backOffice, 'Missed scans');
  await backOffice.getByRole('row', { name: 'MISSED-4711' }).getByRole('link', { name: 'Add drug' }).click();
  await backOffice.getByLabel('Name').fill('Example ear drops');
  await getButton(backOffice, 'Save').click();
  await expect(backOffice.getByRole('status')).toHaveText('Saved.');

  await page.reload();
  await lookUpCode(page, 'missed-4711');
  await expect(page.getByText('Example ear drops')).toBeVisible();
});

test('an edited taboo reaches a device that has the old list', async ({ account, openApp, backOffice }) => {
  const page = await openApp(account, 'kitchen/taboos');
  await page.getByRole('searchbox').fill('garlic');
  await expect(page.getByText('Garlic', { exact: true })).toBeVisible();

  await followLink(backOffice, 'Taboo foods');
  await followLink(backOffice, 'Edit Garlic cat, dog');
  const reason = backOffice.getByLabel('Reason', { exact: true });
  await reason.fill(`${await reason.inputValue()} Edited by the operator.`);
  expect(await listAxeViolations(backOffice)).toEqual([]);
  await getButton(backOffice, 'Save').click();
  await expect(backOffice.getByRole('status')).toHaveText('Saved.');

  await page.reload();
  await page.getByRole('searchbox').fill('garlic');
  await expect(page.getByText('Edited by the operator.')).toBeVisible();
});

test('a CSV import is previewed with its errors before it is saved', async ({ backOffice }) => {
  const csv = 'species,breed,minKg,maxKg\ncat,Imported breed,3,5\nhorse,Refused breed,1,2';
  await followLink(backOffice, 'Weight references');
  await followLink(backOffice, 'Import CSV');
  await backOffice
    .getByLabel('CSV file')
    .setInputFiles({ name: 'weights.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await getButton(backOffice, 'Preview').click();
  await expect(
    backOffice.getByRole('row', { name: '3 species: Choose from: cat, dog, other.' }),
  ).toBeVisible();
  await getButton(backOffice, 'Import 1 row').click();
  await backOffice.getByRole('searchbox').fill('imported breed');
  await getButton(backOffice, 'Search').click();
  await expect(backOffice.getByRole('row', { name: /^Imported breed cat any 3 5/ })).toBeVisible();
});

test('the operator grants premium', async ({ account, backOffice }) => {
  await followLink(backOffice, 'Accounts');
  await backOffice.getByLabel('E-mail').fill(account.user.email);
  await getButton(backOffice, 'Find account').click();
  await getButton(backOffice, 'Grant Premium').click();
  await expect(getButton(backOffice, 'Revoke Premium')).toBeVisible();
  expect((await account.request('GET', '/me')).body.isPremium).toBe(true);
});
