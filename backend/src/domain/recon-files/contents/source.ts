import type { Period } from '@merchant-payments/core';
import type { Db } from '@/lib/database/connect';
import type { Visibility } from '@/lib/visibility';
import type { FileTexts } from './texts';

/** What a file's sheets are read from. */
export interface Source {
  snapshot: Db;
  /** Where a second connection may be taken from, if one can be spared. */
  spareDb: Db | undefined;
  visible: Visibility;
  period: Period;
  now: Date;
  texts: FileTexts;
}
