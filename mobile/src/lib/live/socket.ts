import type { EventsFromServer, EventsToServer } from '@merchant-payments/core/api';
import type { Socket } from 'socket.io-client';
import { SERVER_URL } from '../api/server';
import { tokens } from '../api/tokens';

export type LiveSocket = Socket<EventsFromServer, EventsToServer>;

/** A socket that is not yet connected. The library is loaded here, after the first screen. */
export async function createSocket(): Promise<LiveSocket> {
  const { io } = await import('socket.io-client');
  return io(SERVER_URL || '/', {
    // Long polling would need every request to reach the same server.
    transports: ['websocket'],
    auth: (give) => give({ token: tokens.access() }),
    autoConnect: false,
    forceNew: true,
  });
}
