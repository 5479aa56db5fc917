import type { Feature } from '@/lib/feature';
import { addAdjustment } from './adjustments';
import { closeDay } from './close-day';
import { readPayout } from './detail';
import { listPayoutItems, totalPayoutItems } from './items';
import { listPayouts, totalPayouts } from './list';
import { payoutOutlook } from './outlook';
import { listPayable } from './payable';
import { payoutStatement } from './statement';

export const payouts: Feature = {
  jobs: [closeDay],
  routes: (route, context) => {
    const { db, preparedDb, clock } = context;
    route('GET /settlements', ({ visible, query }) => listPayouts(preparedDb, visible, query, clock.today()));
    route('GET /settlements/totals', ({ visible, query }) => totalPayouts(db, visible, query, clock.today()));
    route('GET /settlements/statement', ({ visible, query }) =>
      payoutStatement(db, visible, query, clock.today()),
    );
    route('GET /settlements/outlook', ({ visible }) => payoutOutlook(db, visible, clock.today()));
    route('GET /settlements/:id', ({ visible, params }) => readPayout(db, visible, params.id, clock.today()));
    route('GET /settlements/:id/items', ({ visible, params, query }) =>
      listPayoutItems(db, visible, params.id, query, clock.today()),
    );
    route('GET /settlements/:id/items/totals', ({ visible, params, query }) =>
      totalPayoutItems(db, visible, params.id, query, clock.today()),
    );

    route('GET /provider/settlements', ({ visible, query }) =>
      listPayable(db, visible, query, clock.today()),
    );
    route('POST /provider/adjustments', ({ headers, body }) =>
      addAdjustment(context, headers['idempotency-key'], body),
    );
  },
};
