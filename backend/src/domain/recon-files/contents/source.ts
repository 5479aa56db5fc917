import type { Period } from '@merchant-payments/core';
import type { Db } from '@/lib/database/connect';
import type { Visibility } from '@/lib/visibility';

/** What a file's sheets are read from. */
export interface Source {
  snapshot: Db;
  visible: Visibility;
  period: Period;
  now: Date;
}
