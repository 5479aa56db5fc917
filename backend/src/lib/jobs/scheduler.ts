import { MINUTE_MS } from '@merchant-payments/core';
import { Cron } from 'croner';
import { confirmedNow } from '../confirmed-clock';
import type { Context, Jobs } from '../context';
import { found } from '../errors';
import { exclusively } from './exclusively';
import type { Job } from './job';

const TICK_MS = 250;
const RETRY_MS = 10_000;
/** A time further ahead than this was read from a clock that was wrong. */
const CLOCK_SLACK_MS = 2 * MINUTE_MS;

type Trigger = 'timer' | 'woken' | 'forced';

interface ScheduledJob {
  job: Job;
  cron: Cron | undefined;
  dueAtMs: number;
  /** The time from which `dueAtMs` was worked out. */
  plannedAtMs: number;
  /** Runs of one job follow one another in this chain. */
  last: Promise<unknown>;
  unfinished: number;
  wakeWaiting: boolean;
}

/** Runs jobs by the server's clock, so a sandbox that moves its clock also moves their schedule. */
export class Scheduler implements Jobs {
  readonly #entries = new Map<string, ScheduledJob>();
  readonly #stopping = new AbortController();
  #context!: Context;
  #timer: NodeJS.Timeout | undefined;

  register(context: Context, jobs: readonly Job[]): void {
    this.#context = context;
    for (const job of jobs) {
      const cron = job.cron ? new Cron(job.cron, { timezone: 'Asia/Ho_Chi_Minh' }) : undefined;
      this.#entries.set(job.name, {
        job,
        cron,
        dueAtMs: 0,
        plannedAtMs: 0,
        last: Promise.resolve(),
        unfinished: 0,
        wakeWaiting: false,
      });
    }
  }

  get names(): string[] {
    return [...this.#entries.keys()];
  }

  async list(): Promise<{ name: string; lastRunAt: string | null }[]> {
    const runs = await this.#context.db.selectFrom('jobRuns').selectAll().execute();
    return this.names.map((name) => ({
      name,
      lastRunAt: runs.find((run) => run.name === name)?.lastRunAt ?? null,
    }));
  }

  start(): void {
    this.#timer = setInterval(() => this.#tick(), TICK_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.#timer);
    this.#timer = undefined;
    this.#stopping.abort();
    await Promise.all([...this.#entries.values()].map((entry) => entry.last));
  }

  run(name: string): Promise<void> {
    return this.#enqueue(found(this.#entries.get(name)), 'forced');
  }

  wake(name: string): void {
    const entry = found(this.#entries.get(name));
    if (!this.#timer || entry.wakeWaiting) return;
    entry.wakeWaiting = true;
    void this.#enqueue(entry, 'woken');
  }

  #tick(): void {
    const nowMs = this.#context.clock.now().getTime();
    for (const entry of this.#entries.values()) {
      const isDue = entry.dueAtMs <= nowMs || entry.plannedAtMs > nowMs + CLOCK_SLACK_MS;
      if (entry.unfinished === 0 && isDue) void this.#enqueue(entry, 'timer');
    }
  }

  #enqueue(entry: ScheduledJob, trigger: Trigger): Promise<void> {
    entry.unfinished++;
    const run = entry.last.then(() => this.#execute(entry, trigger));
    entry.last = run
      .catch((error: unknown) => this.#noteFailure(entry, error))
      .finally(() => entry.unfinished--);
    return run;
  }

  async #execute(entry: ScheduledJob, trigger: Trigger): Promise<void> {
    const { job, cron } = entry;
    const context = this.#context;
    if (trigger === 'woken') entry.wakeWaiting = false;
    const run = { forced: trigger === 'forced', previousRunAt: undefined, signal: this.#stopping.signal };
    const now = await confirmedNow(context);
    const nextPollMs = now.getTime() + (job.pollMs ?? Infinity);
    if (!cron) {
      plan(entry, now, nextPollMs);
      return job.run(context, run);
    }
    const nextRunMs = (after: Date): number => cron.nextRun(after)?.getTime() ?? Infinity;
    await exclusively(context, job.name, run.signal, async () => {
      const previousRunAt = await lastRunAt(context, job.name);
      const startedAt = await confirmedNow(context);
      const isDue =
        trigger !== 'timer' ||
        !previousRunAt ||
        previousRunAt.getTime() > startedAt.getTime() + CLOCK_SLACK_MS ||
        nextRunMs(previousRunAt) <= startedAt.getTime() ||
        (await job.hasWork?.(context));
      if (isDue) await job.run(context, { ...run, previousRunAt });
      if (isDue && !run.signal.aborted) await recordRun(context, job.name, startedAt);
      plan(entry, startedAt, Math.min(nextRunMs(startedAt), nextPollMs));
    });
  }

  #noteFailure(entry: ScheduledJob, error: unknown): void {
    const now = this.#context.clock.now();
    plan(entry, now, now.getTime() + Math.min(entry.job.pollMs ?? RETRY_MS, RETRY_MS));
    this.#context.log.error({ err: error, job: entry.job.name }, 'job failed');
    this.#context.events.emit('jobFailed', entry.job.name);
  }
}

function plan(entry: ScheduledJob, now: Date, dueAtMs: number): void {
  entry.plannedAtMs = now.getTime();
  entry.dueAtMs = dueAtMs;
}

async function lastRunAt({ db }: Context, name: string): Promise<Date | undefined> {
  const row = await db.selectFrom('jobRuns').select('lastRunAt').where('name', '=', name).executeTakeFirst();
  return row && new Date(row.lastRunAt);
}

async function recordRun({ db }: Context, name: string, startedAt: Date): Promise<void> {
  await db
    .insertInto('jobRuns')
    .values({ name, lastRunAt: startedAt })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ lastRunAt: startedAt }))
    .execute();
}
