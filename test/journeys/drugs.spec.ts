import {
  chooseOption,
  disconnectApi,
  getButton,
  getHeading,
  getSheet,
  getVisibleText,
  listAxeViolations,
  openTab,
  reconnectApi,
  saveSheet,
} from './support/actions';
import { CAMERA_ALLOWED, configureFakeCamera, lookUpCode, showBarcodeToCamera } from './support/drugs';
import { expect, test } from './support/fixtures';

const REVOLUTION_GS1 = '(01)00354771966011(17)490630(10)AB1234(21)SN0001';

configureFakeCamera();

test('the camera starts once permission is given', async ({ account, openApp }) => {
  await showBarcodeToCamera('NADA 141-152');
  const page = await openApp(account, 'scan');
  await expect(getHeading(page, 'Scan a medicine pack')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await getButton(page, 'Allow camera').click();
  await expect(getHeading(page, 'Revolution')).toBeVisible();
});

for (const [text, options] of [
  ['https://example.com/01/00354771966011/10/AB1234?17=490630', { format: 'QRCode' }],
  [REVOLUTION_GS1, { format: 'DataMatrix', options: 'gs1' }],
  ['354771966011', { format: 'UPCA' }],
] as const) {
  test(`a scanned ${options.format} shows the drug’s six fields`, async ({ account, openApp }) => {
    await showBarcodeToCamera(text, options);
    const page = await openApp(account, 'scan', CAMERA_ALLOWED);
    for (const expected of [
      'Revolution',
      'Zoetis Inc.',
      'selamectin',
      'Cat, Dog',
      /^At least 6 mg\/kg/,
      'NADA 141-152',
    ])
      await expect(getVisibleText(page, expected)).toBeVisible();
  });
}

test('a second pack can be scanned after a result', async ({ account, openApp }) => {
  await showBarcodeToCamera('NADA 141-152');
  const page = await openApp(account, 'scan', CAMERA_ALLOWED);
  await expect(getHeading(page, 'Revolution')).toBeVisible();
  await showBarcodeToCamera('NADA 140-896');
  await getButton(page, 'Scan another pack').click();
  await expect(getHeading(page, 'Otomax')).toBeVisible();
});

test('an unknown Chinese code shows its own text as unverified', async ({ account, openApp }) => {
  await showBarcodeToCamera('202501150000100000000001，示例驱虫片，兽药字000000001，示例药业，010-00000000');
  const page = await openApp(account, 'scan', CAMERA_ALLOWED);
  for (const expected of ['Product not found', 'Unverified', '示例驱虫片', '兽药字000000001', '示例药业'])
    await expect(getVisibleText(page, expected)).toBeVisible();
});

test('the species warning follows the chosen pet', async ({ account, openApp }) => {
  await account.createPet();
  await account.createPet({ name: 'Biscuit', species: 'dog' });
  const page = await openApp(account, 'scan');
  await openTab(page, 'By name');
  await page.getByRole('searchbox').fill('afoxo');
  await getButton(page, /^NexGard/).click();
  await chooseOption(page, 'Miso');
  await expect(page.getByRole('alert')).toContainText('Not labelled for cats');
  await chooseOption(page, 'Biscuit');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an expired pack is marked', async ({ account, openApp }) => {
  const page = await openApp(account, 'scan');
  await lookUpCode(page, '(01)00354771966011(17)200200');
  await expect(page.getByRole('alert')).toContainText('This pack expired on 29 Feb 2020.');
});

test('a scanned pack becomes an item with its expiry', async ({ account, openApp }) => {
  await showBarcodeToCamera(REVOLUTION_GS1, { format: 'DataMatrix', options: 'gs1' });
  const page = await openApp(account, 'scan', CAMERA_ALLOWED);
  await getButton(page, 'Add to items').click();
  await saveSheet(page);
  await expect
    .poll(() => account.listItems('/items'))
    .toMatchObject([{ name: 'Revolution', expiresAt: '2049-06-30' }]);
});

test('a medicine starts with the drug’s name and no dose', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'scan');
  await lookUpCode(page, '54771-9660-1');
  await getButton(page, 'Start medicine').click();
  await expect(getSheet(page).getByLabel('Name', { exact: true })).toHaveValue('Revolution');
  await expect(getSheet(page).getByLabel('Dose', { exact: true })).toHaveValue('');
});

test('offline, an unknown code shows "Offline" and can be retried', async ({ account, openApp, server }) => {
  const page = await openApp(account, 'scan');
  disconnectApi(server);
  await lookUpCode(page, 'UNKNOWN-0001');
  await expect(getHeading(page, 'Offline')).toBeVisible();
  await reconnectApi(server, page);
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, 'Product not found')).toBeVisible();
});

test('offline, a known code is found in the saved catalogue', async ({ account, openApp, server }) => {
  const page = await openApp(account, 'scan');
  await openTab(page, 'By name');
  await expect(getButton(page, /^Apoquel Chewable/)).toBeVisible();
  disconnectApi(server);
  await openTab(page, 'By code');
  await lookUpCode(page, '354771966011');
  await expect(getHeading(page, 'Revolution')).toBeVisible();
  await expect(getVisibleText(page, /^Offline\. Using the catalogue/)).toBeVisible();
});

test('a scan result has no accessibility violations', async ({ account, openApp }) => {
  await account.createPet({ species: 'other' });
  const page = await openApp(account, 'scan');
  await lookUpCode(page, REVOLUTION_GS1);
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});
