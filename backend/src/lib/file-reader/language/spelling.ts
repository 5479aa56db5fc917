import { wordKey } from '../cells';
import { TRANSACTION_WORDS } from './vocabulary';

const TRANSACTION = new RegExp(`(?:${TRANSACTION_WORDS.map(wordKey).join('|')})(?:s$)?`, 'g');
const SIGN_OR_NUMBER = /^[-+−/]*\d*$/;
const MAX_TEXT_LENGTH = 200;

/** Lower-case words without accents, between single spaces. A currency's sign is a word. */
export function plainWords(text: string): string {
  const words = text.slice(0, MAX_TEXT_LENGTH).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return (words.replace(/[đð]/g, 'd').match(/[\p{L}\p{N}]+|\p{Sc}/gu) ?? []).join(' ');
}

/** Finds any of some phrases as whole words, in text that `plainWords` has made. */
export function anyOf(phrases: readonly string[], flags = ''): RegExp {
  const choices = phrases.map(plainWords).toSorted((one, other) => other.length - one.length);
  return new RegExp(`(?<!\\S)(?:${choices.join('|').replaceAll('$', '\\$')})(?!\\S)`, flags);
}

/** The form in which a value is compared. Unlike in a word, the sign of "-1" matters. */
export function valueKey(text: string): string {
  const bare = text.replace(/^"|"$/g, '').replace('−', '-');
  return SIGN_OR_NUMBER.test(bare) ? bare : wordKey(bare.slice(0, MAX_TEXT_LENGTH));
}

/** Looks texts up however they are spelled, and with or without a word for "transaction". */
export class Dictionary<Meaning> {
  readonly #byKey = new Map<string, Meaning[]>();

  add(text: string, meaning: Meaning): this {
    const key = valueKey(text).replace(TRANSACTION, '~');
    this.#byKey.set(key, [...(this.#byKey.get(key) ?? []), meaning]);
    return this;
  }

  /** Undefined if it is unknown. `isExact` is false where the word for "transaction" had to be left out. */
  find(text: string): { meanings: Meaning[]; isExact: boolean } | undefined {
    const key = valueKey(text).replace(TRANSACTION, '~');
    const exact = this.#byKey.get(key);
    const meanings = exact ?? this.#byKey.get(key.replaceAll('~', ''));
    return meanings && { meanings, isExact: exact !== undefined };
  }
}

export function dictionaryOf(texts: readonly string[]): Dictionary<string> {
  return texts.reduce((dictionary, text) => dictionary.add(text, text), new Dictionary<string>());
}

/** Gives what a text means among some lists. One in two languages counts only if both agree: "Amount (USD)" does not. */
export function meaningAmong<Meaning extends string>(
  lists: Record<Meaning, readonly string[]>,
): (text: string) => Meaning | undefined {
  const dictionary = new Dictionary<Meaning>();
  for (const [meaning, texts] of Object.entries(lists) as [Meaning, string[]][])
    for (const text of [meaning, ...texts]) dictionary.add(text, meaning);
  const agreed = (parts: string[]): Meaning | undefined => {
    const [meaning, ...others] = new Set(parts.map((part) => dictionary.find(part)?.meanings[0]));
    return others.length === 0 ? meaning : undefined;
  };
  return (text) => agreed([text]) ?? splitsOf(text).map(agreed).find(Boolean);
}

/** The ways in which a text may be two languages side by side, likeliest first. */
export function splitsOf(text: string): string[][] {
  return [/[\n|()[\]]|\s[-–/]\s/, /[\n|()[\]/]|\s[-–]\s/]
    .map((mark) =>
      text
        .split(mark)
        .map((part) => part.trim())
        .filter(Boolean),
    )
    .filter((parts) => parts.length > 1);
}
