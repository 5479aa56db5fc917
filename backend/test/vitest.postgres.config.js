import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.js';

/** These use no database, so `npm test` has already said all about them. */
const WITHOUT_DATABASE = [
  'backend/test/files-in/{csv,meaning,times,xlsx}.test.ts',
  'backend/test/recon-files/writers.test.ts',
  'backend/test/transfers/results-file.test.ts',
];

export default defineConfig({
  ...base,
  test: {
    ...base.test,
    include: ['backend/test/**/*.test.ts'],
    exclude: [...base.test.exclude, ...WITHOUT_DATABASE],
  },
});
