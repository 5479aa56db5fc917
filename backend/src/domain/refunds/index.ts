import type { Feature } from '@/lib/feature';
import { readAllowance } from './allowance';
import { askForApproval } from './approvals/ask';
import { approve, decline, withdraw } from './approvals/decide';
import { listApprovals, readApproval } from './approvals/read';
import { bankCalls, stopBankCalls } from './bank-calls';
import { listRefunds, totalRefunds } from './list';
import { listProviderRefunds, readRefund } from './read';
import { requestRefund } from './request';
import { returnRefund } from './return';
import { recordOutcome } from './settle';
import { withdrawKey } from './withdraw-key';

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
    route('GET /refunds/totals', ({ visible, query }) => totalRefunds(db, visible, query));
    route('GET /refunds/:id', ({ visible, params }) => readRefund(preparedDb, visible, params.id));
    route('DELETE /refund-keys/:key', async ({ viewer, params }) => ({
      refund: await withdrawKey(context, viewer, params.key),
    }));

    route('GET /refund-allowance', ({ viewer, visible }) => readAllowance(context, viewer, visible));
    route('POST /refund-approvals', ({ viewer, visible, headers, body }) =>
      askForApproval(context, { ...body, key: headers['idempotency-key'], viewer, visible }),
    );
    route('GET /refund-approvals', (input) => listApprovals(context, input, input.query));
    route('GET /refund-approvals/:id', (input) => readApproval(context, db, input, input.params.id));
    route('POST /refund-approvals/:id/approve', (input) =>
      approve(context, input, input.params.id, input.body.password),
    );
    route('POST /refund-approvals/:id/decline', (input) =>
      decline(context, input, input.params.id, input.body.reason),
    );
    route('POST /refund-approvals/:id/withdraw', (input) => withdraw(context, input, input.params.id));

    route('GET /provider/refunds', ({ visible, query }) => listProviderRefunds(context, visible, query));
    route('POST /provider/refunds/:id/return', ({ params, body }) =>
      returnRefund(context, params.id, body.reason),
    );
    route('POST /provider/refunds/:id/outcome', ({ params, body }) =>
      recordOutcome(context, params.id, body),
    );
  },
};
