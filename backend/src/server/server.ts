import { EventEmitter } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '@/domain/accounts/authenticate';
import { Clock } from '@/lib/clock';
import { type Config, OperatorError, requireServerSettings } from '@/lib/config';
import type { Context } from '@/lib/context';
import { openDatabase } from '@/lib/database/connect';
import { requireWritable } from '@/lib/disk';
import type { Feature } from '@/lib/feature';
import { createApp } from '@/lib/http/app';
import { createRouter } from '@/lib/http/router';
import { Scheduler } from '@/lib/jobs/scheduler';
import { createLog } from '@/lib/log';
import { FEATURES } from './features';
import { prepareDatabase } from './installation';
import { watchRequests } from './requests';

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Takes requests, and starts the jobs unless they are manual. */
  listen: () => Promise<void>;
  /** Finishes what is in flight, then lets go of the database. */
  close: () => Promise<void>;
}

interface Options {
  clock?: Clock;
  extraFeatures?: Feature[];
}

/** Opens and migrates the database, and puts the features together. */
export async function createServer(
  config: Config,
  { clock = new Clock(), extraFeatures = [] }: Options = {},
): Promise<Server> {
  requireServerSettings(config);
  await requireWritable(config.DATA_DIR);
  const log = createLog(config);
  const { close: closeDatabase, ...database } = await openDatabase(config, log);
  const jobs = new Scheduler();
  const context: Context = {
    config,
    clock,
    log,
    events: new EventEmitter(),
    jobs,
    ...database,
  };
  const app = createApp(context);
  const close = async (): Promise<void> => {
    // A kept-alive connection becomes idle only once its last request is answered.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    await Promise.all([app.close(), jobs.stop()]).finally(() => clearInterval(sweep));
    await closeDatabase();
  };
  try {
    await prepareDatabase(context);
    watchRequests(app, context);
    const features = [...FEATURES, ...extraFeatures];
    jobs.register(
      context,
      features.flatMap((feature) => feature.jobs ?? []),
    );
    await addFeatures(app, context, features);
  } catch (error) {
    await close();
    throw error;
  }
  const listen = async (): Promise<void> => {
    await app.listen({ host: config.HOST, port: config.PORT }).catch(async (error: Error) => {
      await close();
      throw new OperatorError(`Cannot take requests: ${error.message}. Set another PORT or HOST.`);
    });
    if (config.JOBS === 'scheduled') jobs.start();
  };
  return { app, context, listen, close };
}

async function addFeatures(app: FastifyInstance, context: Context, features: Feature[]): Promise<void> {
  const route = createRouter(app, context, authenticate);
  for (const feature of features) await feature.setUp?.(app, context);
  for (const feature of features) feature.routes?.(route, context);
  await app.ready();
}
