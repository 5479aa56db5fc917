// Rebuilds leave the server's earlier chunks behind, since a running server may still load them. A package must not.
// The folder is never emptied, because tests that run beside `npm pack` start their servers from it.
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './build-server.js';
import { root } from './checkout.js';

const current = await buildServer();
const dist = join(root, 'backend/dist');
for (const path of readdirSync(dist).map((name) => join(dist, name)))
  if (!current.includes(path)) rmSync(path, { recursive: true });
