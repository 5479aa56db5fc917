import type { ErrorCode } from '@merchant-payments/core';
import { errorBody } from '@merchant-payments/core';
import { Refusal } from '../errors';

/** Both databases put PostgreSQL's fields on an error, but only one uses pg's class. */
interface DatabaseFailure {
  code?: string;
  constraint?: string;
}

export function brokenConstraint(error: unknown): string | undefined {
  return (error as DatabaseFailure).constraint;
}

/** Raised by `require_current`: the statement was made from a reading that another writer has overtaken. */
export function isStaleWrite(error: unknown): boolean {
  return (error as DatabaseFailure).code === '40001';
}

/** For `.catch`: turns a broken constraint into the refusal that it stands for. */
export function refuseOn(refusals: Record<string, ErrorCode>): (error: unknown) => never {
  return (error) => {
    const code = refusals[brokenConstraint(error) ?? ''];
    throw code ? new Refusal(errorBody(code as 'not_found')) : error;
  };
}
