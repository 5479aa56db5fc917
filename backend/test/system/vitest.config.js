import { defineConfig } from 'vitest/config';
import base from '../../../vitest.config.js';

// Each of these starts a PostgreSQL of its own, because it may stop it.
export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['backend/test/system/*.test.ts'],
    exclude: [],
    globalSetup: [base.test.globalSetup, 'backend/test/system/certificate.ts'],
    env: { ...base.test.env, POSTGRES_URL: '' },
    fileParallelism: false,
    expect: { poll: { timeout: 90_000, interval: 100 } },
  },
});
