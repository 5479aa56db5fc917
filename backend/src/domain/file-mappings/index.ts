import { DONE } from '@merchant-payments/core/api';
import type { Feature } from '@/lib/feature';
import { listMappings, removeMapping, saveMapping } from './mappings';

export const fileMappings: Feature = {
  routes: (route, context) => {
    route('GET /provider/file-mappings', async () => ({ items: await listMappings(context.db) }));
    route('PUT /provider/file-mappings/:name', ({ params, body }) => saveMapping(context, params.name, body));
    route('DELETE /provider/file-mappings/:name', async ({ params }) => {
      await removeMapping(context.db, params.name);
      return DONE;
    });
  },
};
