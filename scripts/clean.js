// Rebuilds leave the server's earlier chunks behind, since a running server may still load them. A package must not.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './checkout.js';

rmSync(join(root, 'backend/dist'), { recursive: true, force: true });
