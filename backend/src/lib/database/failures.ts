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

export function isLockTimeout(error: unknown): boolean {
  return (error as DatabaseFailure).code === '55P03';
}

/** The network's codes, then PostgreSQL's: connection, resources, shutdown, a standby, a deadlock, and its time-outs. */
const OUTAGE_CODE =
  /^(?:E(?:CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(?:HOST|NET)UNREACH)|08(?!P01)\w{3}|53\w{3}|57P0\d|25006|40P01|55P03|57014|25P03)$/;
/** The driver gives these no code. */
const OUTAGE_MESSAGE = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** The database is down, unreachable, or too busy to give a connection or a lock: the same request may work later. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '', syscall } = error as NodeJS.ErrnoException;
  return syscall === 'connect' || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

/** For `.catch`: turns a broken constraint into the refusal that it stands for. */
export function refuseOn(refusals: Record<string, ErrorCode>): (error: unknown) => never {
  return (error) => {
    const code = refusals[brokenConstraint(error) ?? ''];
    throw code ? new Refusal(errorBody(code as 'not_found')) : error;
  };
}
