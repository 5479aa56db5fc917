import { daysOf } from '@merchant-payments/core';
import type { Feature } from '@/lib/feature';
import { Calendar } from './calendar';
import { confirmTet, setWorkingDay } from './changes';

export const calendar: Feature = {
  routes: (route, context) => {
    route('GET /provider/calendar', async ({ query }) => {
      const current = await Calendar.read(context.db);
      const days = daysOf(query).map((day) => current.describe(day));
      return { days, comingTet: current.comingTet(context.clock.today()) };
    });
    route('PUT /provider/calendar/:day', ({ params, body }) =>
      setWorkingDay(context, params.day, body.working),
    );
    route('PUT /provider/tet', ({ body }) => confirmTet(context, body));
  },
};
