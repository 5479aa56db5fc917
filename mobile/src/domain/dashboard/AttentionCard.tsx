import { lastDays, MAX_PERIOD_DAYS, periodLength, STUCK_REFUND_MS, sumMoney } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, type RowContent, SkeletonRows, Text } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import type { Address } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { today, useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { type DashboardView, POLL_MS } from './view';

type Props = Pick<DashboardView, 'scope'>;
type Matter = Pick<RowContent, 'icon' | 'tone'> & { title: string; subtitle: string; to?: Address };

const POLLED = { pollMs: POLL_MS };

/** Whatever the period on show: an old discrepancy needs attention no less than a new one. Undefined while loading. */
function useMatters(scope: Props['scope']): Matter[] | undefined {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const open = useCall('GET /discrepancies/open', { query: { scope } }, POLLED);
  const recon = useCall('GET /recon', { query: { ...lastDays(1, today()), scope, limit: 1 } }, POLLED);
  const refunds = useCall('GET /refunds', { query: { scope, status: 'processing', limit: 200 } }, POLLED);
  const outlook = useCall('GET /settlements/outlook', { query: { scope } }, POLLED);
  const queries = [open, recon, refunds, outlook];
  if (queries.some((query) => query.isLoading && !query.errorUpdateCount)) return undefined;

  const stuck =
    refunds.data?.items.filter(
      ({ createdAt }) => refunds.dataUpdatedAt - Date.parse(createdAt) > STUCK_REFUND_MS,
    ) ?? [];
  const oldestStuck = stuck.at(-1);
  const held = outlook.data?.held ?? [];
  const heldIds = [...new Set(held.map(({ id }) => id))];
  const matters: Matter[] = [];

  if (open.data?.from && open.data.to) {
    const days = Math.min(MAX_PERIOD_DAYS, periodLength({ from: open.data.from, to: open.data.to }));
    const to: Address = { screen: 'reconciliation', params: { ...lastDays(days, open.data.to), scope } };
    const subtitle = t.atStake(format.money(open.data.amountAtStake));
    matters.push({
      icon: 'git-compare-outline',
      tone: 'negative',
      title: t.discrepancies(open.data.count),
      subtitle,
      to,
    });
  }
  if (oldestStuck) {
    const to: Address = { screen: 'refunds', params: { scope, status: 'processing', id: oldestStuck.id } };
    const subtitle = t.stuckSince(format.when(oldestStuck.createdAt));
    matters.push({
      icon: 'hourglass-outline',
      tone: 'warning',
      title: t.stuckRefunds(stuck.length),
      subtitle,
      to,
    });
  }
  if (heldIds.length > 0) {
    const to: Address = {
      screen: 'payouts',
      params: { scope, status: 'held', id: heldIds.length === 1 ? heldIds[0] : undefined },
    };
    const subtitle = t.heldHint(format.money(sumMoney(held.map(({ amount }) => amount))));
    matters.push({
      icon: 'pause-outline',
      tone: 'warning',
      title: t.heldPayouts(heldIds.length),
      subtitle,
      to,
    });
  }
  // "Nothing wrong" and "could not look" must never look alike.
  if (queries.some((query) => !query.data)) {
    matters.push({
      icon: 'help-outline',
      tone: 'neutral',
      title: t.attentionUnknown,
      subtitle: t.attentionUnknownHint,
    });
  }
  if (matters.length > 0) return matters;

  const through = recon.data?.checkedThrough;
  const subtitle = through ? t.checkedThrough(format.shortDay(through)) : t.notChecked;
  return [
    {
      icon: 'checkmark',
      tone: through ? 'positive' : 'neutral',
      title: t.allClear,
      subtitle,
      to: { screen: 'reconciliation', params: { scope } },
    },
  ];
}

export function AttentionCard({ scope }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const matters = useMatters(scope);
  return (
    <Card flush testID="attention" title={t.attention} style={styles.card}>
      <View style={styles.matters}>
        {matters?.map(({ title, subtitle, ...matter }) => (
          <Row
            key={title}
            {...matter}
            dense
            title={<Text weight="medium">{title}</Text>}
            subtitle={
              <Text variant="label" color={colors.grey}>
                {subtitle}
              </Text>
            }
          />
        )) ?? <SkeletonRows count={1} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  matters: { paddingBottom: space.sm },
});
