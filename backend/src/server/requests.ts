import { errorBody } from '@merchant-payments/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '@/lib/context';
import { Refusal } from '@/lib/errors';
import { metricsOf } from './metrics';

const OVERLOADED = new Refusal(errorBody('unavailable'));
/** nginx's code for a caller that hung up before its reply. */
const CALLER_LEFT = 499;

/** A reply that is queued behind another on its connection never hears that the connection has closed. */
function whenOver({ socket }: FastifyRequest, { raw }: FastifyReply, listener: () => void): void {
  if (raw.socket) return void raw.once('close', listener);
  socket.setMaxListeners(0).once('close', listener);
  raw.once('socket', () => {
    socket.off('close', listener);
    raw.once('close', listener);
  });
}

/** Gives each request an id, a line in the log and a metric, and turns away those beyond the limit before any work. */
export function watchRequests(app: FastifyInstance, context: Context): void {
  const { config, log } = context;
  const { requests } = metricsOf(context);
  let inFlight = 0;

  const finish = (request: FastifyRequest, reply: FastifyReply, startedAtMs: number): void => {
    inFlight--;
    // The route's pattern and never its address, which may hold a token, a signature or a card's digits.
    const route = request.routeOptions.url ?? 'none';
    const status = reply.raw.headersSent ? reply.statusCode : CALLER_LEFT;
    const durationMs = performance.now() - startedAtMs;
    requests.observe({ method: request.method, route, status }, durationMs / 1000);
    const line = {
      reqId: request.id,
      method: request.method,
      route,
      status,
      ms: Math.round(durationMs),
      userId: request.viewer?.id,
    };
    log[status < 400 && route.startsWith('/api/health') ? 'debug' : 'info'](line, 'request');
  };

  app.addHook('onRequest', (request, reply, done) => {
    const startedAtMs = performance.now();
    inFlight++;
    reply.header('x-request-id', request.id);
    whenOver(request, reply, () => finish(request, reply, startedAtMs));
    done(
      inFlight > config.MAX_REQUESTS_IN_FLIGHT && request.url !== '/api/health/live' ? OVERLOADED : undefined,
    );
  });
}
