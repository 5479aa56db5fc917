import type { Feature } from '@/lib/feature';
import { correctPayment } from './correct';

export const corrections: Feature = {
  routes: (route, context) => {
    route('POST /provider/payments/:gatewayRef/corrections', ({ params, headers, body }) =>
      correctPayment(context, { ...params, ...body, key: headers['idempotency-key'] }),
    );
  },
};
