import type { Feature } from '@/lib/feature';
import { bankCalls, stopBankCalls } from './bank-calls';
import { listProviderRefunds, listRefunds, readRefund } from './read';
import { requestRefund } from './request';
import { recordOutcome } from './settle';

export const refunds: Feature = {
  jobs: [bankCalls],
  setUp: (app, context) => {
    app.addHook('preClose', () => stopBankCalls(context));
  },
  routes: (route, context) => {
    const { db, preparedDb } = context;
    route('POST /refunds', ({ viewer, visible, headers, body }) =>
      requestRefund(context, { ...body, key: headers['idempotency-key'], viewer, visible }),
    );
    route('GET /refunds', ({ viewer, visible, query }) => listRefunds(db, viewer, visible, query));
    route('GET /refunds/:id', ({ visible, params }) => readRefund(preparedDb, visible, params.id));
    route('GET /provider/refunds', ({ query }) => listProviderRefunds(context, query));
    route('POST /provider/refunds/:id/outcome', ({ params, body }) =>
      recordOutcome(context, params.id, body),
    );
  },
};
