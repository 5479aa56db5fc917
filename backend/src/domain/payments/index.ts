import { DONE } from '@merchant-payments/core/api';
import type { Feature } from '@/lib/feature';
import { autoCancel } from './auto-cancel';
import { listFailureCodes, removeFailureCode, setFailureCode } from './failure-codes';
import { takeReports } from './intake';
import { orderReversal } from './order-reversal';

export const payments: Feature = {
  jobs: [autoCancel],
  routes: (route, context) => {
    route('POST /provider/payments', async ({ body }) => ({
      results: await takeReports(context, body.payments),
    }));
    route('POST /provider/payments/:gatewayRef/reversal', async ({ params }) => {
      await orderReversal(context, params.gatewayRef);
      return DONE;
    });
    route('GET /provider/failure-codes', async () => ({ items: await listFailureCodes(context.db) }));
    route('PUT /provider/failure-codes/:code', ({ params, body }) =>
      setFailureCode(context.db, params.code, body),
    );
    route('DELETE /provider/failure-codes/:code', async ({ params }) => {
      await removeFailureCode(context.db, params.code);
      return DONE;
    });
  },
};
