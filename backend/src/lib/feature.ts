import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Route } from './http/router';
import type { Job } from './jobs/job';

/** What one domain adds to the server. */
export interface Feature {
  routes?: (route: Route, context: Context) => void;
  jobs?: Job[];
  /** Plugins, hooks and sockets. Every feature's `setUp` runs before any route is added. */
  setUp?: (app: FastifyInstance, context: Context) => Promise<void> | void;
}
