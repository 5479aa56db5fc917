import { type ErrorBody, errorBody, ERRORS, SumTooLarge } from '@merchant-payments/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../database/failures';
import { isDiskFull } from '../disk';
import { Refusal } from '../errors';

function bodyOf(error: FastifyError): ErrorBody {
  if (error instanceof Refusal) return error.body;
  if (error instanceof SumTooLarge) return errorBody('sum_too_large');
  if (isDiskFull(error)) return errorBody('storage_full');
  if (isOutage(error)) return errorBody('unavailable');
  const status = error.statusCode ?? 500;
  if (status === 404) return errorBody('not_found');
  if (status === 413) return errorBody('too_large');
  if (status === 429) return errorBody('rate_limited');
  // The framework's own messages describe the fault without quoting the body.
  if (status < 500) return errorBody('invalid_request', { field: 'request', problem: error.message });
  return errorBody('internal');
}

/** The one place where an error becomes a reply. */
export function replyWithFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = bodyOf(error);
  const { status } = ERRORS[body.code];
  if (body.code === 'internal' || body.code === 'storage_full')
    request.log.error({ err: error }, 'request failed');
  else if (isOutage(error)) request.log.warn({ cause: error.message || error.code }, 'database unavailable');
  if ((status === 429 || status === 503) && !reply.hasHeader('retry-after')) reply.header('retry-after', 2);
  void reply.status(status).type('application/json').send({ error: body });
}
