import { z } from 'zod';
import { defineCalls } from './contract';
import { done, time } from './fields';

export const operationsCalls = defineCalls({
  'GET /health': { summary: '200 once the server is ready', access: 'public', reply: done },
  'GET /openapi.json': { summary: 'This description', access: 'public' },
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
