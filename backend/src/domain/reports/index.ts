import type { Feature } from '@/lib/feature';
import { dailySummary } from './daily-summary';
import { dashboard } from './dashboard';

export const reports: Feature = {
  routes: (route, { db }) => {
    route('GET /dashboard', ({ visible, query }) => dashboard(db, visible, query));
    route('GET /daily-summary', async ({ visible, query }) => ({
      items: await dailySummary(db, visible, query),
    }));
  },
};
