import type { Feature } from '@/lib/feature';
import { transactionDetail } from './detail';
import { listProviderPayments, lookUpPayment } from './for-provider';
import { listTransactions } from './list';
import { packSearchJob } from './search/pack';
import { totalTransactions } from './totals';

export const transactions: Feature = {
  jobs: [packSearchJob],
  routes: (route, context) => {
    route('GET /transactions', ({ visible, query }) => listTransactions(context, visible, query));
    route('GET /transactions/totals', ({ visible, query }) => totalTransactions(context.db, visible, query));
    route('GET /transactions/:id', (input) => transactionDetail(context, input, input.params.id));
    route('GET /provider/payments', ({ query }) => listProviderPayments(context, query));
    route('GET /provider/payments/:gatewayRef', ({ params }) => lookUpPayment(context, params.gatewayRef));
  },
};
