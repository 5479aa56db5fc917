import { z } from 'zod';
import { defineCalls } from './contract';
import { done, pageOf, time } from './fields';

export const operationsCalls = defineCalls({
  'GET /health': {
    summary: '200 while the server is ready: started, and its database answers',
    access: 'public',
    reply: done,
  },
  'GET /health/live': {
    summary: '200 while the process runs, whatever the state of the database',
    access: 'public',
    reply: done,
  },
  'GET /openapi.json': { summary: 'This description', access: 'public' },
  'GET /provider/jobs': {
    summary: 'The jobs, and when each scheduled one last ran on any server',
    access: 'provider',
    reply: pageOf(z.object({ name: z.string(), lastRunAt: time.nullable() })),
  },
  'GET /provider/metrics': { summary: 'Metrics, in the text format of Prometheus', access: 'provider' },
  'POST /provider/jobs/:name/run': {
    summary: 'Run a job now, doing all due work, and reply when it is done',
    access: 'provider',
    params: z.object({ name: z.string() }),
    reply: done,
  },
  'POST /sandbox/clock': {
    summary: 'Move this server’s clock forward',
    access: 'sandbox',
    body: z.object({ now: time }),
    reply: z.object({ now: time }),
  },
});
