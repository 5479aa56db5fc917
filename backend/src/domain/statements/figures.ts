import { ACTIVITY_TERMS } from '@merchant-payments/core';
import { sql } from 'kysely';
import { signedSum } from '@/domain/ledger/terms';

/** The figures of statement_parts, beside the terms of a payout. */
export const STORED_FIGURES = [
  'opening_balance',
  'fee_vat',
  'restated_fees',
  'restated_vat',
  'paid',
  'in_transit',
  'discrepancy_count',
  'discrepancy_amount',
];

export const CLOSING_BALANCE = sql<number>`(opening_balance + ${signedSum(ACTIVITY_TERMS)} - paid)`;
