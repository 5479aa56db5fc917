// Installs and builds whatever is missing or older than its source.
import { buildGuideIfStale } from './build-guide.js';
import { buildServerIfStale } from './build-server.js';
import { buildWebIfStale } from './build-web.js';
import { installIfStale } from './install.js';

await installIfStale();
await buildServerIfStale();
await buildWebIfStale();
await buildGuideIfStale();
