import { type ErrorBody, errorBody } from '@merchant-payments/core';
import { Refusal } from '../errors';

const MAX_QUOTED_LENGTH = 40;
const MAYBE_CARD_NUMBER = /\d(?:[\s.,-]?\d){11,}/g;

export interface Place {
  row?: number;
  column?: string;
}

export interface Problem extends Place {
  problem: string;
  sheet?: string;
}

export function unreadable(problem: string, details: Place & { columns?: object[] } = {}): Refusal {
  return new Refusal(errorBody('unreadable_file', { problem, ...details }));
}

/** One refusal for all that the sender has to put right. Its place is that of the first. */
export function refusalOf(problems: Problem[]): Refusal {
  const bodies = problems.map(({ problem, row, column, sheet }) => {
    const { body } = unreadable(problem, { row, column });
    return sheet ? inSheet(body, sheet).body : body;
  });
  const message = bodies.map((body) => body.message).join('\n');
  return new Refusal({ ...bodies[0], code: 'unreadable_file', message });
}

export function tooLarge(problem: string): Refusal {
  return new Refusal(errorBody('too_large', { problem }));
}

export function inSheet(body: ErrorBody, sheet: string): Refusal {
  return new Refusal({ ...body, sheet, message: `Sheet ${quoted(sheet)}. ${body.message}` });
}

/** A file's own text, for a reply. In a row whose cells have shifted, any cell may hold a card number. */
export function masked(text: string): string {
  const safe = text
    .slice(0, 10 * MAX_QUOTED_LENGTH)
    .replace(MAYBE_CARD_NUMBER, (digits) => `${digits.slice(0, 4)}…`);
  return (safe.length > MAX_QUOTED_LENGTH ? `${safe.slice(0, MAX_QUOTED_LENGTH)}…` : safe).replace(
    /\p{Cs}/gu,
    ' ',
  );
}

export function quoted(text: string): string {
  return `"${masked(text)}"`;
}
