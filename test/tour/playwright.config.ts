import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { TourOptions } from './fixtures';

export default defineConfig<object, TourOptions>({
  ...baseConfig,
  testDir: '.',
  outputDir: 'test-results',
  projects: [
    { name: 'en', use: { language: 'en' } },
    { name: 'zh', use: { language: 'zh' } },
  ],
});
