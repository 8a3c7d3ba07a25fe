import type { Page } from '@playwright/test';
import { test as base } from '../../journeys/support/fixtures';
import { startDeployment } from '../support/deployment';

export { expect } from '@playwright/test';

/** The journeys' fixtures, on the production build. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const deployment = await startDeployment();
      try {
        await provide({ ...(await deployment.startServer()), resetClockAndFaults: () => undefined });
      } finally {
        await deployment.close();
      }
    },
    { scope: 'worker' },
  ],
});

export async function openAnotherTab(page: Page, url = page.url()) {
  const tab = await page.context().newPage();
  await tab.goto(url);
  return tab;
}

interface Interruption {
  method: string;
  path: string;
  /** How many matching requests complete first. */
  completedCount: number;
  /** Whether the server handles the interrupted request. Its reply never arrives. */
  reachesServer: boolean;
}

/** Runs `startWork`, closes `page` during the selected request, and returns a new tab on the same device. */
export async function restartDuringRequest(
  page: Page,
  interruption: Interruption,
  startWork: () => Promise<unknown>,
) {
  let requestCount = 0;
  let reportInterruption;
  const interrupted = new Promise((resolve) => (reportInterruption = resolve));
  await page.route(
    ({ pathname }) => pathname === interruption.path,
    async (route) => {
      if (route.request().method() !== interruption.method || requestCount++ < interruption.completedCount)
        return route.continue();
      if (interruption.reachesServer) await route.fetch();
      reportInterruption();
    },
  );
  await startWork();
  await interrupted;
  await page.close();
  return openAnotherTab(page);
}
