import type { Feature } from '@/lib/feature';
import { sendFile } from './download';
import { reconFilesJob } from './job';
import { linkedFile } from './links';
import { periodOfListing } from './lists/period';
import { listFiles, readFile } from './read';
import { requestFile } from './request';

export const reconFiles: Feature = {
  jobs: [reconFilesJob],
  routes: (route, context) => {
    route('POST /recon-files', ({ visible, viewer, body }) => requestFile(context, visible, viewer, body));
    route('POST /exports', async ({ visible, viewer, body }) =>
      requestFile(context, visible, viewer, {
        ...body,
        ...(await periodOfListing(context, visible, body.listing)),
      }),
    );
    route('GET /recon-files', ({ visible, viewer, query }) =>
      listFiles(context, visible, query, query.links ? viewer : undefined),
    );
    route('GET /recon-files/:id', ({ visible, viewer, params }) =>
      readFile(context, visible, viewer, params.id),
    );
    route('GET /recon-files/:id/download', async ({ params, query, reply }) =>
      sendFile(context.config, await linkedFile(context, params.id, query), reply),
    );
  },
};
