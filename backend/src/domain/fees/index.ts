import { matching } from '@/lib/database/filters';
import type { Feature } from '@/lib/feature';
import { within } from '@/lib/visibility';
import { addFeeRule, listFeeRules } from './rules';

export const fees: Feature = {
  routes: (route, context) => {
    route('GET /fee-rules', ({ visible, query }) =>
      listFeeRules(context.db, within(visible, 'feeRules'), query),
    );
    route('POST /provider/fee-rules', ({ body }) => addFeeRule(context, body));
    route('GET /provider/fee-rules', ({ query: { unitId, branchId, ...paging } }) =>
      listFeeRules(context.db, matching({ unitId, branchId }), paging),
    );
  },
};
