import type { Feature } from '@/lib/feature';
import { autoCheck } from './auto-check';
import { listBankFiles, loadBankFile, withdrawBankFile } from './bank-files';
import { close, comment, resolveOne } from './cases';
import { getCase, listDiscrepancies, summarizeOpen, totalDiscrepancies } from './discrepancies';
import { getCaseForProvider, listForProvider } from './provider-view';
import { getRecon } from './recon';

export const checks: Feature = {
  jobs: [autoCheck],
  routes: (route, context) => {
    const { db } = context;
    route('GET /recon', ({ visible, query }) => getRecon(context, visible, query));
    route('GET /discrepancies', ({ visible, query }) => listDiscrepancies(db, visible, query));
    route('GET /discrepancies/totals', ({ visible, query }) => totalDiscrepancies(db, visible, query));
    route('GET /discrepancies/open', ({ visible }) => summarizeOpen(db, visible));
    route('GET /discrepancies/:id', ({ visible, params }) => getCase(db, visible, params.id));
    route('POST /discrepancies/:id/resolve', ({ viewer, visible, params, body }) =>
      resolveOne(context, { userId: viewer.id, visible }, params.id, body.note),
    );
    route('POST /discrepancies/resolve', ({ viewer, visible, body }) =>
      close(context, { userId: viewer.id, visible }, body.ids, body.note),
    );
    route('POST /discrepancies/comments', ({ viewer, visible, headers, body: { ids, body } }) =>
      comment(context, { userId: viewer.id, visible }, ids, {
        body,
        turn: 'provider',
        idempotencyKey: headers['idempotency-key'],
      }),
    );
    route('GET /provider/discrepancies', ({ visible, query }) => listForProvider(context, visible, query));
    route('GET /provider/discrepancies/:id', ({ visible, params }) =>
      getCaseForProvider(context, visible, params.id),
    );
    route('POST /provider/discrepancies/comments', ({ visible, headers, body: { ids, body, keepTurn } }) =>
      comment(context, { userId: null, visible }, ids, {
        body,
        turn: keepTurn ? 'provider' : 'merchant',
        idempotencyKey: headers['idempotency-key'],
      }),
    );
    route('POST /provider/discrepancies/close', ({ visible, body }) =>
      close(context, { userId: null, visible }, body.ids, body.note),
    );
    route('POST /provider/bank-files', ({ request, query }) => loadBankFile(context, request.raw, query));
    route('GET /provider/bank-files', ({ query }) => listBankFiles(db, query));
    route('DELETE /provider/bank-files/:id', ({ params }) => withdrawBankFile(context, params.id));
  },
};
