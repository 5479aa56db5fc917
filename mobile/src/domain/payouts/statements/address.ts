// In the place of a payout's id: /payouts/statements for the list, and /payouts/statement-<id> for one of them.
export const STATEMENTS = 'statements';
const ONE = 'statement-';

export const keyOfStatement = (id: string): string => ONE + id;

export function statementIdIn(key: string): string | undefined {
  return key.startsWith(ONE) ? key.slice(ONE.length) : undefined;
}
