const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');

/** Adds the service worker to an exported web app, with the list of that build's files. */
function writeServiceWorker(dist) {
  const files = readdirSync(dist, { recursive: true })
    .map((path) => `/${path.replaceAll('\\', '/')}`)
    .filter((path) => /^\/(?:_expo|assets)\/.*\.(?:js|woff2|png)$/.test(path));
  const pageRevision = createHash('sha256')
    .update(readFileSync(join(dist, 'index.html')))
    .digest('hex');
  buildSync({
    entryPoints: [require.resolve('../service-worker')],
    outdir: dist,
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files), PAGE_REVISION: JSON.stringify(pageRevision) },
  });
}

module.exports = { writeServiceWorker };
