import { METHODS, STATUS_FILTERS } from '@merchant-payments/core';
import type { CallInput } from '@merchant-payments/core/api';
import type { AddressParams } from '@/lib/address';
import { amountIn, choiceIn, hoursIn, periodIn, searchIn } from '@/lib/filters';

export type ListQuery = Omit<CallInput<'GET /transactions'>['query'], 'scope' | 'cursor' | 'limit'>;

export const AMOUNT_SORTS = ['largest', 'smallest'] as const;

/** Amounts are sorted within a period, so choosing that order also gives the list one. */
export function defaultDaysOf(params: AddressParams): number | undefined {
  return choiceIn(params.sort, AMOUNT_SORTS) && 30;
}

export function listQueryOf(params: AddressParams): ListQuery {
  return {
    ...periodIn(params, defaultDaysOf(params)),
    ...hoursIn(params),
    branch: params.scope,
    method: choiceIn(params.method, METHODS),
    status: choiceIn(params.status, STATUS_FILTERS),
    min: amountIn(params.min)?.toString(),
    max: amountIn(params.max)?.toString(),
    q: searchIn(params),
    sort: choiceIn(params.sort, AMOUNT_SORTS),
  };
}
