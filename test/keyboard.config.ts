import { defineConfig } from '@playwright/test';
import type { JourneyOptions } from './journeys/support/fixtures';
import baseConfig from './playwright.config';

export default defineConfig<object, JourneyOptions>(baseConfig, { use: { isKeyboardOnly: true } });
