import { HOUR_MS, VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import { sql } from 'kysely';

/** After an instant, it gives what Vietnam's clocks show, and after such a time the instant. */
export const IN_VIETNAM = sql.raw(`at time zone interval '${VIETNAM_OFFSET_MS / HOUR_MS} hours'`);
