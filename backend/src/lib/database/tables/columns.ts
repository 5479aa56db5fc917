import type { ColumnType } from 'kysely';

/** Read as ISO text, written as that or as a Date. */
export type Instant = ColumnType<string, string | Date, string | Date>;
