import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { SlowFirst } from './backend/test/support/slow-first.js';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('backend/src', import.meta.url)) } },
  test: {
    include: ['core/test/**/*.test.ts', 'backend/test/**/*.test.ts'],
    // Those need PostgreSQL or nginx: `npm run test:system` runs them.
    exclude: ['backend/test/system'],
    // The database refuses writes from a connection with no name, as it would from an outdated server.
    env: { PGAPPNAME: 'tests' },
    globalSetup: 'backend/test/support/set-up.ts',
    // By default one core is left free, which on two cores is half of them.
    maxWorkers: '100%',
    sequence: { sequencer: SlowFirst },
    // Tests start real servers, often on a busy machine. None of them asserts a duration.
    testTimeout: 240_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
