import { type ErrorBody, errorBody } from '@merchant-payments/core';
import type { Context } from '../context';
import { isOutage } from '../database/failures';
import { Refusal } from '../errors';

/** What a socket is told of an error, as an HTTP reply would say it. Only a fault of our own is logged. */
export function reportRefusal({ log }: Context, error: unknown): ErrorBody {
  if (error instanceof Refusal) return error.body;
  if (isOutage(error)) return errorBody('unavailable');
  log.error({ err: error }, 'a socket event failed');
  return errorBody('internal');
}
