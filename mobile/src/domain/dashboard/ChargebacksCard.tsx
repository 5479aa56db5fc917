import { sumMoney } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Money, Note, Text, Touchable } from '@/components';
import { chargebackFigureTexts } from '@/constants/texts/chargeback-figures';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { type DashboardView, POLL_MS } from './view';

/** Apart from the revenue figures, which a chargeback does not change. Nothing in a period that had none. */
export function ChargebacksCard({ view }: { view: DashboardView }): ReactElement | null {
  const t = useTexts(chargebackFigureTexts);
  const format = useFormat();
  const summary = useCall('GET /chargebacks/summary', { query: view }, { pollMs: POLL_MS }).data;
  if (!summary?.count) return null;
  const { count, amount, fees, won } = summary;
  return (
    <Card flush testID="dashboard-chargebacks">
      <Touchable to={{ screen: 'chargebacks', params: { ...view } }} style={styles.line}>
        <View style={styles.words}>
          <View style={styles.head}>
            <Text weight="medium">{t.inPeriod(count)}</Text>
            <Money amount={sumMoney([-amount, -fees, won])} />
          </View>
          <Note>{t.parts(format.money(amount), format.money(fees), format.money(won))}</Note>
          <Note>{t.apart}</Note>
        </View>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
