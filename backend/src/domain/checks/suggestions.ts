import type { DiscrepancyCause } from '@merchant-payments/core';
import type { Discrepancy, ProviderDiscrepancy } from '@merchant-payments/core/api';

type Suggestion = NonNullable<ProviderDiscrepancy['suggestion']>;

// The bank's file may itself be wrong, so each says what to do once the bank has confirmed it.
const SUGGESTIONS: Record<DiscrepancyCause, Suggestion> = {
  amount_differs: {
    action: 'correct_amount',
    advice:
      'If the bank’s amount is right, correct the payment to it. Otherwise load the bank’s corrected file.',
  },
  settled_repeatedly: {
    action: null,
    advice:
      'Ask the bank to give the extra charge back. The discrepancy ends when a bank file lists that. If the extra row is a returned refund or a won chargeback, record that instead.',
  },
  refund_uncharged: {
    action: null,
    advice: 'Load the file that has the charge. If there was none, ask the bank to take the refund back.',
  },
  failed_at_bank: {
    action: 'void',
    advice: 'If the bank confirms that it settled nothing, void the payment.',
  },
  charged_at_bank: {
    action: 'capture',
    advice: 'If the customer has the goods, capture the payment. Otherwise order a reversal.',
  },
  gateway_conflict: {
    action: null,
    advice: 'Wait for the bank’s file of that day, which says which report is right.',
  },
  payment_not_listed: {
    action: 'void',
    advice:
      'Wait for the next day’s file. If the bank then confirms that it settled nothing, void the payment.',
  },
  refund_differs: {
    action: null,
    advice:
      'Ask the bank to put its refund right, and load the corrected file. If its row is a chargeback, record that.',
  },
  refund_came_back: {
    action: 'return_refund',
    advice: 'Record the refund as returned, which gives the merchant the money again.',
  },
  refund_not_listed: {
    action: 'return_refund',
    advice:
      'Wait for the next day’s file. If the bank then confirms that it paid nothing, record the refund as returned.',
  },
  refund_unpaired: {
    action: 'add_chargeback',
    advice:
      'If a refund of that amount is stuck, record its outcome. If the bank says that it is a chargeback, record that.',
  },
  return_unpaired: {
    action: null,
    advice: 'No refund of ours has that amount. Ask the bank which refund came back.',
  },
  chargeback_unpaired: {
    action: 'add_chargeback',
    advice: 'Record the chargeback, with the fee and the deadline from the bank’s notice.',
  },
  chargeback_won_unpaired: {
    action: 'win_chargeback',
    advice: 'Record the chargeback as won. If it is not recorded at all, add it first.',
  },
  unknown_payment: {
    action: null,
    advice: 'Have the gateway report the payment, or import it. It then joins today’s payout.',
  },
  unknown_refund: {
    action: null,
    advice: 'Ask the bank which payment it belongs to, and import that payment.',
  },
};

export function suggestionFor(
  { cause, state, unitId, transactionId, amountAtStake, bankAmount }: Discrepancy,
  isReversalOrdered: boolean,
): Suggestion | null {
  if (state === 'ended') return null;
  if (unitId === null)
    return {
      action: null,
      advice: 'No branch has this row’s MID. Add the branch, or ask the bank whose row it is.',
    };
  if (transactionId === null) return SUGGESTIONS[cause === 'unknown_payment' ? cause : 'unknown_refund'];
  if (cause !== 'charged_at_bank') return SUGGESTIONS[cause];
  if (isReversalOrdered)
    return {
      action: null,
      advice:
        'A reversal is ordered. The discrepancy ends when a bank file lists it. If none does, ask the bank.',
    };
  if (amountAtStake !== bankAmount)
    return { action: 'reverse', advice: 'The bank gave back only a part. Order a reversal for the rest.' };
  return SUGGESTIONS[cause];
}
