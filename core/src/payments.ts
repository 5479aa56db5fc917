import { MINUTE_MS } from './days';

export const METHODS = ['card_intl', 'atm_domestic', 'qr', 'ewallet'] as const;
export type Method = (typeof METHODS)[number];

export const PAYMENT_STATUSES = [
  'pending',
  'success',
  'failed',
  'cancelled',
  'partially_refunded',
  'refunded',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const REPORTED_STATUSES = ['pending', 'success', 'failed'] as const;
export type ReportedStatus = (typeof REPORTED_STATUSES)[number];

export const CAPTURED_STATUSES = ['success', 'partially_refunded', 'refunded'] as const;

/** `captured` stands for its three statuses together: the rows that add up to gross and fees. */
export const STATUS_FILTERS = ['captured', ...PAYMENT_STATUSES] as const;

export const PAYMENT_SORTS = ['newest', 'largest', 'smallest'] as const;
export type PaymentSort = (typeof PAYMENT_SORTS)[number];

/** How many payments of a list with no period are added up, where the daily totals cannot tell. */
export const MAX_SUMMED_WITHOUT_PERIOD = 20_000;

export const PENDING_LIMIT_MS = 15 * MINUTE_MS;
export const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export function isCaptured(status: PaymentStatus): boolean {
  return (CAPTURED_STATUSES as readonly PaymentStatus[]).includes(status);
}

/** What a gateway's report does to a payment that is already known. The first final status stands. */
export function effectOfReport(
  current: PaymentStatus,
  reported: ReportedStatus,
): 'updated' | 'duplicate' | 'conflict' {
  if (reported === 'pending') return 'duplicate';
  if (current === 'pending') return 'updated';
  return isCaptured(current) === (reported === 'success') ? 'duplicate' : 'conflict';
}

/**
 * First 6 and last 4 of a card number, whole or already masked. Undefined if it is not one.
 * The stars have a fixed length, so that nothing else about the number is kept.
 */
export function maskCard(card: string): string | undefined {
  const symbols = card.replace(/[\s.-]/g, '').replace(/[x•#]/gi, '*');
  if (!/^[\d*]{1,15}\d{4}$/.test(symbols)) return undefined;
  const isWhole = !symbols.includes('*');
  if (isWhole && symbols.length < 12) return undefined;
  return `${symbols.slice(0, -4).slice(0, 6).padEnd(12, '*')}${symbols.slice(-4)}`;
}

export const MAX_SEARCH_LENGTH = 100;

/** The form in which order IDs and references are stored for search, and in which a search is made. */
export function searchKey(text: string): string {
  return text.normalize('NFC').toLowerCase();
}
