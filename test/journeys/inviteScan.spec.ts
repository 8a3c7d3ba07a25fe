import { createAccount } from '../support/account';
import { getButton, getHeading, getTextbox, getVisibleText, listAxeViolations } from './support/actions';
import { CAMERA_ALLOWED, configureFakeCamera, showBarcodeToCamera } from './support/drugs';
import { expect, test } from './support/fixtures';

configureFakeCamera();

test('a scanned invite joins the pet', async ({ server, account, openApp }) => {
  const { code } = await account.createResource('/invites', { petId: (await account.createPet()).id });
  await showBarcodeToCamera(`${server.url}/app/join?code=${code}`);
  const page = await openApp(await createAccount(server, { displayName: 'Sitter' }), 'join', CAMERA_ALLOWED);
  await getButton(page, 'Scan an invite').click();
  await expect(getVisibleText(page, 'Miso').first()).toBeVisible();
});

test('another QR code says "Code invalid"', async ({ account, openApp }) => {
  await showBarcodeToCamera('NADA 141-152');
  const page = await openApp(account, 'join', CAMERA_ALLOWED);
  await getButton(page, 'Scan an invite').click();
  await expect(getVisibleText(page, 'Code invalid')).toBeVisible();
});

test('a denied camera leads back to typing the code', async ({ account, openApp }) => {
  const page = await openApp(account, 'join');
  await getButton(page, 'Scan an invite').click();
  await getButton(page, 'Allow camera').click();
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
  await getButton(page, 'Type the code').click();
  await expect(getTextbox(page, 'Invite code')).toBeVisible();
});
