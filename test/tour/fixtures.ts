import { createRequire } from 'node:module';
import type { Language } from '@pawmanac/core/settings/languages';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { buildStorageState, test as base } from '../journeys/support/fixtures';
import {
  createEmptyHousehold,
  createLargeHousehold,
  createMinimalHousehold,
  type Household,
} from './households';

// Playwright loads `mobile/` as CommonJS, whose named exports an ES module cannot import.
const require = createRequire(import.meta.url);
const { en } = require('../../mobile/constants/translations/en');
const { zh } = require('../../mobile/constants/translations/zh');

const LOCALES = { en: 'en-GB', zh: 'zh-CN' };
const HOUSEHOLD_FACTORIES = {
  signedOut: async (): Promise<Household> => ({}),
  empty: createEmptyHousehold,
  minimal: createMinimalHousehold,
  large: createLargeHousehold,
};

export type HouseholdName = keyof typeof HOUSEHOLD_FACTORIES;

export interface TourOptions {
  language: Language;
}

export interface TourSession extends Household {
  page: Page;
  t: TFunction;
}

const test = base.extend<object, TourOptions>({ language: ['en', { option: true, scope: 'worker' }] });

/** A `test` whose workers each create the household once, and open every view in the same page. */
export function createHouseholdTest(householdName: HouseholdName) {
  return test.extend<object, { session: TourSession }>({
    session: [
      async ({ browser, server, language }, provide) => {
        const household = await HOUSEHOLD_FACTORIES[householdName](server);
        const context = await browser.newContext({
          baseURL: `${server.url}/app/`,
          storageState: buildStorageState(server, household.account),
          locale: LOCALES[language],
          reducedMotion: 'reduce',
        });
        const t = await createInstance().init({
          lng: language,
          resources: { en: { translation: en }, zh: { translation: zh } },
          interpolation: { escapeValue: false },
        });
        await provide({ ...household, page: await context.newPage(), t });
        await context.close();
      },
      { scope: 'worker' },
    ],
  });
}
