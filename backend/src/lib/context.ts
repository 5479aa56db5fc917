import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './database/connect';
import type { Events } from './events';

export interface Jobs {
  readonly names: string[];
  list(): Promise<{ name: string; lastRunAt: string | null }[]>;
  /** Runs the job as if the provider had asked, and settles when it is done. */
  run(name: string): Promise<void>;
  /** Says that the job has new work. Does nothing when jobs are manual. */
  wake(name: string): void;
}

/** What every operation may use. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  events: Events;
  jobs: Jobs;
  /** The embedded database has one connection: inside a transaction, use only the transaction. */
  db: Db;
  /** The same database with each statement planned once. For hot queries whose text is fixed. */
  preparedDb: Db;
  pool: pg.Pool;
}

/** State that lives as long as one server, made on first use. */
export function perServer<State>(create: (context: Context) => State): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return (context) => {
    if (!states.has(context)) states.set(context, create(context));
    return states.get(context) as State;
  };
}
