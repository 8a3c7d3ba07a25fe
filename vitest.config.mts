import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'mobile') } },
  test: {
    include: ['{core,mobile,server,dev}/**/*.test.ts', 'test/{api,sync}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    // A zone with clock changes and a negative offset exposes dates that pass through UTC.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
