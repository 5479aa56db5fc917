import type { Feature } from '@/lib/feature';
import { addBranch, changeBranch, listBranches } from './branches';
import { changePayee } from './payee-changes';
import { addUnit, changePayoutDelay, changePayoutMode, listUnits, readUnit } from './units';

export const units: Feature = {
  routes: (route, context) => {
    const { db, clock } = context;
    route('GET /unit', ({ visible }) => readUnit(db, visible.unitId, clock.today()));
    route('PUT /unit/payout-mode', ({ viewer, body }) => changePayoutMode(context, viewer, body));
    route('GET /branches', ({ visible, query }) => listBranches(db, visible, query));
    route('PATCH /branches/:id', ({ params, body, ...asker }) =>
      changeBranch(context, asker, params.id, body),
    );

    route('POST /provider/units', ({ body }) => addUnit(context, body));
    route('GET /provider/units', ({ query }) => listUnits(context, query));
    route('PATCH /provider/units/:id', ({ params, body }) =>
      changePayoutDelay(context, params.id, body.payoutDelayDays),
    );
    route('POST /provider/branches', ({ body }) => addBranch(context, body));
    route('GET /provider/branches', ({ visible, query }) => listBranches(db, visible, query));
    route('PATCH /provider/branches/:id', ({ params, body }) => changePayee(context, params.id, body));
  },
};
