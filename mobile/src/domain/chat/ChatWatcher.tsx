import type { ErrorCode } from '@merchant-payments/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { navigationRef } from '@/lib/address';
import { notificationTexts } from '@/constants/texts/notifications';
import { useCall } from '@/lib/api/hooks';
import { setBadge } from '@/lib/badges';
import { sendLive, useLive, useLiveEvent } from '@/lib/live/events';
import { notify } from '@/lib/notifications/notify';
import { useUser } from '@/lib/session';
import { textsNow } from '@/lib/texts';
import { outbox, useOutbox } from './outbox';
import { addToThread, isInThread, markReadInThread, reloadThread, reloadUnread } from './thread-cache';

const RESEND_AFTER_MS = 10_000;

/** These say nothing against the message itself, so it stays pending and keeps its place in the queue. */
const PASSING: ErrorCode[] = ['unauthorized', 'rate_limited', 'unavailable'];

/** Sends the oldest pending message until it is answered, and only then the next, which keeps their order. */
function useOutboxSending(): void {
  const userId = useUser().id;
  const connected = useLive((live) => live.connected);
  const next = useOutbox(userId).find((message) => !message.refusal);

  useEffect(() => void outbox.load(userId), [userId, connected]);

  const send = useEffectEvent(() => {
    if (!next) return;
    const { clientId, body, transactionId, attachmentUrl } = next;
    sendLive('message:send', { clientId, body, transactionId, attachmentUrl });
  });
  const nextId = next?.clientId;
  useEffect(() => {
    if (!connected || !nextId) return;
    send();
    const timer = setInterval(() => send(), RESEND_AFTER_MS);
    return () => clearInterval(timer);
  }, [connected, nextId]);

  useLiveEvent('message:ack', async ({ clientId, id }) => {
    // The pending copy stays on screen until the stored one can take its place.
    if (!isInThread(id)) await reloadThread();
    await outbox.remove(userId, clientId);
  });
  useLiveEvent('message:error', ({ clientId, error }) => {
    if (clientId && !PASSING.includes(error.code)) void outbox.fail(userId, clientId, error);
  });
}

function useIncomingMessages(): void {
  const unread = useCall('GET /chat/unread', {}, { background: true }).data?.count ?? 0;
  const connected = useLive((live) => live.connected);
  useEffect(() => setBadge('chat', unread), [unread]);
  useEffect(() => {
    if (connected) void reloadThread();
  }, [connected]);
  useLiveEvent('resync', reloadThread);

  useLiveEvent('message:new', (message) => {
    addToThread(message);
    if (message.senderKind !== 'provider') return;
    void reloadUnread();
    if (focusManager.isFocused() && navigationRef.getCurrentRoute()?.name === 'chat') return;
    const title = textsNow(notificationTexts).chatReply;
    void notify('chat', {
      title,
      body: message.body || (message.attachment?.name ?? ''),
      to: { screen: 'chat' },
    });
  });
  useLiveEvent('read', (mark) => {
    markReadInThread(mark);
    if (mark.readerKind === 'unit') void reloadUnread();
  });
}

/** Chat goes on whichever screen shows: queued messages are sent, and replies are counted and announced. */
export function ChatWatcher(): null {
  useOutboxSending();
  useIncomingMessages();
  return null;
}
