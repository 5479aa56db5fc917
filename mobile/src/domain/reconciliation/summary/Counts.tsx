import { TALLY_LINES, type TallyLine } from '@merchant-payments/core';
import type { Recon, Tally } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid, Money, Note, StatusBadge, Text } from '@/components';
import { reconTexts } from '@/constants/texts/reconciliation';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space, type Tone, tones } from '@/themes';

interface Props {
  recon: Recon;
  roomy: boolean;
}

const TONES: Record<TallyLine, Tone> = {
  matched: 'positive',
  mismatched: 'negative',
  missing: 'negative',
  accepted: 'neutral',
  unchecked: 'warning',
};

const countIn = (tally: Tally): number => TALLY_LINES.reduce((sum, line) => sum + tally[line].count, 0);

/** Every payment and every refund of the period is in exactly one of these counts. */
export function Counts({ recon, roomy }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const format = useFormat();
  const { payments, refunds, bankOnly } = recon.tally;
  const lines = TALLY_LINES.filter((line) => line !== 'accepted' || payments.accepted.count > 0);
  return (
    <View style={styles.sections}>
      <Text weight="medium">{t.payments(countIn(payments))}</Text>
      <Grid columns={roomy ? lines.length : 2}>
        {lines.map((line) => (
          <View key={line} testID={`count-${line}`} style={styles.count}>
            <Note weight="medium">{t.lines[line]}</Note>
            <Text variant="heading" color={payments[line].count > 0 ? tones[TONES[line]].text : colors.grey}>
              {format.number(payments[line].count)}
            </Text>
            <Money amount={payments[line].amount} variant="label" weight="regular" color={colors.grey} />
          </View>
        ))}
      </Grid>
      {countIn(refunds) > 0 && (
        <View testID="count-refunds" style={styles.line}>
          <Text weight="medium">{t.refunds(countIn(refunds))}</Text>
          {TALLY_LINES.filter((line) => refunds[line].count > 0).map((line) => (
            <StatusBadge
              key={line}
              tone={TONES[line]}
              label={`${t.lines[line]}: ${format.number(refunds[line].count)}`}
            />
          ))}
        </View>
      )}
      {bankOnly.count > 0 && (
        <Text testID="count-bank-only" weight="medium" color={colors.red}>
          {t.bankOnly(bankOnly.count, format.money(bankOnly.amount))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.sm },
  count: { alignItems: 'flex-start' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
