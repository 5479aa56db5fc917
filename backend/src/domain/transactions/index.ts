import type { Feature } from '@/lib/feature';
import { transactionDetail } from './detail';
import { listTransactions } from './list';

export const transactions: Feature = {
  routes: (route, context) => {
    route('GET /transactions', ({ visible, query }) => listTransactions(context, visible, query));
    route('GET /transactions/:id', (input) => transactionDetail(context, input, input.params.id));
  },
};
