import { METHODS, paymentCount, successRate } from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CircledIcon, type Column, Money, RowsOrTable, SkeletonRows, Text } from '@/components';
import { METHOD_ICONS } from '@/constants/icons';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { type DashboardView, paymentsOf } from './view';

type MethodTotals = Dashboard['byMethod'][number];

interface Props {
  view: DashboardView;
  methods: MethodTotals[] | undefined;
}

export function MethodsCard({ view, methods }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const countOf = (totals: MethodTotals): string => format.number(paymentCount(totals));
  const rateOf = (totals: MethodTotals): string => format.percent(successRate(totals));

  const columns: Column<MethodTotals>[] = [
    {
      title: terms.method,
      width: 162,
      cell: ({ method }) => (
        <View style={styles.method}>
          <CircledIcon name={METHOD_ICONS[method]} size={32} />
          <Text weight="medium" style={styles.name}>
            {terms.methods[method]}
          </Text>
        </View>
      ),
    },
    { title: t.count, width: 60, align: 'right', cell: countOf },
    { title: terms.gross, width: 142, align: 'right', cell: ({ gross }) => <Money amount={gross} /> },
    { title: terms.paymentStatuses.success, width: 70, align: 'right', cell: rateOf },
  ];

  return (
    <Card flush title={t.byMethod} style={styles.card}>
      {methods ? (
        <RowsOrTable
          items={methods}
          columns={columns}
          linkOf={({ method }) => paymentsOf(view, { method })}
          row={(totals) => ({
            icon: METHOD_ICONS[totals.method],
            title: terms.methods[totals.method],
            subtitle: terms.payments(paymentCount(totals)),
            value: <Money amount={totals.gross} />,
            note: successRate(totals) === undefined ? rateOf(totals) : terms.succeeded(rateOf(totals)),
          })}
        />
      ) : (
        <SkeletonRows count={METHODS.length} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  method: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
