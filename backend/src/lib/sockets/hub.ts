import type { Socket as TcpSocket } from 'node:net';
import type { EventsFromServer, EventsToServer } from '@merchant-payments/core/api';
import type { FastifyInstance } from 'fastify';
import { Server, type Socket } from 'socket.io';
import { type Context, perServer } from '../context';
import type { Viewer } from '../visibility';
import { type Cluster, joinCluster } from './cluster';

/** A larger packet closes its socket. */
const MAX_PACKET_BYTES = 256 * 1024;
const AUTHENTICATE_WITHIN_MS = 10_000;
const EVENT_PACKET = 2;

/** Nothing that a client sends is trusted to have its declared type. */
type Unchecked = Record<keyof EventsToServer, (payload: unknown) => void>;

interface SocketData {
  /** Undefined for the provider's console. */
  viewer: Viewer | undefined;
}

export type ClientSocket = Socket<Unchecked, EventsFromServer, Record<string, never>, SocketData>;

/** This server's sockets, and the way to those of the other servers. */
class Hub {
  readonly io: Server<Unchecked, EventsFromServer, Record<string, never>, SocketData>;
  readonly #cluster: Cluster | undefined;
  readonly #inFlight = new Set<Promise<unknown>>();
  #isClosing = false;

  constructor(context: Context) {
    this.#cluster = context.config.DATABASE_URL
      ? joinCluster(context, () => this.io.local.emit('resync'))
      : undefined;
    this.io = new Server({
      adapter: this.#cluster?.adapter,
      serveClient: false,
      maxHttpBufferSize: MAX_PACKET_BYTES,
      connectTimeout: AUTHENTICATE_WITHIN_MS,
      allowRequest: (_request, answer) => answer(null, !this.#isClosing),
    });
  }

  /** Sends an event to rooms on every server. Events that are awaited one by one leave in that order. */
  async send<Event extends keyof EventsFromServer>(
    rooms: string[],
    event: Event,
    ...payload: Parameters<EventsFromServer[Event]>
  ): Promise<void> {
    // `io.emit` does the same but drops the promise, and two NOTIFYs on two connections can overtake each other.
    await this.io.sockets.adapter.broadcast(
      { type: EVENT_PACKET, data: [event, ...payload] },
      { rooms: new Set(rooms), except: new Set() },
    );
  }

  /** Closes the room's sockets here at once, and on the other servers as soon as they hear. */
  disconnect(room: string): void {
    this.io.local.in(room).disconnectSockets(true);
    this.io.in(room).disconnectSockets(true);
  }

  /** The server lets this work finish before it closes the database. The work must not reject. */
  track(work: Promise<void>): void {
    this.#inFlight.add(work);
    void work.then(() => this.#inFlight.delete(work));
  }

  attach(app: FastifyInstance): void {
    this.io.attach(app.server);
    const upgraded = new Set<TcpSocket>();
    app.server.on('upgrade', (_request, connection: TcpSocket) => {
      upgraded.add(connection);
      connection.once('close', () => upgraded.delete(connection));
    });
    // Only the transport is closed, which tells a client to connect again, to whichever server is up.
    app.addHook('preClose', async () => {
      this.#isClosing = true;
      this.io.engine.close();
      // A phone that has lost its signal would hold the server for half a minute by not answering the goodbye.
      for (const connection of upgraded) connection.destroySoon();
      await Promise.all(this.#inFlight);
    });
    app.addHook('onClose', async () => {
      await this.io.sockets.adapter.close();
      this.#cluster?.close();
    });
  }
}

export const hubOf = perServer((context) => new Hub(context));
