import { sql } from 'kysely';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { Calendar } from '@/domain/calendar/calendar';
import { type Context, perServer } from '@/lib/context';
import { isOutage } from '@/lib/database/failures';
import type { Feature } from '@/lib/feature';
import { hubOf } from '@/lib/sockets/hub';
import { BACKLOG } from './backlog';

const PREFIX = 'merchant_payments_';

export const metricsOf = perServer((context) => {
  const registry = new Registry();
  const named = (name: string, help: string) => ({ name: PREFIX + name, help, registers: [registry] });
  const watch = (name: string, help: string, read: () => number): Gauge =>
    new Gauge({
      ...named(name, help),
      collect() {
        this.set(read());
      },
    });
  watch('database_waiting', 'Queries waiting for a connection', () => context.pool.waitingCount);
  watch('sockets_open', 'Open sockets', () => hubOf(context).io.engine.clientsCount);
  collectDefaultMetrics({ register: registry });
  return {
    registry,
    jobErrors: new Counter({
      ...named('job_errors_total', 'Runs of a job that failed'),
      labelNames: ['job_name'],
    }),
    requests: new Histogram({
      ...named('request_seconds', 'Time to answer a request'),
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    }),
  };
});

/** Made anew for each scrape, so that an outage leaves gaps and never old figures. */
async function readDatabaseMetrics({ db, clock }: Context): Promise<Registry> {
  const registry = new Registry();
  const report = (name: string, help: string, value: number): void =>
    new Gauge({ name: PREFIX + name, help, registers: [registry] }).set(value);
  let isUp = true;
  try {
    const calendar = await Calendar.read(db);
    for (const [name, { help, query }] of Object.entries(BACKLOG)) {
      const { rows } = await sql<{
        value: number;
      }>`select greatest((${query(clock, calendar)}), 0) as value`.execute(db);
      report(name, help, rows[0]!.value);
    }
  } catch (error) {
    if (!isOutage(error)) throw error;
    isUp = false;
  }
  report('database_up', 'Whether the database answered this scrape', Number(isUp));
  return registry;
}

export const metrics: Feature = {
  setUp: (_app, context) => {
    const { jobErrors } = metricsOf(context);
    // Prometheus sees a rise only in a series that it has seen before.
    for (const name of context.jobs.names) jobErrors.inc({ job_name: name }, 0);
    context.events.on('jobFailed', (name) => jobErrors.inc({ job_name: name }));
  },
  routes: (route, context) => {
    route('GET /provider/metrics', async ({ reply }) => {
      const all = Registry.merge([await readDatabaseMetrics(context), metricsOf(context).registry]);
      return reply.type(all.contentType).send(await all.metrics());
    });
  },
};
