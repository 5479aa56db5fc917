import { BANK_ROW_KINDS, type BankRowKind, type Method, type ReportedStatus } from '@merchant-payments/core';
import {
  FILE_VALUES,
  type FileValue,
  LEFT_OUT_TYPES,
  type LeftOutType,
} from '@merchant-payments/core/file-words';
import { type Columns, MONEY_COLUMNS } from '../header/layout';
import { phraseIn } from '../language/phrases';
import { dictionaryOf } from '../language/spelling';
import { isDong } from '../language/units';
import { REFUNDED_WORDS } from '../language/vocabulary';
import { type WordColumn, Words } from '../language/words';
import type { Mapping } from '../mapping';
import type { Section } from '../notes/sections';
import { type Place, type Problem, quoted } from '../problems';
import { LostThousands } from './lost-thousands';
import { type Direction, type Movement, Movements } from './movements';
import type { RowTimes } from './row-times';
import type { TableRow } from './table-row';

const REFUNDED = dictionaryOf(REFUNDED_WORDS);

/** One kind of file. */
export interface FileKind extends Columns {
  /** The types of row that it stores. Of any other, only the type and the amount need be readable. */
  takes: readonly BankRowKind[];
  statuses: readonly ReportedStatus[];
}

/** A row that moves a customer's money. The rest of it, such as the reference, is read from `row`. */
export interface Entry {
  row: TableRow;
  type: BankRowKind;
  status: ReportedStatus;
  /** Without a sign. */
  amount: number;
  timeMs: number | undefined;
  method: Method | undefined;
}

export interface LeftOutRow {
  type: LeftOutType;
  /** With its sign. */
  figure: number;
}

export function isLeftOut(type: string | undefined): type is LeftOutType {
  return (LEFT_OUT_TYPES as readonly unknown[]).includes(type);
}

export function isKind(type: string | undefined): type is BankRowKind {
  return (BANK_ROW_KINDS as readonly unknown[]).includes(type);
}

export function leftOut(row: TableRow, type: LeftOutType): LeftOutRow {
  const [amount, credit, debit] = MONEY_COLUMNS.map((column) => row.readableFigure(column));
  return { type, figure: debit ? -Math.abs(debit) : credit || amount || 0 };
}

/** Says what each row means, from its type, direction, status and description together. */
export class EntryReader {
  readonly words: { [Column in WordColumn]: Words<Column> };
  readonly movements: Movements;
  readonly #lostThousands = new LostThousands();
  readonly #dongSpellings = new Set(['']);
  /** Where the type column first had a sale, and first had a credit. */
  readonly #firstOfType = new Map<string, Place>();

  constructor(
    private readonly kind: FileKind,
    private readonly mapping: Mapping,
    private readonly times: RowTimes,
    isSigned: boolean,
  ) {
    const { values } = mapping;
    this.words = {
      status: new Words('status', values),
      type: new Words('type', values),
      direction: new Words('direction', values),
      method: new Words('method', values),
    };
    this.movements = new Movements(isSigned);
  }

  /** Undefined where a word is unknown. `unknownWords` then names it. */
  read(row: TableRow, section: Section): Entry | LeftOutRow | undefined {
    const typeWord = this.#typeWordOf(row);
    if (isLeftOut(typeWord)) return leftOut(row, typeWord);
    const statusWord = row.has('status')
      ? this.words.status.valueOf(row.text('status'))
      : (section.status ?? 'success');
    if (statusWord === 'skip') return leftOut(row, 'skip');
    this.#requireDong(row);

    const movement = this.movements.of(row, this.#directionOf(row, typeWord));
    const named = isKind(typeWord) ? typeWord : impliedType(row, movement, statusWord, section);
    if (isLeftOut(named)) return leftOut(row, named);
    if (row.has('direction') && !movement.direction && !named) this.words.direction.noteUnknown(row);
    const type = this.movements.kindOf(row, named, movement);
    const { amount } = movement;
    this.#lostThousands.see(row, amount);
    if (!this.kind.takes.includes(type)) {
      return {
        row,
        type,
        amount,
        status: statusWord === 'failed' ? 'failed' : 'success',
        timeMs: undefined,
        method: undefined,
      };
    }

    const status = this.#statusOf(row, type, statusWord);
    if (status === 'skip') return leftOut(row, 'skip');
    const method = row.has('method') ? this.#wordOf(row, 'method') : undefined;
    if (!status || (row.text('type') && !typeWord) || (row.has('method') && !method)) return undefined;
    const hasTime = row.text('time') !== '' || this.kind.required.includes('time');
    return { row, type, status, amount, method, timeMs: hasTime ? this.times.instantMs(row) : undefined };
  }

  noteSheet(sheet: string | undefined): void {
    for (const words of Object.values(this.words)) words.noteSheet(sheet);
  }

  unknownWords(): Problem[] {
    const { status, type, direction, method } = this.words;
    const statuses = FILE_VALUES.status.filter(
      (value) => value !== 'pending' || this.kind.statuses.includes(value),
    );
    return [status.problem(statuses), type.problem(), direction.problem(), method.problem()].flatMap(
      (problem) => problem ?? [],
    );
  }

  /** What only the whole file shows. */
  problem(): Problem | undefined {
    return this.#creditBesideSales() ?? this.movements.problem() ?? this.#lostThousands.problem();
  }

  #creditBesideSales(): Problem | undefined {
    const credit = this.#firstOfType.get('credit');
    const isMapped = this.mapping.values.some(({ column, value }) => column === 'type' && value === 'credit');
    if (!credit || !this.#firstOfType.has('payment') || isMapped) return undefined;
    const problem =
      'Beside sales, a credit may be a refund, as card networks use the word. Say which with value=type:WORD=refund or value=type:WORD=payment.';
    return { problem, ...credit };
  }

  #wordOf<Column extends WordColumn>(row: TableRow, column: Column): FileValue[Column] | undefined {
    const words: Words<Column> = this.words[column];
    return words.valueOf(row.text(column)) ?? words.otherwise(row);
  }

  #typeWordOf(row: TableRow): FileValue['type'] | undefined {
    const text = row.text('type');
    if (!text) return undefined;
    let word = this.words.type.valueOf(text);
    if (!word) {
      // Banks have many names for their fees and balances. A longer name for a credit by transfer may be a customer's payment.
      const phrase = phraseIn(text);
      const isPlain =
        phrase === 'fee' ||
        phrase === 'balance' ||
        (phrase === 'transfer' && leftOut(row, phrase).figure < 0);
      word = isPlain ? phrase : this.words.type.otherwise(row);
    }
    if (word && !this.#firstOfType.has(word)) this.#firstOfType.set(word, row.placeOf('type'));
    return word;
  }

  #directionOf(row: TableRow, typeWord: FileValue['type'] | undefined): Direction | undefined {
    const ofType = typeWord === 'credit' || typeWord === 'debit' ? typeWord : undefined;
    if (!row.has('direction')) return ofType;
    return (
      (row.text('direction') ? this.#wordOf(row, 'direction') : this.words.direction.valueOf('')) ?? ofType
    );
  }

  #statusOf(
    row: TableRow,
    type: BankRowKind,
    known: FileValue['status'] | undefined,
  ): ReportedStatus | 'skip' | undefined {
    const isRefunded = !known && type !== 'payment' && REFUNDED.find(row.text('status'));
    const word = known ?? (isRefunded ? 'success' : this.words.status.otherwise(row));
    const status = word === 'refund' ? 'success' : word;
    if (!status || status === 'skip' || this.kind.statuses.includes(status)) return status;
    if (!row.has('status'))
      row.refuse('reference', 'The row’s title says that the bank has not settled it yet.');
    this.words.status.noteUnknown(row);
    return undefined;
  }

  #requireDong(row: TableRow): void {
    const text = row.text('currency');
    if (this.#dongSpellings.has(text)) return;
    if (!isDong(text)) {
      const remedy = 'If the amounts are in dong all the same, leave this column out with ignore=HEADING.';
      row.refuse('currency', `The currency is ${quoted(text)}, and only VND can be loaded. ${remedy}`);
    }
    if (this.#dongSpellings.size < 100) this.#dongSpellings.add(text);
  }
}

/** The type of a row that has no word for it, by its description, its status or its title. */
function impliedType(
  row: TableRow,
  { direction }: Movement,
  status: FileValue['status'] | undefined,
  section: Section,
): BankRowKind | LeftOutType | undefined {
  const phrase =
    direction && row.has('description') ? phraseIn(row.text('description'), direction) : undefined;
  if (isKind(phrase) || isLeftOut(phrase)) return phrase;
  if (status === 'refund') return 'refund';
  // "Hủy" in a title is the rows' status, unless they have one of their own.
  return section.status && !row.has('status') ? undefined : section.type;
}
