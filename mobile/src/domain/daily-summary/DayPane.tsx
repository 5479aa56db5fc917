import type { Day } from '@merchant-payments/core';
import type { DaySummary } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Button, ButtonRow, ChoiceChips, DetailPane, EmptyState, type Loadable, Loaded } from '@/components';
import { dailySummaryTexts } from '@/constants/texts/daily-summary';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { optionsOf } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { Breakdown } from './Breakdown';
import { DayPayments } from './DayPayments';

interface Props {
  day: Day;
  scope: string | undefined;
  /** The list's reply, if its period holds the day. Another day, opened by a link, is read by itself. */
  listed: Loadable<{ items: DaySummary[] }> | undefined;
}

export function DayPane({ day, scope, listed }: Props): ReactElement {
  const t = useTexts(dailySummaryTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [params, change] = useAddress();
  const view = params.view === 'methods' ? 'methods' : 'payments';
  const rows = { from: day, to: day, scope };
  const alone = useCall('GET /daily-summary', { query: rows }, { enabled: !listed });
  const query = listed ?? alone;
  const buttons = (
    <ButtonRow>
      <Button
        kind="outline"
        label={t.seeRefunds}
        to={{ screen: 'refunds', params: { ...rows, status: 'succeeded' } }}
      />
      <Button label={t.seeTransactions} to={{ screen: 'transactions', params: rows }} />
    </ButtonRow>
  );
  return (
    <DetailPane fixed={view === 'payments'} title={format.day(day)} query={query} footer={buttons}>
      <ChoiceChips
        label={terms.day}
        options={optionsOf({ payments: t.payments, methods: t.byMethod })}
        value={view}
        onChange={(chosen) => change({ view: chosen === 'methods' ? chosen : undefined })}
      />
      <Loaded query={query}>
        {({ items }) => {
          const summary = items.find(({ date }) => date === day);
          if (!summary) return <EmptyState icon="calendar-outline" tone="neutral" title={t.emptyDay} />;
          if (view === 'payments') return <DayPayments summary={summary} rows={rows} />;
          const label = `${terms.net} · ${format.weekday(day)}`;
          return <Breakdown label={label} totals={summary} byMethod={summary.byMethod} rows={rows} />;
        }}
      </Loaded>
    </DetailPane>
  );
}
