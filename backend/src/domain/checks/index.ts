import type { Feature } from '@/lib/feature';
import { wholeUnit } from '@/lib/visibility';
import { autoCheck } from './auto-check';
import { listBankFiles, loadBankFile, withdrawBankFile } from './bank-files';
import { getDiscrepancy, listDiscrepancies, resolveDiscrepancy } from './discrepancies';
import { getRecon, summarizeOpen } from './recon';

export const checks: Feature = {
  jobs: [autoCheck],
  routes: (route, context) => {
    const { db } = context;
    route('GET /recon', ({ visible, query }) => getRecon(db, visible, query));
    route('GET /discrepancies', ({ visible, query }) => listDiscrepancies(db, visible, query));
    route('GET /discrepancies/open', ({ visible }) => summarizeOpen(db, visible));
    route('GET /discrepancies/:id', ({ visible, params }) => getDiscrepancy(db, visible, params.id));
    route('POST /discrepancies/:id/resolve', ({ viewer, visible, params, body }) =>
      resolveDiscrepancy(context, { viewer, visible }, params.id, body.note),
    );
    route('GET /provider/discrepancies', ({ query }) =>
      listDiscrepancies(db, query.unitId ? wholeUnit(query.unitId) : undefined, query),
    );
    route('POST /provider/bank-files', ({ request, query }) => loadBankFile(context, request.raw, query));
    route('GET /provider/bank-files', ({ query }) => listBankFiles(db, query));
    route('DELETE /provider/bank-files/:id', ({ params }) => withdrawBankFile(context, params.id));
  },
};
