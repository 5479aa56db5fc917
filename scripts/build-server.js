import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { isStale, root, sourcesIn } from './checkout.js';

const outdir = join(root, 'backend/dist');
const main = join(outdir, 'main.js');

/**
 * Bundles the server with core. Each `*.worker.ts` becomes a file of its own beside main.js. Gives their paths.
 * Kysely and Zod are development dependencies so that they are bundled too: their hundreds of files slow every start.
 */
export async function buildServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const workers = sourcesIn(join(root, 'backend/src')).filter((file) => file.endsWith('.worker.ts'));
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
    // Bundled CommonJS still calls `require` for the modules of Node.js.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    write: false,
  });
  mkdirSync(outdir, { recursive: true });
  // Each file appears whole, and main.js last, because another process may be starting from this folder.
  for (const { path, contents } of outputFiles.toSorted((a, b) => (a.path === main) - (b.path === main))) {
    writeFileSync(`${path}.${process.pid}`, contents);
    renameSync(`${path}.${process.pid}`, path);
  }
  return outputFiles.map(({ path }) => path);
}

export async function buildServerIfStale() {
  if (isStale('backend/dist/main.js', ['backend/src', 'core/src', 'package.json'])) await buildServer();
}
