import type { Correction } from '@merchant-payments/core/api';
import { payoutPlaceOf, withSettlementId } from '@/domain/ledger/payout-of';
import type { Db } from '@/lib/database/connect';
import { type Visibility, within } from '@/lib/visibility';

/** Oldest first. */
export async function correctionsOfPayment(
  db: Db,
  visible: Visibility,
  paymentId: string,
): Promise<Correction[]> {
  const rows = await db
    .selectFrom('corrections')
    .selectAll()
    .select(payoutPlaceOf('corrections'))
    .where(within(visible, 'corrections'))
    .where('paymentId', '=', paymentId)
    .orderBy('number')
    .execute();
  return rows.map((row) => ({
    ...withSettlementId(row),
    transactionId: paymentId,
    before: {
      status: row.statusBefore,
      amount: row.amountBefore,
      fee: row.feeBefore,
      failureCode: row.failureCodeBefore,
    },
    after: { status: row.statusAfter, amount: row.amountAfter, fee: row.feeAfter },
  }));
}
