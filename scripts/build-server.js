import { mkdirSync, readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = join(root, 'backend/dist');
const main = join(outdir, 'main.js');

function sourceFiles() {
  return ['backend/src', 'core/src'].flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true }).map((file) => join(root, folder, file)),
  );
}

/** Bundles the server with core. Each `*.worker.ts` becomes a file of its own beside main.js. */
export async function buildServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const workers = sourceFiles().filter((file) => file.endsWith('.worker.ts'));
  const { outputFiles } = await build({
    entryPoints: [join(root, 'backend/src/cli/main.ts'), ...workers].map((file) => ({
      in: file,
      out: basename(file, '.ts'),
    })),
    absWorkingDir: root,
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    write: false,
  });
  mkdirSync(outdir, { recursive: true });
  // Each file appears whole, and main.js last, because another process may be starting from this folder.
  for (const { path, contents } of outputFiles.toSorted((a, b) => (a.path === main) - (b.path === main))) {
    writeFileSync(`${path}.${process.pid}`, contents);
    renameSync(`${path}.${process.pid}`, path);
  }
}

export async function buildServerIfStale() {
  const builtAt = statSync(main, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (sourceFiles().some((file) => statSync(file).mtimeMs > builtAt)) await buildServer();
}
