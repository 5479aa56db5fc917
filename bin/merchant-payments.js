#!/usr/bin/env node
import { existsSync } from 'node:fs';

// In a checkout the server follows its source. A package has only the built files.
if (existsSync(new URL('../backend/src', import.meta.url))) {
  const { buildServerIfStale } = await import('../scripts/build-server.js');
  await buildServerIfStale();
}
await import('../backend/dist/main.js');
