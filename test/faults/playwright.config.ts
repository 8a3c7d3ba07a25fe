import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

// Playwright cannot intercept the requests that pass through a service worker.
export default defineConfig(baseConfig, { testDir: 'browser', use: { serviceWorkers: 'block' } });
