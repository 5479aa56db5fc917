// What the scripts know about the checkout. They run before anything is installed, so they use Node.js alone.
import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const NOT_SOURCE = new Set(['node_modules', 'dist', '.expo', 'test']);

/** The path itself and everything under it. Folders are included, because deleting a file changes only its folder. */
export function sourcesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  const children = readdirSync(path).filter((name) => !NOT_SOURCE.has(name));
  return [path, ...children.flatMap((name) => sourcesIn(join(path, name)))];
}

/** Whether `result` is missing, or older than something in `sources`. Both are relative to the checkout. */
export function isStale(result, sources) {
  const madeAtMs = statSync(join(root, result), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return sources
    .flatMap((source) => sourcesIn(join(root, source)))
    .some((path) => statSync(path).mtimeMs > madeAtMs);
}

/** Runs npm in the checkout, and ends this process if it fails. The shell is what finds npm.cmd on Windows. */
export function npm(command) {
  // Output goes to stderr, because `npm pack` is expected to print the tarball's name alone.
  const { status } = spawnSync(`npm ${command}`, { cwd: root, shell: true, stdio: ['ignore', 2, 2] });
  if (status === 0) return;
  console.error(`\n"npm ${command}" failed. Its output above says why.`);
  process.exit(status ?? 1);
}

export async function step(title, work) {
  console.error(`\n> ${title}`);
  const startedAtMs = Date.now();
  await work();
  console.error(`  done in ${Math.round((Date.now() - startedAtMs) / 1000)} s`);
}
