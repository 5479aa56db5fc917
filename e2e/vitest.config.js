import { defineConfig } from 'vitest/config';
import base from '../vitest.config.js';
import { SecondTries } from './support/second-tries.js';

// These run against mobile/dist: `npm run test:browser` builds it first.
export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['e2e/**/*.test.ts'],
    maxWorkers: '75%',
    // A browser on a shared machine can miss a wait.
    retry: process.env.CI ? 1 : 0,
    reporters: ['default', ...(process.env.CI ? [new SecondTries()] : [])],
    expect: { poll: { timeout: 30_000 } },
  },
});
