/** The most working days that a unit's payouts can take to arrive. */
export const MAX_PAYOUT_DELAY_DAYS = 30;

/** A transfer is live until it is returned. */
export const TRANSFER_STATUSES = ['in_transit', 'paid', 'returned'] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

export function transferStatus(transfer: {
  paidOn: string | null;
  returnedAt: string | null;
}): TransferStatus {
  if (transfer.returnedAt) return 'returned';
  return transfer.paidOn ? 'paid' : 'in_transit';
}

/** What is wrong with one row of the bank's results. */
export interface RowProblem {
  row: number;
  code: string;
  message: string;
}
