import { METHODS, sumTotals } from '@merchant-payments/core';
import type { DaySummary } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  type Column,
  DataList,
  DetailPane,
  EmptyState,
  FilterBar,
  HeaderAction,
  ListDetail,
  Loaded,
  Money,
  Screen,
  Text,
  useShownData,
} from '@/components';
import { dailySummaryTexts } from '@/constants/texts/daily-summary';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { dayIn, periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { Breakdown } from './Breakdown';
import { DayPane } from './DayPane';
import { FourFigures } from './FourFigures';

const DEFAULT_DAYS = 30;
/** In the place of a day: in the row of totals, and in /daily-summary/total. */
const TOTAL = 'total';

function useColumns(): Column<DaySummary>[] {
  const t = useTexts(dailySummaryTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const figure = (name: 'gross' | 'fees' | 'refunds' | 'net', width: number): Column<DaySummary> => ({
    title: terms[name],
    width,
    align: 'right',
    amountOf: (day) => day[name],
    cell: (day) => (
      <Money amount={day[name]} weight={name === 'net' || day.date === TOTAL ? 'bold' : 'regular'} />
    ),
  });
  return [
    {
      title: terms.day,
      width: 90,
      cell: ({ date }) =>
        date === TOTAL ? (
          <Text weight="bold">{t.periodTotal}</Text>
        ) : (
          <Text weight="medium">{format.day(date)}</Text>
        ),
    },
    {
      title: t.weekday,
      width: 80,
      optional: 2,
      under: terms.day,
      cell: ({ date }) => date !== TOTAL && format.weekday(date),
    },
    { title: t.paid, width: 46, align: 'right', optional: 1, cell: (day) => format.number(day.successCount) },
    figure('gross', 100),
    figure('fees', 80),
    figure('refunds', 80),
    figure('net', 100),
  ];
}

function totalsByMethod(days: DaySummary[]): DaySummary['byMethod'] {
  const all = days.flatMap((day) => day.byMethod);
  return METHODS.map((method) => ({ method, ...sumTotals(all.filter((row) => row.method === method)) }));
}

export default function DailySummaryScreen(): ReactElement {
  const t = useTexts(dailySummaryTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const format = useFormat();
  const [params] = useAddress();
  const selection = { ...useSelection('date'), selected: params.date === TOTAL ? TOTAL : dayIn(params.date) };
  const query = { ...periodIn(params, DEFAULT_DAYS), scope: params.scope };
  const summary = useCall('GET /daily-summary', { query });
  const days = useShownData(summary)?.items ?? [];
  const totals = sumTotals(days);

  const byMethod = totalsByMethod(days);

  const overview = (
    <DetailPane title={format.period(query)} query={summary}>
      <Loaded query={summary}>
        {() => <Breakdown label={terms.net} totals={totals} byMethod={byMethod} rows={query} />}
      </Loaded>
    </DetailPane>
  );

  return (
    <ListDetail
      selection={selection}
      detail={(day) =>
        day === TOTAL ? (
          overview
        ) : (
          <DayPane
            day={day}
            scope={query.scope}
            listed={day >= query.from && day <= query.to ? summary : undefined}
          />
        )
      }
    >
      <Screen
        fixed
        title={screens['daily-summary']}
        subtitle={t.subtitle}
        query={summary}
        actions={
          <HeaderAction icon="pie-chart-outline" label={t.byMethod} onPress={() => selection.select(TOTAL)} />
        }
      >
        <FilterBar filters={[{ kind: 'period', defaultDays: DEFAULT_DAYS }, { kind: 'scope' }]} />
        <DataList
          query={summary}
          items={days}
          keyOf={(day) => day.date}
          total={days.length > 1 ? { ...totals, byMethod, date: TOTAL } : undefined}
          row={(day) =>
            day.date === TOTAL ? (
              <FourFigures title={t.periodTotal} subtitle={format.period(query)} totals={day} />
            ) : (
              <FourFigures
                title={format.day(day.date)}
                subtitle={`${format.weekday(day.date)} · ${t.paidCount(format.number(day.successCount))}`}
                totals={day}
              />
            )
          }
          columns={useColumns()}
          selection={selection}
          resetKey={JSON.stringify(query)}
          empty={<EmptyState icon="calendar-outline" title={terms.noTransactions} hint={t.emptyHint} />}
        />
      </Screen>
    </ListDetail>
  );
}
