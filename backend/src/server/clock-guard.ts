import { type Call, CALLS } from '@merchant-payments/core/api';
import { confirmedNow, isClockConfirmed } from '@/lib/confirmed-clock';
import type { Feature } from '@/lib/feature';

/** These are how an operator learns of an outage, during which no clock can be confirmed. */
const ALWAYS_SERVED: Call[] = [CALLS['GET /health/live'], CALLS['GET /provider/metrics']];

/** No other call is served by a clock that the database's contradicts. */
export const clockGuard: Feature = {
  setUp: (app, context) => {
    app.addHook('onRequest', (request, _reply, done) => {
      if (isClockConfirmed(context)) return done();
      const { call } = request.routeOptions.config;
      if (!call || ALWAYS_SERVED.includes(call)) return done();
      confirmedNow(context).then(() => done(), done);
    });
  },
};
