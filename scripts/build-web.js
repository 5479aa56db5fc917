import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { isStale, npm, root, step } from './checkout.js';

const dist = join(root, 'mobile/dist');
const COMPRESSIBLE = /\.(?:js|css|json|svg|ttf|ico)$/;

async function precompress(file) {
  const content = await readFile(join(dist, file));
  await writeFile(join(dist, `${file}.gz`), await promisify(gzip)(content, { level: 9 }));
  await writeFile(join(dist, `${file}.br`), await promisify(brotliCompress)(content));
}

export async function buildWebIfStale() {
  const sources = readdirSync(join(root, 'mobile'))
    .filter((name) => /^(?:src|assets|public)$|\.(?:js|ts|json)$/.test(name))
    .map((name) => join('mobile', name));
  if (!isStale('mobile/dist/index.html.br', [...sources, 'core/src', 'package-lock.json'])) return;
  await step('Building the web app (a minute or two)', async () => {
    npm('run build:web --workspace mobile --silent');
    const files = readdirSync(dist, { recursive: true }).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(files.map(precompress));
    // Last, because it is what marks the build as whole.
    await precompress('index.html');
  });
}
