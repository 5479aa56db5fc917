import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { DONE } from '@merchant-payments/core/api';
import type { Feature } from '@/lib/feature';
import { hubOf } from '@/lib/sockets/hub';
import { deleteUnsentAttachments, sendAttachment, storeAttachment, UPLOAD_LIMITS } from './attachments';
import { listMessages, sendMessage } from './messages';
import { serveChat } from './socket';
import { addressedThread, countUnread, listThreads, markRead } from './threads';

export const chat: Feature = {
  setUp: async (app, context) => {
    await app.register(multipart, { limits: UPLOAD_LIMITS });
    hubOf(context).io.on('connection', (socket) => serveChat(context, socket));
  },
  jobs: [{ name: 'chat-uploads', cron: '30 3 * * *', run: deleteUnsentAttachments }],
  routes: (route, context) => {
    const { db } = context;
    route('GET /chat/messages', ({ visible, query }) => listMessages(context, visible, query));
    route('GET /chat/unread', ({ visible }) => countUnread(db, visible));
    route('POST /chat/attachments', ({ visible, request }) => storeAttachment(context, visible, request));
    route('GET /chat/attachments/:id', ({ params, request, reply }) =>
      sendAttachment(context, request.viewer, params.id, reply),
    );

    route('GET /provider/chat/threads', ({ visible, query }) => listThreads(db, visible, query));
    route('GET /provider/chat/messages', async ({ query }) =>
      listMessages(context, await addressedThread(db, query), query),
    );
    route('POST /provider/chat/messages', async ({ body }) => {
      const draft = { ...body, clientId: body.clientId ?? randomUUID() };
      return sendMessage(context, await addressedThread(db, body), { userId: null }, draft);
    });
    route('POST /provider/chat/read', async ({ body }) => {
      await markRead(context, await addressedThread(db, body), 'provider', body.position);
      return DONE;
    });
    route('POST /provider/chat/attachments', async ({ query, request }) =>
      storeAttachment(context, await addressedThread(db, query), request),
    );
  },
};
