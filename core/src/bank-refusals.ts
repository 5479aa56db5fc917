/** Why a bank may refuse a refund. The app words each in the user's language. */
export const BANK_REFUSAL_CODES = [
  'card_closed',
  'card_expired',
  'card_blocked',
  'account_closed',
  'account_not_found',
  'payment_not_found',
  'payment_not_settled',
  'payment_too_old',
  'already_refunded',
  'amount_too_large',
  'under_dispute',
  'insufficient_funds',
  'not_supported',
  'suspected_fraud',
] as const;
export type BankRefusalCode = (typeof BANK_REFUSAL_CODES)[number];

/** The code that this text is, however it is cased or spaced: "Card closed" is `card_closed`. */
export function bankRefusalCodeOf(text: string | null): BankRefusalCode | undefined {
  const spelling = text?.toLowerCase().replace(/[\s-]/g, '_');
  return BANK_REFUSAL_CODES.find((code) => code === spelling);
}
