import { type Day, type RowProblem, transferStatus } from '@merchant-payments/core';
import { MAX_LISTED_ROW_ERRORS, type ResultRow } from '@merchant-payments/core/api';
import { refuse } from '@/lib/errors';
import { amountProblem, paymentProblem, type Standing } from './outcomes';

export type Problem = Omit<RowProblem, 'row'>;

/** Gathers what is wrong with the bank's results, so that one refusal names all of it. */
export class RowProblems {
  readonly #found: RowProblem[] = [];

  /** Gives whether the row is sound. */
  check({ row }: ResultRow, problem: Problem | undefined): boolean {
    if (problem) this.#found.push({ row, code: problem.code, message: problem.message });
    return !problem;
  }

  refuseIfAny(): void {
    if (this.#found.length === 0) return;
    const problems = this.#found.toSorted((a, b) => a.row - b.row).slice(0, MAX_LISTED_ROW_ERRORS);
    refuse('results_refused', { wrongRows: this.#found.length, problems });
  }
}

export const NO_CODE: Problem = {
  code: 'no_code',
  message:
    'Its memo has no transfer code, such as MP3F9A1C72B0D4. If it is not from a payout run, remove the row.',
};

export const UNKNOWN_TRANSFER: Problem = {
  code: 'unknown_transfer',
  message: 'No transfer has the code in its memo. If the database was restored, follow docs/backup.md.',
};

export function repeatProblem(first: ResultRow, again: ResultRow): Problem | undefined {
  const said = ({ amount, bankAccount, result }: ResultRow): string =>
    JSON.stringify([amount, bankAccount, result]);
  if (said(first) === said(again)) return undefined;
  return {
    code: 'rows_disagree',
    message: `Row ${first.row} says something else about the same transfer. Ask the bank whether it has paid twice.`,
  };
}

/** Why a row cannot be the bank's word on this transfer. */
export function resultProblem(transfer: Standing, row: ResultRow, today: Day): Problem | undefined {
  const { result } = row;
  const mismatch = amountProblem(transfer.amount, row.amount) ?? accountProblem(transfer, row);
  if (mismatch) return mismatch;
  if (result.status === 'paid') return paymentProblem(transfer, result, today);
  // Making payouts due again sends the money a second time, which an old file must never do.
  if (result.status === 'returned' && transferStatus(transfer) === 'paid') {
    return {
      code: 'transfer_already_paid',
      message: `It failed, but transfer ${transfer.id} is on record as paid. If the money came back, record that transfer as returned.`,
    };
  }
  return undefined;
}

/** Banks group an account's digits with spaces, dots or dashes. */
export const bareAccount = (account: string): string => account.replace(/[\s.-]/g, '').toUpperCase();

function accountProblem(transfer: Standing, row: ResultRow): Problem | undefined {
  const [ordered, stated] = [bareAccount(transfer.bankAccount ?? ''), bareAccount(row.bankAccount)];
  if (ordered === stated) return undefined;
  const hint =
    ordered.replace(/^0+/, '') === stated
      ? ' A spreadsheet has dropped its leading zeros. Use the file as the bank gave it.'
      : '';
  return {
    code: 'account_differs',
    message: `The transfer is to account ${transfer.bankAccount}, not "${row.bankAccount}".${hint}`,
  };
}
