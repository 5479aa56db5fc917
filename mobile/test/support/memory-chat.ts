import type { ErrorBody } from '@merchant-payments/core';
import type { ChatMessage, EventsFromServer, EventsToServer } from '@merchant-payments/core/api';
import { ADMIN, NOW } from './canned';

type Heard = EventsFromServer & { connect(): void; disconnect(reason: string): void };
type Listener = (payload: never) => void;

/** Takes the place of the app's socket, and plays the server's part in the same events. For component tests only. */
export class MemoryChat {
  connected = false;
  active = false;
  /** While set, every message is refused with it. */
  refuseWith: ErrorBody | undefined;
  /** While set, messages are stored but nothing comes back, as when a connection dies. */
  losesAnswers = false;
  private readonly listeners = new Map<keyof Heard, Set<Listener>>();

  /** `messages` is the in-memory API's thread. */
  constructor(private readonly messages: ChatMessage[]) {}

  on(event: keyof Heard, listener: Listener): void {
    this.listeners.set(event, (this.listeners.get(event) ?? new Set()).add(listener));
  }

  off(event: keyof Heard, listener: Listener): void {
    this.listeners.get(event)?.delete(listener);
  }

  connect(): void {
    this.connected = this.active = true;
    this.tell('connect');
  }

  disconnect(): void {
    this.connected = this.active = false;
    this.tell('disconnect', 'io client disconnect');
  }

  emit<Event extends keyof EventsToServer>(
    event: Event,
    ...[payload]: Parameters<EventsToServer[Event]>
  ): void {
    setTimeout(() => (this.server[event] as Listener)(payload as never));
  }

  /** Sends the app an event. */
  tell<Event extends keyof Heard>(event: Event, ...[payload]: Parameters<Heard[Event]>): void {
    for (const listener of this.listeners.get(event) ?? []) listener(payload as never);
  }

  /** The provider writes. */
  reply(body: string, fields: Partial<ChatMessage> = {}): void {
    this.tell('message:new', this.store({ body, senderKind: 'provider', senderUserId: null, ...fields }));
  }

  private readonly server: EventsToServer = {
    'message:send': (draft) => {
      const { clientId } = draft;
      if (this.refuseWith) return this.tell('message:error', { clientId, error: this.refuseWith });
      const earlier = this.messages.find((message) => message.clientId === clientId);
      const message = earlier ?? this.store(draft);
      if (this.losesAnswers) return;
      if (!earlier) this.tell('message:new', message);
      this.tell('message:ack', { clientId, id: message.id });
    },
    typing: () => undefined,
    read: ({ position = this.messages.length }) => {
      for (const message of this.messages) {
        if (message.senderKind === 'provider' && message.position <= position) message.readAt = NOW;
      }
      this.tell('read', { unitId: ADMIN.unitId, branchId: null, readerKind: 'unit', position, readAt: NOW });
    },
  };

  private store(fields: Partial<ChatMessage>): ChatMessage {
    const position = this.messages.length + 1;
    const message: ChatMessage = {
      id: `message-${position}`,
      clientId: `client-${position}`,
      unitId: ADMIN.unitId,
      branchId: null,
      position,
      senderKind: 'unit',
      senderUserId: ADMIN.id,
      senderName: null,
      automatic: false,
      body: '',
      attachmentUrl: null,
      attachment: null,
      transactionId: null,
      transaction: null,
      sentAt: NOW,
      readAt: null,
      localState: 'sent',
      ...fields,
    };
    this.messages.unshift({ ...message });
    return message;
  }
}
