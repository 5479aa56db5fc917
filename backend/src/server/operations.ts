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
    route('GET /health', () => DONE);
    route('GET /openapi.json', ({ request }) => request.server.swagger());
    route('POST /provider/jobs/:name/run', async ({ params }) => {
      await context.jobs.run(params.name);
      return DONE;
    });
  },
};
