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
      <Grid columns={roomy ? lines.length : 1} gap={roomy ? space.md : space.xs}>
        {lines.map((line) => (
          <View key={line} testID={`count-${line}`} style={roomy ? styles.tile : styles.row}>
            <Note weight="medium" style={!roomy && styles.label}>
              {t.lines[line]}
            </Note>
            <Text
              variant={roomy ? 'heading' : 'subheading'}
              color={payments[line].count > 0 ? tones[TONES[line]].text : colors.grey}
            >
              {format.number(payments[line].count)}
            </Text>
            <View style={!roomy && styles.amount}>
              <Money amount={payments[line].amount} variant="label" weight="regular" color={colors.grey} />
            </View>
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

const AMOUNT_WIDTH = 116;

const styles = StyleSheet.create({
  sections: { gap: space.sm },
  tile: { alignItems: 'flex-start' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  label: { flexGrow: 1 },
  amount: { minWidth: AMOUNT_WIDTH, alignItems: 'flex-end' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
