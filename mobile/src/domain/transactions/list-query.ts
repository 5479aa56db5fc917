import { METHODS, STATUS_FILTERS } from '@merchant-payments/core';
import type { CallInput } from '@merchant-payments/core/api';
import type { AddressParams } from '@/lib/address';
import { amountIn, choiceIn, periodIn } from '@/lib/filters';

export type ListQuery = CallInput<'GET /transactions'>['query'];

export function listQueryOf(params: AddressParams): ListQuery {
  return {
    ...periodIn(params),
    branch: params.scope,
    method: choiceIn(params.method, METHODS),
    status: choiceIn(params.status, STATUS_FILTERS),
    min: amountIn(params.min)?.toString(),
    max: amountIn(params.max)?.toString(),
    // A pasted reference often brings a space or a tab with it.
    q: params.q?.trim() || undefined,
  };
}
