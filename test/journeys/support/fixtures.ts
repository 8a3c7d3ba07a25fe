import path from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createAccount, type TestAccount } from '../../support/account';
import { startTestServer, type TestServer } from '../../support/server';
import { replacePointerActions } from './keyboard';

export { expect };

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../../dev/dist/web');

export interface JourneyOptions {
  /** Replaces clicks with key presses. */
  isKeyboardOnly: boolean;
}

interface Fixtures {
  /** A new free account without pets. */
  account: TestAccount;
  /** Opens `/app/<screenPath>` on a new device, signed in as `account` if one is given. */
  openApp: (account?: TestAccount, screenPath?: string, options?: BrowserContextOptions) => Promise<Page>;
}

/** The browser storage of a device that is signed in as `account`, or signed out without one. */
export function buildStorageState(server: TestServer, account?: TestAccount) {
  const localStorage = account
    ? [{ name: 'pawmanac.credentials', value: JSON.stringify({ token: account.token, user: account.user }) }]
    : [];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

/** Every journey also fails on an uncaught error or a request to a third party. */
export const test = base.extend<Fixtures, JourneyOptions & { server: TestServer }>({
  isKeyboardOnly: [false, { option: true, scope: 'worker' }],
  async browser({ browser, isKeyboardOnly }, provide) {
    if (isKeyboardOnly) await replacePointerActions(browser);
    await provide(browser);
  },
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer('postgres', { webDirectory: WEB_DIRECTORY });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  account: async ({ server }, provide) => provide(await createAccount(server)),
  async openApp({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (account, screenPath = '', options = {}) => {
      const context = await browser.newContext({
        storageState: buildStorageState(server, account),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(`uncaught error: ${webError.error().stack}`));
      context.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(server.url))
          problems.push(`third-party request: ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(`${server.url}/app/${screenPath}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.resetClockAndFaults();
    expect(problems).toEqual([]);
  },
});
