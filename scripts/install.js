import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isStale, npm, root, step } from './checkout.js';

function requireNodeVersion() {
  const { engines } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) return;
  console.error(`Merchant Payments needs Node.js ${oldest} or later, and this is ${process.versions.node}.`);
  process.exit(1);
}

export async function installIfStale() {
  requireNodeVersion();
  // npm writes this file last, so an interrupted install is made again.
  if (!isStale('node_modules/.package-lock.json', ['package-lock.json'])) return;
  await step('Installing libraries (a few minutes)', () =>
    npm('install --include=dev --no-save --no-dry-run --no-audit --no-fund --loglevel=error'),
  );
}
