/** The most working days that a unit's payouts can take to arrive. */
export const MAX_PAYOUT_DELAY_DAYS = 30;

/** A transfer is live until it is returned. */
export const TRANSFER_STATUSES = ['in_transit', 'paid', 'returned'] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];
