// What a file's columns and words can mean. It is apart from the schemas so that a reader's thread starts without them.
import { BANK_ROW_KINDS } from './checks';
import { METHODS, REPORTED_STATUSES } from './payments';

export const FILE_COLUMNS = [
  'reference',
  'original',
  'amount',
  'credit',
  'debit',
  'direction',
  'currency',
  'status',
  'mid',
  'time',
  'timezone',
  'type',
  'description',
  'order',
  'method',
  'card',
  'failure_code',
] as const;
export type FileColumn = (typeof FILE_COLUMNS)[number];

/** Rows that are counted and otherwise left out. Only a mapping makes a row `skip`. */
export const LEFT_OUT_TYPES = ['fee', 'balance', 'transfer', 'skip'] as const;
export type LeftOutType = (typeof LEFT_OUT_TYPES)[number];

const DIRECTIONS = ['credit', 'debit'] as const;

/** What the words of each column can mean. As a status, `refund` is a refund that succeeded. */
export const FILE_VALUES = {
  status: [...REPORTED_STATUSES, 'refund', 'skip'],
  type: [...BANK_ROW_KINDS, ...LEFT_OUT_TYPES, ...DIRECTIONS],
  direction: DIRECTIONS,
  method: METHODS,
} as const;
export type FileValue = { [Column in keyof typeof FILE_VALUES]: (typeof FILE_VALUES)[Column][number] };

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface NamedColumn {
  column: FileColumn;
  heading: string;
}

export interface MappedValue {
  column: keyof FileValue;
  word: string;
  value: string;
}

function choiceOf<Name extends string>(names: readonly Name[], text = ''): Name | undefined {
  const key = (name: string): string => name.replace(/[\s_-]/g, '').toLowerCase();
  return names.find((name) => key(name) === key(text));
}

/** `reference:Số trace` says that the column headed "Số trace" holds the reference. */
export function namedColumnOf(text: string): NamedColumn | undefined {
  const [, name, heading = ''] = /^([^:]*):(.*)$/.exec(text) ?? [];
  const column = choiceOf(FILE_COLUMNS, name);
  return column && heading.trim() ? { column, heading: heading.trim() } : undefined;
}

/** `status:OK=success` says that "OK" in the status column means success. */
export function mappedValueOf(text: string): MappedValue | undefined {
  const [, name, word = '', meaning] = /^([^:]*):(.*)=([^=]*)$/.exec(text) ?? [];
  const column = choiceOf(Object.keys(FILE_VALUES) as (keyof FileValue)[], name);
  const value = column && choiceOf<string>(FILE_VALUES[column], meaning);
  return column && value ? { column, word: word.trim(), value } : undefined;
}
