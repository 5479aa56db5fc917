import { FILE_VALUES, type FileValue, type MappedValue } from '@merchant-payments/core/file-words';
import { UNCALCULATED } from '../cells';
import { type Problem, quoted } from '../problems';
import type { Row } from '../row';
import { Dictionary, splitsOf, valueKey } from './spelling';
import { WORDS } from './vocabulary';

export type WordColumn = keyof FileValue;

const MAX_REMEMBERED_SPELLINGS = 1000;
const MAX_UNKNOWN_WORDS = 20;
const MAX_WORD_LENGTH = 200;
const ANY_OTHER = '*';

/** The words of one column: the sender's own, then the usual ones. It gathers those that are neither. */
export class Words<Column extends WordColumn> {
  readonly #usual = new Dictionary<FileValue[Column]>();
  readonly #mapped: Map<string, FileValue[Column]>;
  readonly #bySpelling = new Map<string, FileValue[Column] | undefined>();
  readonly #unknown = new Map<string, Omit<Problem, 'problem'>>();

  constructor(
    private readonly column: Column,
    mapped: readonly MappedValue[] = [],
  ) {
    const usual = Object.entries(WORDS[column]) as [FileValue[Column], string[]][];
    for (const [value, words] of usual) for (const word of words) this.#usual.add(word, value);
    this.#mapped = new Map(
      mapped
        .filter((mapping) => mapping.column === column)
        .map(({ word, value }) => [word === ANY_OTHER ? word : valueKey(word), value as FileValue[Column]]),
    );
  }

  /** A file repeats a few spellings millions of times, so each is worked out once. */
  valueOf(text: string): FileValue[Column] | undefined {
    const remembered = this.#bySpelling.get(text);
    if (remembered || this.#bySpelling.has(text)) return remembered;
    const value = this.#mapped.get(valueKey(text)) ?? this.#usualValueOf(text);
    if (this.#bySpelling.size < MAX_REMEMBERED_SPELLINGS) this.#bySpelling.set(text, value);
    return value;
  }

  /** For a row whose word is not known: what the sender gave for any other, else it is noted for the refusal. */
  otherwise(row: Row<WordColumn>): FileValue[Column] | undefined {
    const text = row.text(this.column);
    if (text === UNCALCULATED) row.refuseValue(this.column, 'known');
    // A spreadsheet makes 0 of 00, which is a success.
    const value = text === '0' ? undefined : this.#mapped.get(ANY_OTHER);
    if (!value) this.noteUnknown(row);
    return value;
  }

  noteUnknown(row: Row<WordColumn>): void {
    const text = row.text(this.column);
    if (this.#unknown.size < MAX_UNKNOWN_WORDS && !this.#unknown.has(text))
      this.#unknown.set(text, row.placeOf(this.column));
  }

  /** Says on which sheet the unknown words so far were first seen. */
  noteSheet(sheet: string | undefined): void {
    for (const place of this.#unknown.values()) place.sheet ??= sheet;
  }

  /** Every unknown word at once, so that one mapping is enough. */
  problem(choices: readonly string[] = FILE_VALUES[this.column]): Problem | undefined {
    const [first] = this.#unknown;
    if (!first) return undefined;
    const [word, place] = first;
    const words = [...this.#unknown.keys()].map((text) => (text ? quoted(text) : 'An empty cell'));
    const subject = words.length > 1 ? `${words.join(', ')} are` : `${words.join()} is`;
    const problem = `${subject} not one of the ${this.column} words that this file may have. Say what ${words.length > 1 ? 'each' : 'it'} means with value=${this.column}:${quoted(word)}=MEANING, where MEANING is one of ${choices.join(', ')}.${this.column === 'type' ? ' If the column is about something else, leave it out with ignore=HEADING.' : ''}`;
    return { problem, ...place };
  }

  #usualValueOf(text: string): FileValue[Column] | undefined {
    const find = (part: string): FileValue[Column] | undefined => this.#usual.find(part)?.meanings[0];
    const whole = find(text);
    if (whole) return whole;
    for (const parts of splitsOf(text.slice(0, MAX_WORD_LENGTH))) {
      // Two languages, or a code and its words. A failure may be followed by its reason.
      const values = parts.filter((part) => find(part) || !/^\d+$/.test(part)).map(find);
      const [value] = values;
      if (value && values.every((other) => other === value || (value === 'failed' && !other))) return value;
    }
    return undefined;
  }
}
