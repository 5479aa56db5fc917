import swagger from '@fastify/swagger';
import { DONE } from '@merchant-payments/core/api';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Feature } from '@/lib/feature';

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
    let ping: Promise<unknown> | undefined;
    route('GET /health', async () => {
      // Callers share one query, because anybody may ask. The embedded database is up whenever the process is.
      if (context.config.DATABASE_URL)
        await (ping ??= context.pool.query('select').finally(() => (ping = undefined)));
      return DONE;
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
