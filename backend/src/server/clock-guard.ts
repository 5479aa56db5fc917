import { CALLS } from '@merchant-payments/core/api';
import { confirmedNow, isClockConfirmed } from '@/lib/confirmed-clock';
import type { Feature } from '@/lib/feature';

/** No call is served by a clock that the database's contradicts, apart from the one that asks if the process runs. */
export const clockGuard: Feature = {
  setUp: (app, context) => {
    app.addHook('onRequest', (request, _reply, done) => {
      if (isClockConfirmed(context)) return done();
      const { call } = request.routeOptions.config;
      if (!call || call === CALLS['GET /health/live']) return done();
      confirmedNow(context).then(() => done(), done);
    });
  },
};
