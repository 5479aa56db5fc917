import { OPEN_REFUND_STATUSES } from '@merchant-payments/core';
import { sql } from 'kysely';

/** `isRefundOpen` in SQL. Written out as literals, so that the indexes of open refunds serve it. */
export const IS_OPEN_REFUND = sql<boolean>`refunds.status in (${sql.join(OPEN_REFUND_STATUSES.map(sql.lit))})`;
