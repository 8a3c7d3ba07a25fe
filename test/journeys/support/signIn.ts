import type { Page } from '@playwright/test';
import type { TestServer } from '../../support/server';

export async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.keyboard.press('Enter');
}

export async function enterCode(page: Page, code: string) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.keyboard.press('Enter');
}

export async function signIn(page: Page, server: Pick<TestServer, 'mail'>, email: string) {
  await requestCode(page, email);
  await page.getByLabel('Code', { exact: true }).waitFor();
  await enterCode(page, server.mail.findCode(email));
}
