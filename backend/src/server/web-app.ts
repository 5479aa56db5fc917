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
const FILE_PATH = /^(?:_expo\/|assets\/|[^/]+\.\w+$)/;
/** What a file system allows in one name. */
const MAX_PATH_LENGTH = 250;

export const isWebAppBuilt = (): boolean => existsSync(join(WEB_ROOT, 'index.html'));

function setHeaders(reply: FastifyReply, path: string): void {
  reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The app's files, with its page at every address that is neither a call nor a file. */
export const webApp: Feature = {
  setUp: async (app) => {
    app.setNotFoundHandler(() => refuse('not_found'));
    if (!isWebAppBuilt()) return;
    await app.register(serveFiles, { root: WEB_ROOT, serve: false, preCompressed: true, setHeaders });
    app.get<{ Params: { '*': string } }>(
      '/*',
      { schema: { hide: true } },
      ({ params: { '*': path } }, reply) => {
        if (/^api\b/.test(path) || path.length > MAX_PATH_LENGTH) refuse('not_found');
        void reply.sendFile(FILE_PATH.test(path) ? `/${path}` : '/index.html');
      },
    );
  },
};
