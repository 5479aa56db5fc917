import { CAUSE_RULES, type DiscrepancyCause, type Ending, type RemedyKind } from '../checks';
import type { PaymentStatus } from '../payments';
import type { BankRow, CheckResult, OurRecord } from './records';
import { checkReference } from './rule';

/** What the provider has recorded about a payment since it was last checked. */
export type Remedy =
  | { kind: 'correction'; id: string; statusBefore: PaymentStatus; amountBefore: number }
  /** Its id is that of the refund or the chargeback. */
  | { kind: Exclude<RemedyKind, 'correction'>; id: string };

interface FormerFinding {
  cause: DiscrepancyCause;
  subject: string;
  refundId: string | null;
  isFileWithdrawn: boolean;
}

interface Evidence {
  ours: OurRecord | undefined;
  rows: readonly BankRow[];
  /** Of two that would each have ended it, the first gets the credit. */
  remedies: readonly Remedy[];
}

/** Why a finding is not in `result` any more. A remedy gets the credit if the finding would be there without it. */
export function endingOf(
  former: FormerFinding,
  { ours, rows, remedies }: Evidence,
  result: CheckResult,
): { ending: Ending; remedy?: Remedy } {
  const { about } = CAUSE_RULES[former.cause];
  const stillDiffers = result.findings.some(
    ({ cause, refundId }) =>
      about !== 'row' && CAUSE_RULES[cause].about === about && refundId === former.refundId,
  );
  const wouldStandWithout = (remedy: Remedy): boolean =>
    checkReference(ours && without(remedy, ours), rows).findings.some(
      ({ subject }) => subject === former.subject,
    );
  const remedy = stillDiffers ? undefined : remedies.find(wouldStandWithout);
  if (remedy) return { ending: 'corrected', remedy };
  if (bankAgrees(former, result)) return { ending: 'bank_agrees' };
  return { ending: former.isFileWithdrawn ? 'file_withdrawn' : 'facts_changed' };
}

function bankAgrees({ cause, refundId, isFileWithdrawn }: FormerFinding, result: CheckResult): boolean {
  const statuses = [result, ...result.refunds];
  switch (CAUSE_RULES[cause].about) {
    case 'payment':
      return result.status === 'matched';
    case 'refund':
      return result.refunds.some(({ refund, status }) => refund.id === refundId && status === 'matched');
    case 'row':
      return (
        !isFileWithdrawn &&
        result.findings.length === 0 &&
        statuses.some(({ status }) => status === 'matched')
      );
  }
}

function without(remedy: Remedy, ours: OurRecord): OurRecord {
  if (remedy.kind === 'correction')
    return { ...ours, status: remedy.statusBefore, amount: remedy.amountBefore };
  const debits = ours.debits.flatMap((debit) => {
    if (debit.id !== remedy.id) return debit;
    return remedy.kind === 'chargeback' ? [] : { ...debit, cameBack: false };
  });
  return { ...ours, debits };
}
