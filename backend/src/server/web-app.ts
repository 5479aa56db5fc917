import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { refuse } from '@/lib/errors';
import type { Feature } from '@/lib/feature';

// Relative to the built server, which is in backend/dist.
const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
/** The bundler puts a hash of the content in the name of every script, font and image. */
const HASHED_NAME = /[.-][0-9a-f]{32}(?:@\dx)?\.[\w.]+$/;

export const isWebAppBuilt = (): boolean => existsSync(join(WEB_ROOT, 'index.html'));

function setHeaders(reply: FastifyReply, path: string): void {
  reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The app's files, with its page at every address that is neither a call nor a file. */
export const webApp: Feature = {
  setUp: async (app) => {
    const isBuilt = isWebAppBuilt();
    if (isBuilt) await app.register(serveFiles, { root: WEB_ROOT, preCompressed: true, setHeaders });
    app.setNotFoundHandler((request, reply) => {
      const isScreen =
        /^(?:GET|HEAD)$/.test(request.method) && !/^\/(?:api|_expo|assets)\b/.test(request.url);
      return isBuilt && isScreen ? reply.sendFile('index.html') : refuse('not_found');
    });
  },
};
