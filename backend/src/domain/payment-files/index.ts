import type { Feature } from '@/lib/feature';
import { loadPaymentFile } from './load';

export const paymentFiles: Feature = {
  routes: (route, context) => {
    route('POST /provider/payment-files', ({ request, query }) =>
      loadPaymentFile(context, request.raw, query),
    );
  },
};
