import { setTimeout as sleep } from 'node:timers/promises';
import swagger from '@fastify/swagger';
import { DONE } from '@merchant-payments/core/api';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { isSchemaCurrent } from '@/lib/database/migrate';
import { refuse } from '@/lib/errors';
import type { Feature } from '@/lib/feature';

const HEALTH_WITHIN_MS = 2000;

export const operations: Feature = {
  setUp: async (app) => {
    await app.register(swagger, {
      openapi: {
        info: { title: 'Merchant Payments', version: '1' },
        components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      },
      transform: jsonSchemaTransform,
    });
  },
  routes: (route, context) => {
    let reading: Promise<boolean> | undefined;
    route('GET /health', async () => {
      // The embedded database is up whenever the process is, and no other server can change its schema.
      if (!context.config.DATABASE_URL) return DONE;
      // Callers share one query, because anybody may ask.
      reading ??= isSchemaCurrent(context.db).finally(() => (reading = undefined));
      const isCurrent = await Promise.race([reading, sleep(HEALTH_WITHIN_MS, false, { ref: false })]);
      return isCurrent ? DONE : refuse('unavailable');
    });
    route('GET /health/live', () => DONE);
    route('GET /openapi.json', ({ request }) => request.server.swagger());
    route('GET /provider/jobs', async () => ({ items: await context.jobs.list(), nextCursor: null }));
    route('POST /provider/jobs/:name/run', async ({ params }) => {
      await context.jobs.run(params.name);
      return DONE;
    });
  },
};
