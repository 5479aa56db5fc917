import type { ErrorBody } from '@merchant-payments/core';
import type { ChatMessage } from '@merchant-payments/core/api';
import { create } from 'zustand';
import { changeKeptList } from '@/lib/user-storage';

export type MessageContent = Pick<
  ChatMessage,
  'body' | 'transactionId' | 'transaction' | 'attachmentUrl' | 'attachment'
>;

/** A message that the server has not acknowledged. With a `refusal` it has failed, and waits for the user. */
export interface Unsent extends MessageContent {
  clientId: string;
  sentAt: string;
  refusal?: ErrorBody;
}

const KEY = 'chat-outbox';
const NONE: Unsent[] = [];

const useOutboxes = create<Record<string, Unsent[]>>(() => ({}));

async function change(userId: string, apply: (messages: Unsent[]) => Unsent[]): Promise<void> {
  useOutboxes.setState({ [userId]: await changeKeptList(userId, KEY, apply) });
}

const without = (messages: Unsent[], clientId: string): Unsent[] =>
  messages.filter((message) => message.clientId !== clientId);

export const outbox = {
  load: (userId: string): Promise<void> => change(userId, (messages) => messages),

  /** Also how a failed message is retried: it goes to the back, as pending, under the same `clientId`. */
  add: (userId: string, message: Unsent): Promise<void> =>
    change(userId, (messages) => [
      ...without(messages, message.clientId),
      { ...message, refusal: undefined },
    ]),

  remove: (userId: string, clientId: string): Promise<void> =>
    change(userId, (messages) => without(messages, clientId)),

  fail: (userId: string, clientId: string, refusal: ErrorBody): Promise<void> =>
    change(userId, (messages) =>
      messages.map((message) => (message.clientId === clientId ? { ...message, refusal } : message)),
    ),
};

/** The user's unsent messages, oldest first. */
export function useOutbox(userId: string): Unsent[] {
  return useOutboxes((outboxes) => outboxes[userId] ?? NONE);
}
