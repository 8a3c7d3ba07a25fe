import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@pawmanac/core/limits';
import type { Page } from '@playwright/test';
import { getButton, getVisibleText, openTab } from '../../journeys/support/actions';
import { test as base, expect } from '../../journeys/support/fixtures';
import { startTestServer } from '../../support/server';
import { openAnotherTab } from './fixtures';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../../mobile');
const BUILD_PATH = 'dist/web';

/** The server serves a copy of the production browser build, which a test may change. */
const test = base.extend({
  projectDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'pawmanac-web-'));
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ projectDirectory }, provide) => {
      const server = await startTestServer('memory', {
        webDirectory: path.join(projectDirectory, BUILD_PATH),
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  /** Home with one pet, after the service worker has cached an unchanged build. */
  async page({ projectDirectory, account, openApp }, provide) {
    const webDirectory = path.join(projectDirectory, BUILD_PATH);
    await rm(webDirectory, { recursive: true, force: true });
    await cp(path.join(MOBILE_DIRECTORY, BUILD_PATH), webDirectory, { recursive: true });
    await account.createPet({ name: 'Miso' });
    const page = await openApp(account, '', { serviceWorkers: 'allow' });
    await expect(page.getByTestId('pet-name')).toHaveText('Miso');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await provide(page);
  },
});

/** Clears the HTTP cache too, so that only the service worker can serve a file. */
async function goOffline(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
}

/** Replaces the entry script with one that also sets `window.isUpdatedBuild`. */
async function deployUpdatedBuild(projectDirectory: string) {
  const resolveBuildPath = (filePath: string) => path.join(projectDirectory, BUILD_PATH, filePath);
  const html = await readFile(resolveBuildPath('index.html'), 'utf8');
  const [scriptPath] = html.match(/\/_expo\/[^"]+\/index-\w+\.js/);
  const updatedScriptPath = scriptPath.replace('index-', 'index-updated');
  const script = await readFile(resolveBuildPath(scriptPath), 'utf8');
  await rm(resolveBuildPath(scriptPath));
  await writeFile(resolveBuildPath(updatedScriptPath), `window.isUpdatedBuild = true;\n${script}`);
  await writeFile(resolveBuildPath('index.html'), html.replace(scriptPath, updatedScriptPath));
  execFileSync(process.execPath, [path.join(MOBILE_DIRECTORY, 'serviceWorker.config.mjs')], {
    cwd: projectDirectory,
  });
}

function dispatchVisibilityChange(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Pauses the page's clock until `applyUpdate`, so that the toast cannot time out. */
async function showUpdateOffer(page: Page, projectDirectory: string) {
  await deployUpdatedBuild(projectDirectory);
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await dispatchVisibilityChange(page);
  await expect(async () => {
    // A toast waits for a frame, which the paused clock also holds back.
    await page.clock.runFor(50);
    await expect(getButton(page, 'Reload')).toBeVisible({ timeout: 500 });
  }).toPass();
}

function activateWaitingWorker(page: Page) {
  return page.evaluate(async () => {
    const { waiting } = await navigator.serviceWorker.ready;
    waiting.postMessage({ type: 'SKIP_WAITING' });
    await new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
  });
}

async function applyUpdate(page: Page) {
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Reload').click()]);
  await page.clock.resume();
}

test('the app starts offline and shows its pets', async ({ page, server }) => {
  await goOffline(page);
  await page.close();

  const restarted = await openAnotherTab(page, `${server.url}/app/`);

  await expect(restarted.getByTestId('pet-name')).toHaveText('Miso');
});

test('the root URL opens the app offline', async ({ page, server }) => {
  await goOffline(page);

  await page.goto(server.url);

  await expect(page.getByTestId('pet-name')).toHaveText('Miso');
});

test('a deferred screen opens after an offline start', async ({ page }) => {
  await goOffline(page);
  await page.reload();

  await openTab(page, 'Expenses');

  await expect(page.getByLabel('Search expenses')).toBeVisible();
});

test('a link to a deferred screen opens offline', async ({ page, server }) => {
  await goOffline(page);

  await page.goto(`${server.url}/app/records`);

  await expect(page.getByLabel('Search records')).toBeVisible();
});

test('the service worker leaves other paths to the server', async ({ page, server }) => {
  const response = await page.goto(`${server.url}/health`);

  expect(response.headers()['content-type']).toContain('application/json');
});

test('an updated build is offered while the cached one runs', async ({ page, projectDirectory }) => {
  await deployUpdatedBuild(projectDirectory);

  await page.reload();

  await expect(getVisibleText(page, 'A new version is ready.')).toBeVisible();
  expect(await page.evaluate(() => window.isUpdatedBuild)).toBeUndefined();
});

test('a tab that stays open is offered an updated build when it becomes visible', async ({
  page,
  projectDirectory,
}) => {
  await deployUpdatedBuild(projectDirectory);

  await dispatchVisibilityChange(page);

  await expect(getVisibleText(page, 'A new version is ready.')).toBeVisible();
});

test('Reload applies an updated build and keeps the diary', async ({ page, projectDirectory }) => {
  await showUpdateOffer(page, projectDirectory);

  await applyUpdate(page);

  await expect(page.getByTestId('pet-name')).toHaveText('Miso');
  expect(await page.evaluate(() => window.isUpdatedBuild)).toBe(true);
});

test('Reload applies an updated build that another tab has activated', async ({ page, projectDirectory }) => {
  await showUpdateOffer(page, projectDirectory);
  await activateWaitingWorker(page);

  await applyUpdate(page);

  expect(await page.evaluate(() => window.isUpdatedBuild)).toBe(true);
});
