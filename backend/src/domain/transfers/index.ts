import { matching } from '@/lib/database/filters';
import type { Feature } from '@/lib/feature';
import { markPayoutPaid } from './by-hand';
import { listTransfers, readTransfer, totalTransfers } from './merchant-view';
import { correctPaidOn, correctReference, markTransferPaid, markTransferReturned } from './outcomes';
import { recordResults } from './results';
import { listRuns, startRun, takeBankFile } from './runs';
import { BANK_AMOUNT, pageOfTransfers, selectForProvider, withStatus } from './select';

export const transfers: Feature = {
  routes: (route, context) => {
    const { db, clock } = context;
    route('GET /transfers/totals', ({ visible, query }) => totalTransfers(db, visible, query));
    route('GET /transfers', ({ visible, query }) => listTransfers(db, visible, query));
    route('GET /transfers/:id', ({ visible, params }) => readTransfer(db, visible, params.id, clock.today()));

    route('POST /provider/payout-runs', ({ headers, body }) =>
      startRun(context, headers['idempotency-key'], body?.unitId ?? null),
    );
    route('GET /provider/payout-runs', ({ query }) => listRuns(db, query));
    route('POST /provider/payout-runs/:id/file', async ({ params, body, reply }) => {
      const file = await takeBankFile(context, params.id, body?.again ?? false);
      return reply.type('text/csv; charset=utf-8').send(file);
    });
    route('GET /provider/transfers', async ({ visible, query: { runId, ...filter } }) => {
      const chosen = selectForProvider(db, visible).where(matching({ runId }));
      const page = await pageOfTransfers(chosen, BANK_AMOUNT, filter);
      return { ...page, items: page.items.map(withStatus) };
    });
    route('POST /provider/transfers/:id/paid', ({ params, body }) =>
      markTransferPaid(context, params.id, body),
    );
    route('POST /provider/transfers/:id/returned', ({ params, body }) =>
      markTransferReturned(context, params.id, body.reason),
    );
    route('POST /provider/transfers/:id/reference', ({ params, body }) =>
      correctReference(context, params.id, body),
    );
    route('POST /provider/transfers/:id/paid-on', ({ params, body }) =>
      correctPaidOn(context, params.id, body),
    );
    route('POST /provider/transfer-results', ({ body }) => recordResults(context, body));
    route('POST /provider/settlements/:id/paid', ({ params, body }) =>
      markPayoutPaid(context, params.id, body),
    );
  },
};
