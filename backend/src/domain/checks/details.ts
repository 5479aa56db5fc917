import { type DiscrepancyCause, formatNumber } from '@merchant-payments/core';

interface Sides {
  ours: string;
  theirs: string;
  bankStatus: string | null;
}

const SENTENCES: Record<DiscrepancyCause, (sides: Sides) => string> = {
  amount_differs: ({ ours, theirs }) => `We captured ${ours}, but the bank settled ${theirs}.`,
  settled_repeatedly: ({ ours, theirs }) =>
    `We captured ${ours} once, but the bank settled it more than once, ${theirs} in all.`,
  refund_unpaired: ({ theirs }) =>
    `The bank refunded ${theirs}, which pairs with no refund or chargeback of ours.`,
  refund_uncharged: ({ theirs }) =>
    `The payment did not succeed here, but the bank refunded ${theirs}, which is more than it charged.`,
  refund_differs: ({ ours, theirs }) => `We refunded ${ours}, but the bank refunded ${theirs}.`,
  refund_came_back: ({ ours }) => `We refunded ${ours}, but the bank lists that refund as having come back.`,
  return_unpaired: ({ theirs }) => `The bank lists a returned refund of ${theirs} that we have no record of.`,
  chargeback_unpaired: ({ theirs }) => `The bank lists a chargeback of ${theirs} that we have no record of.`,
  chargeback_won_unpaired: ({ theirs }) =>
    `The bank gave back a chargeback of ${theirs} that we have not recorded as won.`,
  failed_at_bank: ({ ours }) => `We captured ${ours}, but the bank lists the payment as failed.`,
  charged_at_bank: ({ theirs }) => `The payment did not succeed here, but the bank settled ${theirs}.`,
  gateway_conflict: ({ ours, bankStatus }) =>
    `The gateway later reported this payment of ${ours} as ${bankStatus}, against its final status.`,
  payment_not_listed: ({ ours }) => `We captured ${ours}, but the bank's file for that day does not list it.`,
  refund_not_listed: ({ ours }) => `We refunded ${ours}, but the bank's file for that day does not list it.`,
  unknown_payment: ({ theirs }) => `The bank settled ${theirs} for a payment that we have no record of.`,
  unknown_refund: ({ theirs }) => `The bank refunded ${theirs} for a payment that we have no record of.`,
};

interface Described {
  cause: DiscrepancyCause;
  unitAmount: number | null;
  bankAmount: number | null;
  bankStatus: string | null;
}

export function detailOf({ cause, unitAmount, bankAmount, bankStatus }: Described): string {
  const vnd = (amount: number | null): string => `${formatNumber(amount ?? 0, 'en')} VND`;
  return SENTENCES[cause]({ ours: vnd(unitAmount), theirs: vnd(bankAmount), bankStatus });
}
