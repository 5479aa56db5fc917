import { DONE } from '@merchant-payments/core/api';
import type { Feature } from '@/lib/feature';
import { autoCancel } from './auto-cancel';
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
  },
};
