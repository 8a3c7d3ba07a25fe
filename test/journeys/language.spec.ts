import { createEmail } from '../support/account';
import { chooseOption, fillField, getButton, getVisibleText, openTab, saveSheet } from './support/actions';
import { expect, test } from './support/fixtures';

test('a Chinese device gets the app and the sign-in mail in Chinese', async ({ server, openApp }) => {
  const email = createEmail();
  const page = await openApp(undefined, '', { locale: 'zh-CN' });
  await page.getByLabel('邮箱', { exact: true }).fill(email);
  await getButton(page, '发送验证码').click();
  await page.getByLabel('验证码', { exact: true }).waitFor();
  expect(server.mail.messages.find(({ to }) => to === email).subject).toBe('你的 Pawmanac 验证码');

  await page.getByLabel('验证码', { exact: true }).fill(server.mail.findCode(email));
  await getButton(page, '登录').click();
  await expect(getVisibleText(page, '还没有宠物')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
});

test('the language set in Profile reaches open tabs and dates, and survives a restart', async ({
  account,
  openApp,
}) => {
  await account.createRecord((await account.createPet()).id, { at: '2024-03-05T12:00:00Z' });
  const page = await openApp(account);
  await openTab(page, 'Records');
  await expect(getVisibleText(page, '5 Mar 2024')).toBeVisible();
  await getButton(page, 'Profile').click();
  await chooseOption(page, '简体中文');
  await getButton(page, '返回').click();
  await expect(getVisibleText(page, '2024年3月5日')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, '2024年3月5日')).toBeVisible();
});

test('a breed chosen in Chinese is stored under its English name', async ({ account, openApp }) => {
  const pet = await account.createPet();
  const page = await openApp(account, `pets/${pet.id}`, { locale: 'zh-CN' });
  await getButton(page, '编辑宠物').click();
  await fillField(page, '品种', '英短');
  await getButton(page, '英国短毛猫').click();
  await saveSheet(page, '保存');

  await expect.poll(() => account.listItems('/pets')).toMatchObject([{ breed: 'British Shorthair' }]);
});

test('a stored breed has its Chinese name and its weight reference', async ({ account, openApp }) => {
  const pet = await account.createPet({ breed: 'British Shorthair' });
  await account.createResource('/measurements', { petId: pet.id, date: '2024-03-05', weightKg: 5 });
  const page = await openApp(account, `pets/${pet.id}/weight`, { locale: 'zh-CN' });

  // The header and the reference card each name the breed.
  await expect(getVisibleText(page, '英国短毛猫')).toHaveCount(2);
});
