import { type ErrorBody, errorBody } from '@merchant-payments/core';
import { Refusal } from '../errors';

const MAX_QUOTED_LENGTH = 40;
const MAYBE_CARD_NUMBER = /\d(?:[\s.,-]?\d){11,}/g;

export interface Place {
  row?: number;
  column?: string;
}

export function unreadable(problem: string, place: Place = {}): Refusal {
  return new Refusal(errorBody('unreadable_file', { problem, ...place }));
}

export function tooLarge(problem: string): Refusal {
  return new Refusal(errorBody('too_large', { problem }));
}

export function inSheet(body: ErrorBody, sheet: string): Refusal {
  return new Refusal({ ...body, sheet, message: `Sheet ${quoted(sheet)}. ${body.message}` });
}

/** A file's own text, for a message. In a row whose cells have shifted, any cell may hold a card number. */
export function quoted(text: string): string {
  const safe = text.replace(MAYBE_CARD_NUMBER, (digits) => `${digits.slice(0, 4)}…`);
  return `"${safe.length > MAX_QUOTED_LENGTH ? `${safe.slice(0, MAX_QUOTED_LENGTH)}…` : safe}"`;
}
