import { defineConfig } from 'vitest/config';
import base from '../vitest.config.js';

// These run against mobile/dist: `npm run test:browser` builds it first.
export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['e2e/**/*.test.ts'],
    testTimeout: 240_000,
    maxWorkers: 2,
    // A browser on a shared machine can miss a wait. The report marks a test that needed its second try.
    retry: process.env.CI ? 1 : 0,
    expect: { poll: { timeout: 30_000 } },
  },
});
