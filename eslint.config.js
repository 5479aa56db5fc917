import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { needsVisibility } from './scripts/visibility-rule.js';

const notApp = {
  group: ['**/mobile/**', '@merchant-payments/mobile'],
  message: 'Only the app imports the app.',
};
const notServer = {
  group: ['**/backend/**', '@merchant-payments/backend'],
  message: 'Only the server imports the server.',
};
const notDomain = { group: ['**/domain/**'], message: 'Shared code never imports a domain.' };
const noInputOutput = { regex: '^(?!\\.|zod$|big-integer$)', message: 'core is pure: it does no I/O.' };
const schemasAsTypes = {
  group: ['@merchant-payments/core/api', 'zod'],
  allowTypeImports: true,
  message: 'The app takes only types from the schemas, which keeps zod out of its bundle.',
};

/** Code that may read any unit's rows without a visibility, and why. */
const ACROSS_UNITS = [
  // It finds out who is asking, or reads the asker's own rights.
  'accounts/{accounts,confirm-password,passwords,recipients,sign-in}.ts',
  'refunds/allowance.ts',
  // It works on a row that its caller has found through a visibility.
  'ledger/*.ts',
  'payouts/payees.ts',
  // Only the provider's calls and the jobs reach it.
  '{corrections,onboarding,payments,verify}/**',
  'chargebacks/{evidence,record}.ts',
  'checks/{auto-check,bank-files,changes,findings,gateway-conflicts,outcomes,suspects}.ts',
  'fees/{reprice,rules}.ts',
  'payouts/{adjustments,close-day,closing-steps}.ts',
  'recon-files/job.ts',
  'refunds/{refund-queue,return,reversal-queue,settle}.ts',
  'statements/issue.ts',
  'transactions/search/pack.ts',
  'transfers/{by-hand,change,differences,outcomes,restore,results,runs}.ts',
  'units/payee-changes.ts',
  'users/invite.ts',
];

const importRules = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '.data/'] },
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['backend/src/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['backend/src/domain/**'],
    ignores: ACROSS_UNITS.map((path) => `backend/src/domain/${path}`),
    plugins: { local: { rules: { 'needs-visibility': needsVisibility } } },
    rules: { 'local/needs-visibility': 'error' },
  },
  {
    files: ['core/src/**', 'backend/src/domain/**', 'backend/src/lib/bank/**'],
    ignores: ['backend/src/domain/chat/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc resolves imports, the alias and the .web twins included.
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['mobile/*.js', 'mobile/scripts/**', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  importRules(['core/src/**'], notApp, notServer, noInputOutput),
  importRules(['backend/src/**'], notApp),
  importRules(['backend/src/lib/**'], notApp, notDomain),
  importRules(['mobile/src/**/*.{ts,tsx}'], notServer, schemasAsTypes),
  importRules(['mobile/src/{lib,components,themes}/**/*.{ts,tsx}'], notServer, schemasAsTypes, notDomain),
);
