import type { Feature } from '@/lib/feature';
import { listFeeChanges, listRepricings, readRepricing } from './read-repricings';
import { repricings } from './reprice';
import { addFeeRule, listFeeRules } from './rules';

export const fees: Feature = {
  jobs: [repricings],
  routes: (route, context) => {
    route('GET /fee-rules', ({ visible, query }) => listFeeRules(context.db, visible, query));
    route('GET /repricings', ({ visible, query }) => listRepricings(context.db, visible, query));
    route('GET /repricings/:id', ({ visible, params }) => readRepricing(context.db, visible, params.id));
    route('GET /repricings/:id/payments', ({ visible, params, query }) =>
      listFeeChanges(context.db, visible, params.id, query),
    );
    route('POST /provider/fee-rules', ({ body }) => addFeeRule(context, body));
    route('GET /provider/fee-rules', ({ visible, query }) => listFeeRules(context.db, visible, query));
  },
};
