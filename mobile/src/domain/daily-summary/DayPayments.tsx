import type { DaySummary } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { DataList, EmptyState } from '@/components';
import { dailySummaryTexts } from '@/constants/texts/daily-summary';
import { listQueryOf } from '@/domain/transactions/list-query';
import { usePaymentRow } from '@/domain/transactions/payment-rows';
import { type AddressParams, go } from '@/lib/address';
import { usePagedCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { TotalBand } from './TotalBand';

interface Props {
  summary: DaySummary;
  /** The day and branch. */
  rows: AddressParams;
}

/** Every payment of a day, under the day's figures. */
export function DayPayments({ summary, rows }: Props): ReactElement {
  const t = useTexts(dailySummaryTexts);
  const format = useFormat();
  const list = usePagedCall('GET /transactions', { query: listQueryOf(rows) });
  return (
    <DataList
      query={list}
      items={list.items}
      keyOf={(payment) => payment.id}
      row={usePaymentRow()}
      onPress={({ id }) => go('transactions', { ...rows, id })}
      resetKey={JSON.stringify(rows)}
      header={
        <TotalBand
          title={format.weekday(summary.date)}
          subtitle={t.paidCount(format.number(summary.successCount))}
          totals={summary}
        />
      }
      empty={<EmptyState icon="receipt-outline" tone="neutral" title={t.onlyRefunds} />}
    />
  );
}
