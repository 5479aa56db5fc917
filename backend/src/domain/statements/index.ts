import type { Feature } from '@/lib/feature';
import { readContents } from './contents';
import { sendStatement } from './download';
import { listStatements, readStatement } from './read';
import { addRemark } from './remarks';

/** They are issued by the close of the day. */
export const statements: Feature = {
  routes: (route, context) => {
    for (const name of ['GET /statements', 'GET /provider/statements'] as const)
      route(name, ({ visible, query }) => listStatements(context.db, visible, query));
    route('GET /statements/:id', ({ visible, params }) => readStatement(context, visible, params.id));
    for (const name of ['GET /statements/:id/contents', 'GET /provider/statements/:id'] as const)
      route(name, ({ visible, params }) => readContents(context, visible, params.id));
    for (const name of ['GET /statements/:id/file', 'GET /provider/statements/:id/file'] as const)
      route(name, ({ visible, params, query, reply }) =>
        sendStatement(context, visible, params.id, query, reply),
      );

    route('POST /statements/:id/confirm', ({ visible, viewer, params, body }) =>
      addRemark(context, visible, params.id, { kind: 'confirmation', author: viewer, ...body }),
    );
    route('POST /statements/:id/dispute', ({ visible, viewer, params, body }) =>
      addRemark(context, visible, params.id, { kind: 'dispute', author: viewer, ...body }),
    );
    route('POST /provider/statements/:id/reply', ({ visible, params, body }) =>
      addRemark(context, visible, params.id, { kind: 'reply', ...body }),
    );
  },
};
