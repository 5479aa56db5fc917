import { type DiscrepancyCause, sumMoney } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, KeyValue, Money, Text } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';

interface Props {
  discrepancy: Discrepancy;
}

interface PairProps {
  label: string;
  /** Null on a side with no record. */
  sides: [ours: string | null, theirs: string | null];
  differs: boolean;
  tabular?: boolean;
}

/** What the two amounts are of. */
const COMPARED: Record<DiscrepancyCause, 'payment' | 'refund' | 'chargeback'> = {
  amount_differs: 'payment',
  settled_repeatedly: 'payment',
  failed_at_bank: 'payment',
  charged_at_bank: 'payment',
  refund_uncharged: 'payment',
  gateway_conflict: 'payment',
  payment_not_listed: 'payment',
  unknown_payment: 'payment',
  refund_differs: 'refund',
  refund_came_back: 'refund',
  refund_not_listed: 'refund',
  refund_unpaired: 'refund',
  return_unpaired: 'refund',
  unknown_refund: 'refund',
  chargeback_unpaired: 'chargeback',
  chargeback_won_unpaired: 'chargeback',
};

const HAS_DIFFERENCE: DiscrepancyCause[] = ['amount_differs', 'settled_repeatedly', 'refund_differs'];

function Pair({ label, sides, differs, tabular }: PairProps): ReactElement {
  const t = useTexts(discrepancyTexts);
  const ink = differs ? colors.red : colors.ink;
  return (
    <View style={[styles.pair, differs && styles.marked]}>
      <View style={styles.label}>
        {differs && <Icon name="alert-circle" size={14} color={ink} />}
        <Text variant="label" color={differs ? ink : colors.grey}>
          {differs && !sides.includes(null) ? t.differs(label) : label}
        </Text>
      </View>
      <View style={styles.sides}>
        {sides.map((side, index) => (
          <Text key={index} weight="bold" color={ink} tabular={tabular}>
            {side ?? t.noRecord}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Our record beside the bank's, with what differs marked. */
export function Comparison({ discrepancy }: Props): ReactElement {
  const t = useTexts(discrepancyTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { cause, kind, unitAmount, bankAmount, bankStatus, amountAtStake, ending, correction } = discrepancy;
  const unitStatus = correction?.before?.status ?? discrepancy.unitStatus;
  const money = (amount: number | null): string | null => (amount === null ? null : format.money(amount));
  const compared = COMPARED[cause];
  return (
    <Card testID="comparison" title={ending ? t.asFound : undefined}>
      <View style={styles.sides}>
        <Text variant={ending ? 'body' : 'subheading'}>{t.ours}</Text>
        <Text variant={ending ? 'body' : 'subheading'}>
          {cause === 'gateway_conflict' ? t.gateway : t.bank}
        </Text>
      </View>
      <View style={styles.pairs}>
        <Pair
          tabular
          label={compared === 'payment' ? terms.amount : t[compared]}
          sides={[money(unitAmount), money(bankAmount)]}
          differs={unitAmount !== bankAmount}
        />
        {cause === 'refund_came_back' && (
          <Pair differs label={terms.status} sides={[t.paidOut, t.cameBack]} />
        )}
        {compared === 'payment' && (
          <Pair
            label={terms.status}
            sides={[
              unitStatus && terms.paymentStatuses[unitStatus],
              bankStatus && terms.paymentStatuses[bankStatus],
            ]}
            differs={kind === 'status_mismatch' || cause === 'refund_uncharged'}
          />
        )}
      </View>
      {HAS_DIFFERENCE.includes(cause) ? (
        <KeyValue total label={t.difference}>
          <Money
            signed
            weight="bold"
            color={colors.ink}
            amount={sumMoney([bankAmount ?? 0, -(unitAmount ?? 0)])}
          />
        </KeyValue>
      ) : (
        <KeyValue total label={t.atStake}>
          <Money weight="bold" amount={amountAtStake} />
        </KeyValue>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pairs: { gap: space.xs, marginHorizontal: -space.sm },
  pair: { gap: space.xxs, padding: space.sm, borderRadius: radius.secondary },
  marked: { backgroundColor: colors.redTint },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sides: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
