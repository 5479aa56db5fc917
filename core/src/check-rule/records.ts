import type { BankRowKind, BankStatus, CheckStatus, DiscrepancyCause } from '../checks';
import type { Day } from '../days';
import type { PaymentStatus } from '../payments';

/** A row of a bank file that is in force. Its amount has no sign. */
export interface BankRow {
  fileNumber: number;
  rowNumber: number;
  fileFrom: Day;
  fileTo: Day;
  kind: BankRowKind;
  amount: number;
  succeeded: boolean;
  /** The row's own, else its file's first. */
  day: Day;
}

/** Money that went back to the customer: a refund that succeeded, or a chargeback. */
export interface Debit {
  id: string;
  kind: 'refund' | 'chargeback';
  amount: number;
  day: Day;
  /** Null for a chargeback, which the bank makes before we hear of it. */
  requestedOn: Day | null;
  /** The file that is stated to list the refunds of its day. No file owes a chargeback's row. */
  coveringFile: number | null;
  /** The refund was returned, or the chargeback won. */
  cameBack: boolean;
}

export interface OurRecord {
  status: PaymentStatus;
  amount: number;
  day: Day;
  /** The file that is stated to list the payments of its day. */
  coveringFile: number | null;
  /** What the gateway later reported against the final status. */
  conflictingStatus: 'success' | 'failed' | null;
  /** Oldest first. */
  debits: Debit[];
}

export interface Finding<Row extends BankRow = BankRow> {
  cause: DiscrepancyCause;
  /** Among a reference's findings, the one thing that this is about. It outlasts a change of amounts. */
  subject: string;
  /** Words without spaces that name what is wrong. They leave out which file says so. */
  facts: string[];
  day: Day;
  refundId: string | null;
  unitAmount: number | null;
  bankAmount: number | null;
  amountAtStake: number;
  bankStatus: BankStatus | null;
  /** The file with `row` or, where that is null, the file that should have had one. */
  fileNumber: number | null;
  row: Row | null;
}

export interface CheckResult<Row extends BankRow = BankRow> {
  /** The payment's. */
  status: CheckStatus;
  refunds: { refund: Debit; status: CheckStatus }[];
  findings: Finding<Row>[];
}
