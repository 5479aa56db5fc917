import { DONE } from '@merchant-payments/core/api';
import type { Feature } from '@/lib/feature';
import { answerChargeback } from './answer';
import { chargebackDeadlines } from './deadlines';
import { addEvidence, removeEvidence, sendEvidence } from './evidence';
import { listChargebacks, readChargeback, readProviderChargeback } from './read';
import { decideChargeback, recordChargeback } from './record';
import { summariseChargebacks, totalChargebacks } from './totals';

export const chargebacks: Feature = {
  jobs: [chargebackDeadlines],
  routes: (route, context) => {
    route('GET /chargebacks/totals', ({ visible, query }) => totalChargebacks(context, visible, query));
    route('GET /chargebacks', ({ visible, query }) => listChargebacks(context, visible, query));
    route('GET /chargebacks/summary', ({ visible, query }) => summariseChargebacks(context, visible, query));
    route('GET /chargebacks/:id', ({ visible, params }) => readChargeback(context, visible, params.id));
    route('POST /chargebacks/:id/accept', (input) =>
      answerChargeback(context, input, input.params.id, { response: 'accepted' }),
    );
    route('POST /chargebacks/:id/contest', (input) =>
      answerChargeback(context, input, input.params.id, { response: 'contested', ...input.body }),
    );
    route('POST /chargebacks/:id/attachments', ({ visible, params, request }) =>
      addEvidence(context, visible, params.id, request),
    );
    route('GET /chargebacks/:id/attachments/:fileId', async ({ visible, params, reply }) =>
      sendEvidence(context, await readChargeback(context, visible, params.id), params.fileId, reply),
    );
    route('DELETE /chargebacks/:id/attachments/:fileId', async ({ visible, params }) => {
      await removeEvidence(context, visible, params.id, params.fileId);
      return DONE;
    });

    route('POST /provider/chargebacks', ({ headers, body }) =>
      recordChargeback(context, headers['idempotency-key'], body),
    );
    route('GET /provider/chargebacks', ({ visible, query }) => listChargebacks(context, visible, query));
    route('GET /provider/chargebacks/:id', ({ params }) => readProviderChargeback(context, params.id));
    route('GET /provider/chargebacks/:id/attachments/:fileId', async ({ params, reply }) =>
      sendEvidence(context, await readProviderChargeback(context, params.id), params.fileId, reply),
    );
    route('POST /provider/chargebacks/:id/outcome', ({ params, body }) =>
      decideChargeback(context, params.id, body.outcome),
    );
  },
};
