import type { ErrorBody } from '@merchant-payments/core';
import { clientId, messageDraft, readMark, threadAddress } from '@merchant-payments/core/api';
import pLimit from 'p-limit';
import { z } from 'zod';
import { requireAccess } from '@/domain/live/access';
import type { Context } from '@/lib/context';
import { invalidInput, Refusal, refuse } from '@/lib/errors';
import { type ClientSocket, hubOf } from '@/lib/sockets/hub';
import { perMinute } from '@/lib/sockets/rate';
import { reportRefusal } from '@/lib/sockets/refusals';
import { visibleTo } from '@/lib/visibility';
import { sendMessage } from './messages';
import { addressedThread, markRead, type Thread, threadRooms } from './threads';

/** Also the most events of one socket that may wait for their turn. */
const EVENTS_A_MINUTE = { unit: 300, provider: 6000 };

const withClientId = z.object({ clientId });

function parse<Value>(schema: z.ZodType<Value>, payload: unknown): Value {
  const parsed = schema.safeParse(payload);
  if (!parsed.success) throw new Refusal(invalidInput(parsed.error, 'message'));
  return parsed.data;
}

/** Answers one socket's chat events, one after another so that its messages keep their order. */
export function serveChat(context: Context, socket: ClientSocket): void {
  const { viewer } = socket.data;
  const side = viewer ? 'unit' : 'provider';
  const isWithinRate = perMinute(EVENTS_A_MINUTE[side]);
  const inTurn = pLimit(1);

  /** A user writes in their own thread, whatever the payload says. The provider names one. */
  const inThread = (payload: unknown, work: (thread: Thread) => Promise<void> | void): Promise<void> => {
    if (!isWithinRate() || inTurn.pendingCount >= EVENTS_A_MINUTE[side]) refuse('rate_limited');
    const address = viewer ?? parse(threadAddress, payload);
    return inTurn(async () => {
      await requireAccess(context, socket);
      await work(await (viewer ? visibleTo(context.db, viewer) : addressedThread(context.db, address)));
    });
  };

  const send = async (payload: unknown): Promise<void> => {
    const draft = parse(messageDraft, payload);
    return inThread(payload, async (thread) => {
      const { id } = await sendMessage(context, thread, { userId: viewer?.id ?? null }, draft);
      socket.emit('message:ack', { clientId: draft.clientId, id });
    });
  };

  const read = async (payload: unknown): Promise<void> => {
    const { position } = readMark.safeParse(payload).data ?? {};
    return inThread(payload, (thread) => markRead(context, thread, side, position));
  };

  const typing = async (payload: unknown): Promise<void> =>
    inThread(
      payload,
      (thread) => void socket.to(threadRooms(thread)).emit('typing', { ...thread, senderKind: side }),
    );

  const run = (work: Promise<void>, onRefusal?: (error: ErrorBody) => void): void =>
    hubOf(context).track(
      work.catch((error) => {
        const refusal = reportRefusal(context, error);
        onRefusal?.(refusal);
      }),
    );

  socket.on('read', (payload) => run(read(payload)));
  socket.on('typing', (payload) => run(typing(payload)));
  socket.on('message:send', (payload) => {
    const sentId = withClientId.safeParse(payload).data?.clientId ?? null;
    run(send(payload), (error) => socket.emit('message:error', { clientId: sentId, error }));
  });
}
