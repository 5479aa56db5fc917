// The last release, built from this repository's history, for the upgrade test and the benchmark to run beside today's code.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { root } from './checkout.js';

export const RELEASED_COMMIT = 'f40670a';

/** Gives the release's folder, installed from its own lock file. It is kept in the user's cache. */
function installReleased(withApp) {
  const cache = join(homedir(), '.cache/merchant-payments');
  const folder = join(cache, `released-${RELEASED_COMMIT}${withApp ? '-with-app' : ''}`);
  if (existsSync(folder)) return folder;
  mkdirSync(cache, { recursive: true });
  const draft = mkdtempSync(`${folder}-draft-`);
  const run = (program, ...args) =>
    execFileSync(program, args, { cwd: draft, stdio: ['ignore', 'ignore', 2] });
  run('git', '-C', root, 'archive', '--output', join(draft, 'source.tar'), RELEASED_COMMIT);
  run('tar', '-xf', 'source.tar');
  const serverOnly = ['--include-workspace-root', '--workspace=core', '--workspace=backend'];
  run(
    'npm',
    'ci',
    ...(withApp ? [] : serverOnly),
    '--include=dev',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  );
  if (withApp) run('npm', 'run', 'build');
  // The command builds its server when it is first run.
  run(process.execPath, 'bin/merchant-payments.js', '--help');
  renameSync(draft, folder);
  return folder;
}

/** Its web app takes minutes more to install and build, so it comes only when asked for. */
export const releasedCommand = ({ withApp = false } = {}) =>
  join(installReleased(withApp), 'bin/merchant-payments.js');
