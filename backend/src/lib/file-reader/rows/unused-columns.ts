import type { FileColumn } from '@merchant-payments/core/file-words';
import { textOf } from '../cells';
import { matchesOf, MAX_TABLE_WIDTH } from '../header/headings';
import type { Layout } from '../header/layout';
import { anyOf, dictionaryOf, plainWords, splitsOf } from '../language/spelling';
import { foreignCurrencyIn, isDong, withoutUnits } from '../language/units';
import {
  DESCRIPTIVE_HINTS,
  DOUBTFUL_WORD,
  FLAGS,
  HARMLESS_HEADINGS,
  STATUS_HINTS,
} from '../language/vocabulary';
import { Words } from '../language/words';
import { type Problem, quoted } from '../problems';
import { type Entry, isKind } from './entries';
import { isDebit } from './movements';

const ROLES = ['status', 'type', 'direction', 'currency'] as const;
type Role = (typeof ROLES)[number];

const [YES, NO] = [dictionaryOf(FLAGS.yes), dictionaryOf(FLAGS.no)];
const HARMLESS = dictionaryOf(HARMLESS_HEADINGS);
const ABOUT_STATUS = anyOf(STATUS_HINTS);
const DESCRIPTIVE = anyOf(DESCRIPTIVE_HINTS);
const METHODS = new Words('method');
const [STATUSES, TYPES, DIRECTIONS] = [new Words('status'), new Words('type'), new Words('direction')];
/** A column with more different values than this is no column of words. */
const MAX_DISTINCT_VALUES = 50;
const RESPONSE_CODE = /^\d\d$/;
/** A status has few values, and most rows have one of them. Fewer rows than these show no such pattern. */
const LIKE_A_STATUS = { values: 4, rows: 10, usualShare: 0.75 };
const AMOUNT_OR_TIME = /\d{4}|\d[.,:/-]\d/;

/** One value of a column: what it would mean in each role, and in which it disagrees with how its row was read. */
interface Value {
  text: string;
  row: number;
  count: number;
  meanings: Partial<Record<Role, string>>;
  disagrees: Partial<Record<Role, number>>;
  isFlag: boolean;
}

/** Watches the columns that are not read, for one that would have changed what a row means. */
export class UnusedColumns {
  /** By index. Null once a column is known to be harmless. */
  readonly #values: (Map<string, Value> | null)[] = [];
  #rows = 0;
  readonly #filledRows: number[] = [];

  constructor(private readonly layout: Layout) {
    const used = Object.entries(layout.indexes).flatMap(([column, index]) =>
      column === 'description' ? [] : index,
    );
    for (const index of [...used, ...layout.ignored]) this.#values[index] = null;
    layout.labels.forEach((label, index) => {
      if ([label, ...splitsOf(label).flat()].some((part) => HARMLESS.find(part))) this.#values[index] = null;
    });
  }

  see({ row, type, status }: Entry): void {
    this.#rows++;
    for (let index = 0; index < Math.min(row.cells.length, MAX_TABLE_WIDTH); index++) {
      const values =
        this.#values[index] === undefined ? (this.#values[index] = new Map()) : this.#values[index];
      const text = values && textOf(row.cells[index]);
      if (!values || !text) continue;
      this.#filledRows[index] = (this.#filledRows[index] ?? 0) + 1;
      let value: Value | undefined = values.get(text);
      if (!value) values.set(text, (value = valueOf(text, this.layout.labels[index] ?? '', row.number)));
      if (values.size > MAX_DISTINCT_VALUES) this.#values[index] = null;
      value.count++;
      const { meanings, disagrees } = value;
      if (meanings.status && meanings.status !== status) disagrees.status ??= row.number;
      if (meanings.type && meanings.type !== type) disagrees.type ??= row.number;
      if (meanings.direction && (meanings.direction === 'debit') !== isDebit(type))
        disagrees.direction ??= row.number;
      if (meanings.currency === 'foreign') disagrees.currency ??= row.number;
    }
  }

  problems(): Problem[] {
    return this.#values.flatMap((values, index) => {
      for (const role of values?.size ? ROLES : []) {
        const value = this.#telling(index, [...(values?.values() ?? [])], role);
        if (!value) continue;
        const label = this.layout.labels[index] || `#${index + 1}`;
        const heading = /^[\p{L}\p{N} /().-]{1,40}$/u.test(label) ? quoted(label) : `"#${index + 1}"`;
        const problem = `This column was not read, but its values, such as ${quoted(value.text)}, look like a ${role}. Read it with column=${role}:${heading}, or leave it out with ignore=${heading}.`;
        return { problem, row: value.disagrees[role] ?? value.row, column: label };
      }
      return [];
    });
  }

  /** The value that shows the column to have this role, if one does. */
  #telling(index: number, values: Value[], role: Role): Value | undefined {
    const label = this.layout.labels[index] ?? '';
    const hasRole = this.#isRead(role);
    const words = values.filter(({ meanings }) => meanings[role]);
    const isCertain = ({ text }: Value): boolean => !DOUBTFUL_WORD.test(text);
    const share = words.length / values.length;
    const disagreeing = words.filter(({ disagrees }) => disagrees[role]);

    if (matchesOf(label).some(({ column }) => column === 'description')) {
      return !hasRole && share > 0.5 ? disagreeing.find(isCertain) : undefined;
    }
    if (values.every(({ isFlag }) => isFlag)) return hasRole ? undefined : disagreeing[0];
    if (role === 'status' && !hasRole) {
      const hasCodes =
        values.some(({ text }) => text === '00') && values.every(({ text }) => RESPONSE_CODE.test(text));
      const isNoSuccess = ({ text, meanings }: Value): boolean =>
        meanings.status !== 'success' && !/^0+$/.test(text);
      const other = hasCodes || ABOUT_STATUS.test(plainWords(label)) ? values.find(isNoSuccess) : undefined;
      const doubt = other ?? this.#exceptionIn(index, values);
      if (doubt) return doubt;
    }
    // Letters such as C and D count only where they are all that the column has, and both are there.
    const isPair = share === 1 && new Set(words.map(({ meanings }) => meanings[role])).size > 1;
    const differing = share >= 0.25 ? disagreeing.find((value) => isPair || isCertain(value)) : undefined;
    const isWhole = share === 1 && this.#filledRows[index] === this.#rows && words.every(isCertain);
    return differing ?? (isWhole && !hasRole && role !== 'currency' ? words[0] : undefined);
  }

  /** Where neither the heading nor the words say what a column is, the rare value of one that is shaped like a status. */
  #exceptionIn(index: number, values: Value[]): Value | undefined {
    const label = this.layout.labels[index] ?? '';
    const isKnown = ({ text, meanings }: Value): boolean =>
      Object.values(meanings).some(Boolean) || !!METHODS.valueOf(text) || AMOUNT_OR_TIME.test(text);
    if (matchesOf(label).length > 0 || DESCRIPTIVE.test(plainWords(label)) || values.some(isKnown))
      return undefined;
    const [usual, exception] = values.toSorted((one, other) => other.count - one.count);
    const fits =
      values.length <= LIKE_A_STATUS.values &&
      this.#rows >= LIKE_A_STATUS.rows &&
      (usual?.count ?? 0) >= LIKE_A_STATUS.usualShare * this.#rows;
    return fits ? exception : undefined;
  }

  #isRead(role: Role): boolean {
    const columns: FileColumn[] =
      role === 'type' || role === 'direction' ? ['type', 'direction', 'debit'] : [role];
    return columns.some((column) => this.layout.indexes[column] !== undefined);
  }
}

/** A yes under "Is refund" means what its heading does, and a no under "Success" a failure. */
function valueOf(text: string, label: string, row: number): Value {
  const { status, type } = YES.find(text) || NO.find(text) ? meaningsOf(label.replace(/^is[ _]?/i, '')) : {};
  if (!status && !type)
    return { text, row, count: 0, meanings: meaningsOf(text), disagrees: {}, isFlag: false };
  const meanings = YES.find(text)
    ? { status, type }
    : { status: status === 'success' ? 'failed' : undefined };
  return { text, row, count: 0, meanings, disagrees: {}, isFlag: true };
}

function meaningsOf(text: string): Value['meanings'] {
  const type = TYPES.valueOf(text);
  const status = STATUSES.valueOf(text);
  const isForeign = foreignCurrencyIn(`(${text})`) !== undefined && withoutUnits(text) === '';
  return {
    status,
    // "Hủy" and the like are a status first.
    type: isKind(type) && !status ? type : undefined,
    direction: DIRECTIONS.valueOf(text),
    currency: isForeign ? 'foreign' : isDong(text) ? 'dong' : undefined,
  };
}
