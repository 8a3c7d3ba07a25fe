import { expect, test } from '@playwright/test';
import { getSheet, listAxeViolations, waitUntilSynced } from '../journeys/support/actions';
import { createHouseholdTest, type HouseholdName, type TourSession } from './fixtures';
import { listRegisteredNames } from './registeredNames';
import { expandViewport, saveScreenshot, VIEWPORTS } from './screenshots';
import { ACCOUNT_VIEWS, ENTRY_VIEWS, PET_VIEWS, SIGNED_OUT_VIEWS, type TourView } from './views';

/** Sheets are registered in camel case, and screens in Pascal case. */
const SHEET_NAME_PATTERN = /^[a-z]/;

const VIEWS_BY_HOUSEHOLD: Record<HouseholdName, Record<string, TourView>> = {
  signedOut: SIGNED_OUT_VIEWS,
  empty: ACCOUNT_VIEWS,
  minimal: PET_VIEWS,
  large: { ...ACCOUNT_VIEWS, ...PET_VIEWS, ...ENTRY_VIEWS },
};

async function openView(session: TourSession, [screenPath, ...steps]: TourView) {
  const { page, account, pathParams, t } = session;
  await page.setViewportSize(VIEWPORTS[1]);
  await page.goto(screenPath.replace(/:(\w+)/, (_, name) => pathParams[name]));
  if (account) await waitUntilSynced(page, t('sync.status.saved'));
  await expect(page.getByRole('heading').first()).toBeVisible();
  for (const runStep of steps) await runStep(session);
  await expect(page.getByRole('progressbar', { name: t('labels.loading') })).toHaveCount(0);
}

test('the tour includes every registered tab, screen and sheet', () => {
  const registeredNames = listRegisteredNames();

  expect(registeredNames).toEqual(expect.arrayContaining(['Home', 'PetWeight', 'Profile', 'pet']));
  expect(registeredNames.filter((name) => !(name in VIEWS_BY_HOUSEHOLD.large))).toEqual([]);
});

for (const [householdName, views] of Object.entries(VIEWS_BY_HOUSEHOLD)) {
  const householdTest = createHouseholdTest(householdName as HouseholdName);

  for (const [viewName, view] of Object.entries(views)) {
    householdTest(`${householdName}/${viewName} has no axe violation`, async ({ session, language }) => {
      const { page } = session;
      const isSheet = SHEET_NAME_PATTERN.test(viewName);
      const prefix = `${householdName}/${isSheet ? 'sheets' : 'screens'}/${viewName}/${language}`;
      await openView(session, view);
      if (isSheet) await expect(getSheet(page)).toBeVisible();

      for (const viewport of [...VIEWPORTS].reverse()) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await saveScreenshot(page, `${prefix}-${viewport.width}-${colorScheme}`);
          if (viewport === VIEWPORTS[1]) expect.soft(await listAxeViolations(page), colorScheme).toEqual([]);
        }
      }
      await expandViewport(page);
      await saveScreenshot(page, `${prefix}-full`);
    });
  }
}
