import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import { refuse } from '@/lib/errors';
import type { Feature } from '@/lib/feature';

// Relative to the built server, which is in backend/dist.
const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

/** The app's files, with its page at every address that is neither a call nor a file. */
export const webApp: Feature = {
  setUp: async (app) => {
    const isBuilt = existsSync(join(WEB_ROOT, 'index.html'));
    if (isBuilt) await app.register(serveFiles, { root: WEB_ROOT });
    app.setNotFoundHandler((request, reply) => {
      const isScreen = request.method === 'GET' && !/^\/(?:api|_expo|assets)\b/.test(request.url);
      return isBuilt && isScreen ? reply.sendFile('index.html') : refuse('not_found');
    });
  },
};
