import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@merchant-payments/core';
import type { CallName } from '@merchant-payments/core/api';
import type { Feature } from '@/lib/feature';

/** For the calls that need no token, by address. A whole shop starting its shift behind one address stays under them. */
const REQUESTS_A_MINUTE: Partial<Record<CallName, number>> = {
  'POST /auth/login': 120,
  'POST /auth/refresh': 600,
  'POST /auth/forgot': 20,
  'POST /auth/link': 60,
  'POST /auth/reset': 60,
};

/** Each server counts for itself. The limits on guesses and on mail to one account are in the database. */
export const rateLimits: Feature = {
  setUp: async (app, { config, log }) => {
    if (config.SANDBOX) return;
    app.addHook('onRoute', (route) => {
      const max = REQUESTS_A_MINUTE[`${String(route.method)} ${route.url.replace('/api', '')}` as CallName];
      if (max) route.config = { ...route.config, rateLimit: { max, timeWindow: MINUTE_MS } };
    });
    await app.register(rateLimit, { global: false });
    if (config.PUBLIC_URL.startsWith('https:') && !config.TRUST_PROXY) {
      log.warn('TRUST_PROXY is not set, so everyone behind the reverse proxy shares one rate limit');
    }
  },
};
