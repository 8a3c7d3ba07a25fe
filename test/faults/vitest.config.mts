import path from 'node:path';
import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.mts';

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    root: path.join(import.meta.dirname, '../..'),
    include: ['test/faults/*.test.ts'],
    maxWorkers: 2,
    expect: { poll: { timeout: 60_000 } },
  },
});
