import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BANK_ROW_KINDS, CAUSE_RULES, PAYMENT_STATUSES } from '../src';
import { checkReference, endingOf } from '../src/check-rule';

const day = (date: number) => `2027-01-${String(date).padStart(2, '0')}`;

/** A row in the file of one day. Files are loaded in the order of their days, unless `fileNumber` says else. */
const row = (kind, amount, date = 7, fields = {}) => ({
  ...{ kind, amount, succeeded: true, rowNumber: 2, fileNumber: date },
  ...{ fileFrom: day(date), fileTo: day(date), day: day(date), ...fields },
});
const credit = (amount = 500, ...rest) => row('payment', amount, ...rest);
const debit = (amount, ...rest) => row('refund', amount, ...rest);
const failure = credit(500, 7, { succeeded: false });

/** Paid on the 7th, which a file covers. */
const payment = (fields = {}, ...debits) => ({
  ...{ status: 'success', amount: 500, day: day(7), coveringFile: 7, conflictingStatus: null },
  debits: debits.map((each, index) => ({ id: `debit-${index}`, ...each })),
  ...fields,
});
/** On the 14th, whose refunds a file lists. */
const refund = (amount, fields = {}) => ({
  ...{ kind: 'refund', amount, day: day(14), requestedOn: day(14), coveringFile: 14, cameBack: false },
  ...fields,
});
const chargeback = (amount, fields = {}) =>
  refund(amount, { kind: 'chargeback', requestedOn: null, coveringFile: null, ...fields });
const [uncovered, back, failed] = [{ coveringFile: null }, { cameBack: true }, { status: 'failed' }];

/** The payment's status, its refunds' in brackets, and each finding with its day. */
function summaryOf(ours, rows) {
  const { status, refunds, findings } = checkReference(ours, rows);
  return [
    status,
    ...refunds.map((each) => `[${each.status}]`),
    ...findings.map((finding) => `${finding.cause}@${Number(finding.day.slice(8))}`),
  ].join(' ');
}

function table(cases) {
  test.each(cases)('%s', (_name, ours, rows, summary) => expect(summaryOf(ours, rows)).toBe(summary));
}

// prettier-ignore
describe('a payment', () => table([
  ['settled as captured', payment(), [credit()], 'matched'],
  ['settled a day late, after a failure', payment(), [failure, credit(500, 8)], 'matched'],
  ['settled, though no file covers it', payment(uncovered), [credit(500, 8)], 'matched'],
  ['not settled, and no file covers it', payment(uncovered), [], 'unchecked'],
  ['not settled', payment(), [], 'mismatched payment_not_listed@7'],
  ['settled short', payment(), [credit(499)], 'mismatched amount_differs@7'],
  ['failed at the bank', payment(), [failure], 'mismatched failed_at_bank@7'],
  ['settled twice', payment(), [credit(), credit(500, 8)], 'mismatched settled_repeatedly@7'],
  ['settled twice, and once given back', payment(), [credit(), credit(), debit(500, 9)], 'matched'],
  ['settled three times, and once given back', payment(), [credit(), credit(), credit(), debit(500, 9)], 'mismatched settled_repeatedly@7'],
  ['settled wrongly, given back, and settled rightly', payment(), [credit(5000), debit(5000, 8), credit(500, 8)], 'matched'],
  ['settled twice, which the merchant refunded', payment({}, refund(500)), [credit(), credit(), debit(500, 14)], 'mismatched [matched] settled_repeatedly@7'],
  ['pending', payment({ status: 'pending' }), [credit(1)], 'unchecked'],
  ['failed, and not listed', payment(failed), [], 'matched'],
  ['failed, but charged', payment(failed), [credit()], 'mismatched charged_at_bank@7'],
  ['failed, charged and reversed', payment(failed), [credit(), debit(500, 8)], 'matched'],
  ['failed, charged and partly reversed', payment(failed), [credit(), debit(200, 8)], 'mismatched charged_at_bank@7'],
  ['failed, and only refunded', payment(failed), [debit(9000)], 'mismatched refund_uncharged@7'],
  ['failed, and refunded twice', payment(failed), [credit(), debit(500), debit(500)], 'mismatched refund_uncharged@7'],
  ['failed, with a refund that failed', payment(failed), [debit(9000, 7, { succeeded: false })], 'matched'],
  ['unknown', undefined, [credit(), debit(200, 9), failure], 'unchecked unknown_payment@7 unknown_refund@9'],
]));

// prettier-ignore
describe('a gateway’s conflict', () => table([
  ['stands while the bank is silent', payment({ ...failed, ...uncovered, conflictingStatus: 'success' }), [], 'unchecked gateway_conflict@7'],
  ['stands beside a missing row', payment({ conflictingStatus: 'failed' }), [], 'mismatched payment_not_listed@7 gateway_conflict@7'],
  ['ends when the bank agrees with us', payment({ conflictingStatus: 'failed' }), [credit()], 'matched'],
  ['gives way when the bank agrees with it', payment({ conflictingStatus: 'failed' }), [failure], 'mismatched failed_at_bank@7'],
  ['ends when a correction follows it', payment({ ...uncovered, conflictingStatus: 'success' }), [], 'unchecked'],
]));

// prettier-ignore
describe('a refund', () => table([
  ['listed', payment({}, refund(200)), [credit(), debit(200, 14)], 'matched [matched]'],
  ['listed a day late, in no file of refunds', payment({}, refund(200, uncovered)), [credit(), debit(200, 15)], 'matched [matched]'],
  ['seen by no file', payment({}, refund(200, uncovered)), [credit()], 'matched [unchecked]'],
  ['missing from its day’s file', payment({}, refund(200)), [credit()], 'matched [mismatched] refund_not_listed@14'],
  ['failed at the bank', payment({}, refund(200)), [credit(), debit(200, 14, { succeeded: false })], 'matched [mismatched] refund_not_listed@14'],
  ['listed with another amount', payment({}, refund(200)), [credit(), debit(250, 14)], 'matched [mismatched] refund_differs@14'],
  ['one of two alike, by its day', payment({}, refund(200, { day: day(10), requestedOn: day(10) }), refund(200)), [credit(), debit(200, 14)], 'matched [mismatched] [matched] refund_not_listed@10'],
  ['is not a row from before it was requested', payment({}, refund(200, uncovered)), [credit(), debit(200, 9)], 'matched [unchecked] refund_unpaired@9'],
  ['may be listed while it was stuck', payment({}, refund(200, { requestedOn: day(9) })), [credit(), debit(200, 9)], 'matched [matched]'],
  ['of the bank’s alone, on the payment’s day', payment(), [credit(), debit(200)], 'mismatched refund_unpaired@7'],
  ['of the bank’s alone, in a file of the month', payment(), [credit(), debit(200, 1, { fileTo: day(31) })], 'mismatched refund_unpaired@7'],
  ['returned, and listed both ways', payment({}, refund(200, back)), [credit(), debit(200, 14), row('refund_returned', 200, 16)], 'matched [matched]'],
  ['returned, as a plain credit', payment({}, refund(200, back)), [credit(), debit(200, 14), credit(200, 16)], 'matched [matched]'],
  ['returned whole, as a plain credit', payment({}, refund(500, back)), [credit(), debit(500, 14), credit(500, 16)], 'matched [matched]'],
  ['returned whole, which is no proof of the payment', payment(uncovered, refund(500, back)), [debit(500, 14), credit(500, 16)], 'unchecked [matched]'],
  ['returned, and never listed', payment({}, refund(200, back)), [credit()], 'matched [matched]'],
  ['returned, and listed going out alone', payment({}, refund(200, back)), [credit(), debit(200, 14)], 'matched [unchecked]'],
  ['returned, and made again without a row', payment({}, refund(200, back), refund(200)), [credit(), debit(200, 14), credit(200, 14)], 'matched [matched] [mismatched] refund_not_listed@14'],
  ['returned by the bank’s word alone', payment({}, refund(200)), [credit(), debit(200, 14), row('refund_returned', 200, 16)], 'matched [mismatched] refund_came_back@14'],
  ['returned by a plain credit alone', payment({}, refund(200)), [credit(), debit(200, 14), credit(200, 16)], 'matched [mismatched] refund_came_back@14'],
  ['returned, though we made none', payment(), [credit(), row('refund_returned', 200, 16)], 'matched return_unpaired@16'],
]));

// prettier-ignore
describe('a chargeback', () => table([
  ['not listed', payment({}, chargeback(500)), [credit()], 'matched'],
  ['listed before we heard of it', payment({}, chargeback(500)), [credit(), row('chargeback', 500, 10)], 'matched'],
  ['listed as a plain debit', payment({}, chargeback(500)), [credit(), debit(500, 14)], 'matched'],
  ['won, and listed both ways', payment({}, chargeback(500, back)), [credit(), row('chargeback', 500, 14), row('chargeback_won', 500, 20)], 'matched'],
  ['won, in plain debits and credits', payment({}, chargeback(500, back)), [credit(), debit(500, 10), credit(500, 12)], 'matched'],
  ['won, which explains no earlier double charge', payment({}, chargeback(500, back)), [credit(), credit()], 'mismatched settled_repeatedly@7'],
  ['won by the bank’s word alone', payment({}, chargeback(500)), [credit(), row('chargeback_won', 500, 20)], 'matched chargeback_won_unpaired@20'],
  ['of the bank’s alone', payment(), [credit(), row('chargeback', 500, 14)], 'matched chargeback_unpaired@14'],
  ['is no proof of a refund', payment({}, refund(500)), [credit(), row('chargeback', 500, 14)], 'matched [mismatched] refund_not_listed@14 chargeback_unpaired@14'],
  ['of a payment that was refunded', payment({}, refund(500), chargeback(500)), [credit(), debit(500, 14), debit(500, 14)], 'matched [matched]'],
]));

// prettier-ignore
describe('a later file of the same days', () => table([
  ['replaces the payment’s row', payment(), [credit(499), credit(500, 7, { fileNumber: 20 })], 'matched'],
  ['replaces a plain debit by its name', payment({}, chargeback(500)), [credit(), debit(500), row('chargeback', 500, 7, { fileNumber: 20 })], 'matched'],
  ['leaves the payment’s row to a returned refund', payment({}, refund(200, { ...back, requestedOn: day(7) })), [credit(), debit(200), credit(200, 7, { fileNumber: 20 })], 'matched [matched]'],
]));

describe('a finding that is gone', () => {
  function endingAfter(before, after, remedies = [], isFileWithdrawn = false) {
    const [former] = checkReference(...before).findings;
    const [ours, rows] = after;
    const { ending, remedy } = endingOf(
      { ...former, isFileWithdrawn },
      { ours, rows, remedies },
      checkReference(...after),
    );
    return [ending, remedy?.id].filter(Boolean).join(' ');
  }
  const wrong = [payment({ amount: 5000 }), [credit()]];
  const correction = { kind: 'correction', id: 'fix', statusBefore: 'success', amountBefore: 5000 };

  test('was corrected only if the correction is what made the two sides agree', () => {
    expect(endingAfter(wrong, [payment(), [credit()]], [correction])).toBe('corrected fix');
    expect(endingAfter(wrong, [payment({ status: 'cancelled' }), [credit()]], [correction])).toBe(
      'facts_changed',
    );
    const disputed = payment({ amount: 5000 }, chargeback(200));
    expect(endingAfter(wrong, [disputed, [credit(5000)]], [{ kind: 'chargeback', id: 'debit-0' }])).toBe(
      'bank_agrees',
    );
  });

  test('of a stray row ends by its record, or with its file', () => {
    const stray = [payment(), [credit(), debit(200, 14)]];
    const recorded = [payment({}, chargeback(200)), stray[1]];
    expect(endingAfter(stray, recorded, [{ kind: 'chargeback', id: 'debit-0' }])).toBe('corrected debit-0');
    expect(endingAfter(stray, [payment(), [credit()]], [], true)).toBe('file_withdrawn');
  });
});

describe('whatever the two sides say', () => {
  const amount = fc.constantFrom(200, 300, 500);
  const covering = fc.constantFrom(null, 7);
  const rows = fc
    .array(
      fc.tuple(
        fc.constantFrom('payment', 'refund', ...BANK_ROW_KINDS),
        amount,
        fc.constantFrom(7, 14, 16),
        fc.nat(4),
      ),
      { maxLength: 5 },
    )
    .map((picks) =>
      picks
        .map(([kind, value, date, luck]) => row(kind, value, date, { succeeded: luck > 0 }))
        .sort((a, b) => a.fileNumber - b.fileNumber),
    );
  const anyDebit = fc
    .tuple(fc.boolean(), amount, fc.boolean(), covering)
    .map(([isRefund, value, cameBack, coveringFile]) =>
      isRefund ? refund(value, { cameBack, coveringFile }) : chargeback(value, { cameBack }),
    );
  const ours = fc
    .tuple(
      fc.constantFrom(...PAYMENT_STATUSES.filter((status) => status !== 'pending')),
      covering,
      fc.array(anyDebit, { maxLength: 3 }),
    )
    .map(([status, coveringFile, debits]) =>
      payment({ status, coveringFile }, ...(['failed', 'cancelled'].includes(status) ? [] : debits)),
    );
  const holds = (property) => fc.assert(fc.property(ours, rows, property), { seed: 17, numRuns: 5000 });

  test('with no finding, every dong in the bank’s rows is one that we know of', () => {
    holds((record, bankRows) => {
      const { status, findings } = checkReference(record, bankRows);
      if (findings.length > 0) return;
      const signOf = ({ kind }) => (kind === 'refund' || kind === 'chargeback' ? -1 : 1);
      const moved = bankRows.reduce(
        (sum, each) => sum + (each.succeeded ? signOf(each) * each.amount : 0),
        0,
      );
      const isPaid = status === 'matched' && !['failed', 'cancelled'].includes(record.status);
      // A debit that a file owes must be there. Any other, and its way back, may or may not be.
      const possible = record.debits.reduce(
        (sums, { amount: value, cameBack, coveringFile }) => {
          const effects = cameBack ? [0, -value, value] : coveringFile === null ? [0, -value] : [-value];
          return sums.flatMap((sum) => effects.map((effect) => sum + effect));
        },
        [isPaid ? record.amount : 0],
      );
      expect(possible).toContain(moved);
    });
  });

  test('a status is mismatched exactly where a finding is about it, and subjects are distinct', () => {
    holds((record, bankRows) => {
      const { status, refunds, findings } = checkReference(record, bankRows);
      const isOfPayment = (finding) =>
        CAUSE_RULES[finding.cause].about !== 'refund' && finding.day === record.day;
      expect(status === 'mismatched').toBe(findings.some(isOfPayment));
      for (const each of refunds)
        expect(each.status === 'mismatched').toBe(
          findings.some(({ refundId }) => refundId === each.refund.id),
        );
      expect(new Set(findings.map(({ subject }) => subject)).size).toBe(findings.length);
    });
  });

  test('loading every file again changes nothing', () => {
    holds((record, bankRows) => {
      const again = bankRows.map((each) => ({ ...each, fileNumber: each.fileNumber + 100 }));
      expect(summaryOf(record, [...bankRows, ...again])).toBe(summaryOf(record, bankRows));
    });
  });
});
