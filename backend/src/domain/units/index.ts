import { matching } from '@/lib/database/filters';
import type { Feature } from '@/lib/feature';
import { within } from '@/lib/visibility';
import { addBranch, changeBankAccount, changeBranch, listBranches } from './branches';
import { addUnit, changePayoutMode, listUnits, readUnit } from './units';

export const units: Feature = {
  routes: (route, context) => {
    const { db, clock } = context;
    route('GET /unit', ({ visible }) => readUnit(db, visible.unitId, clock.today()));
    route('PUT /unit/payout-mode', ({ viewer, body }) => changePayoutMode(context, viewer, body.mode));
    route('GET /branches', ({ visible, query }) =>
      listBranches(db, within(visible, 'branches', 'id'), query),
    );
    route('PATCH /branches/:id', ({ params, body, ...asker }) =>
      changeBranch(context, asker, params.id, body),
    );

    route('POST /provider/units', ({ body }) => addUnit(context, body));
    route('GET /provider/units', ({ query }) => listUnits(context, query));
    route('POST /provider/branches', ({ body }) => addBranch(context, body));
    route('GET /provider/branches', ({ query: { unitId, mid, ...paging } }) =>
      listBranches(db, matching({ unitId, mid }), paging),
    );
    route('PATCH /provider/branches/:id', ({ params, body }) =>
      changeBankAccount(context, params.id, body.bankAccount),
    );
  },
};
