import { expect, type Page } from '@playwright/test';
import { createAccount } from '../../support/account';
import { addOperatorEmail } from '../../support/operator';
import type { TestServer } from '../../support/server';
import { getButton } from './actions';
import { test as base } from './fixtures';

/** An account that can post at once: it has a display name and has accepted the guidelines. */
export async function createMember(server: TestServer, displayName: string) {
  const account = await createAccount(server, { displayName });
  await account.request('PUT', '/community/guidelines');
  return account;
}

export function getPostCard(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function choosePostAction(page: Page, text: string, action: string) {
  await getButton(getPostCard(page, text), 'More options').click();
  await getButton(page, action).click();
}

export function followLink(page: Page, name: string | RegExp) {
  return page.getByRole('link', { name, exact: true }).click();
}

export const test = base.extend<{ backOffice: Page }>({
  /** The moderation queue at desktop size, signed in as an operator. */
  async backOffice({ page, server }, provide) {
    const email = addOperatorEmail(server);
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto(`${server.url}/admin`);
    await page.getByLabel('E-mail').fill(email);
    await getButton(page, 'Send code').click();
    await expect(page.getByLabel('Code')).toBeVisible();
    await page.getByLabel('Code').fill(server.mail.findCode(email));
    await getButton(page, 'Sign in').click();
    await expect(page.getByRole('heading', { name: 'Moderation queue' })).toBeVisible();
    await provide(page);
  },
});
