import type { EventsFromServer, EventsToServer } from '@merchant-payments/core/api';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import type { LiveSocket } from './socket';

/** Written only by domain/live. */
export const useLive = create<{ socket?: LiveSocket; connected: boolean }>(() => ({ connected: false }));

/** Hears one of the server's events for as long as the component is mounted, through any reconnection. */
export function useLiveEvent<Event extends keyof EventsFromServer>(
  event: Event,
  listener: EventsFromServer[Event],
): void {
  const socket = useLive((live) => live.socket);
  const hear = useEffectEvent(listener as (payload: unknown) => void);
  useEffect(() => {
    const relay = ((payload: unknown) => hear(payload)) as never;
    socket?.on(event, relay);
    return () => void socket?.off(event, relay);
  }, [socket, event]);
}

/** Sends an event if the socket is connected. Nothing is buffered: what must arrive is queued by its sender. */
export function sendLive<Event extends keyof EventsToServer>(
  event: Event,
  ...payload: Parameters<EventsToServer[Event]>
): void {
  const { socket } = useLive.getState();
  if (socket?.connected) socket.emit(event, ...(payload as never));
}
