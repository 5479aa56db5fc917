import type { FastifyInstance } from 'fastify';
import type { Context } from '@/lib/context';
import type { Feature } from '@/lib/feature';
import { hubOf } from '@/lib/sockets/hub';
import { reportRefusal } from '@/lib/sockets/refusals';
import { roomsOf, sessionRoom, userRoom } from '@/lib/sockets/rooms';
import { closeLapsed, identify, limitSockets } from './access';
import { relayChanges } from './changes';

const SWEEP_EVERY_MS = 2000;

function admitSockets(context: Context): void {
  const { io } = hubOf(context);
  io.use(async (socket, next) => {
    try {
      socket.data.viewer = await identify(context, socket);
      next();
    } catch (error) {
      const body = reportRefusal(context, error);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });
  io.on('connection', (socket) => {
    const { viewer } = socket.data;
    void socket.join(roomsOf(viewer));
    if (viewer) limitSockets(context, viewer);
  });
}

/** An event closes sockets at once. The sweep finds sessions that ran out, and events lost while the database was down. */
function dismissSockets(app: FastifyInstance, context: Context): void {
  const hub = hubOf(context);
  context.events.on('accessEnded', ({ userId, sessionId }) =>
    hub.disconnect(sessionId ? sessionRoom(sessionId) : userRoom(userId)),
  );
  let isSweeping = false;
  const sweep = async (): Promise<void> => {
    isSweeping = true;
    await closeLapsed(context, [...hub.io.sockets.sockets.values()]).catch((error) =>
      reportRefusal(context, error),
    );
    isSweeping = false;
  };
  const timer = setInterval(() => isSweeping || hub.track(sweep()), SWEEP_EVERY_MS).unref();
  app.addHook('preClose', async () => clearInterval(timer));
}

/** Who may hold a socket, for how long, and what they are told of changes. Chat adds its events to the same sockets. */
export const live: Feature = {
  setUp: (app, context) => {
    hubOf(context).attach(app);
    admitSockets(context);
    dismissSockets(app, context);
    relayChanges(context);
  },
};
