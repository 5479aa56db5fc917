import {
  type Day,
  type Hours,
  lastDays,
  MAX_SEARCH_LENGTH,
  parseAmount,
  parseTimeOfDay,
  type Period,
  periodProblem,
} from '@merchant-payments/core';
import { isValid } from 'date-fns/isValid';
import type { AddressParams } from './address';
import { toCalendarDate } from './format';
import { NAMED_PERIODS, PERIOD_NAMES } from './periods';
import { today } from './today';

// These read an address. A value that makes no sense counts as absent.

export function dayIn(text: string | undefined): Day | undefined {
  return text && /^2\d{3}-\d\d-\d\d$/.test(text) && isValid(toCalendarDate(text)) ? text : undefined;
}

/** With `defaultDays`, an address that has no period means the last so many days. */
export function periodIn(params: AddressParams, defaultDays: number): Period;
export function periodIn(params: AddressParams, defaultDays?: number): Period | undefined;
export function periodIn(params: AddressParams, defaultDays?: number): Period | undefined {
  const from = dayIn(params.from);
  const to = dayIn(params.to);
  if (from && to && !periodProblem({ from, to })) return { from, to };
  const day = params.countedFrom ?? today();
  const name = choiceIn(params.period, PERIOD_NAMES);
  if (name) return NAMED_PERIODS[name](day);
  return defaultDays === undefined ? undefined : lastDays(defaultDays, day);
}

export function choiceIn<Choice extends string>(
  text: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  return choices.find((choice) => choice === text);
}

export function amountIn(text: string | undefined): number | undefined {
  const amount = parseAmount(text ?? '');
  return amount !== undefined && amount >= 0 ? amount : undefined;
}

export function hoursIn({ fromTime = '', toTime = '' }: AddressParams): Hours {
  return { fromTime: parseTimeOfDay(fromTime), toTime: parseTimeOfDay(toTime) };
}

/** A pasted reference often brings a space or a tab with it. */
export function searchIn({ q }: AddressParams): string | undefined {
  return q?.trim().slice(0, MAX_SEARCH_LENGTH) || undefined;
}

/** The value of the option that filters nothing out. */
export const ALL = 'all';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** Options from a record of words, such as `terms.methods`. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
