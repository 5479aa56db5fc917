import {
  type DetailsArgument,
  type ErrorBody,
  errorBody,
  type ErrorCode,
  ERRORS,
} from '@merchant-payments/core';
import type { z } from 'zod';

/** A request that the rules refuse. Its status and words come from the catalogue in core. */
export class Refusal extends Error {
  readonly status: number;

  constructor(readonly body: ErrorBody) {
    super(body.message);
    this.status = ERRORS[body.code].status;
  }
}

export function refuse<Code extends ErrorCode>(code: Code, ...details: DetailsArgument<Code>): never {
  throw new Refusal(errorBody(code, ...details));
}

/** What is outside a user's unit or branch is a 404, like something that does not exist. */
export function found<Row>(row: Row | null | undefined): Row {
  return row ?? refuse('not_found');
}

/** Names the first field that failed validation, and never repeats its value. */
export function invalidInput(error: z.ZodError, whole: string): ErrorBody {
  const [issue] = error.issues;
  return errorBody('invalid_request', {
    field: issue?.path.join('.') || whole,
    problem: issue?.message ?? 'is invalid',
  });
}
