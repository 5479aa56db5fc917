import type { AccountTables } from './accounts';
import type { CheckTables } from './checks';
import type { PaymentTables } from './payments';
import type { PayoutTables } from './payouts';
import type { RefundTables } from './refunds';
import type { UnitTables } from './units';

/** The schema that the migrations make, in camel case. What a column means is said there. */
export interface Tables
  extends AccountTables, CheckTables, PaymentTables, PayoutTables, RefundTables, UnitTables {}
