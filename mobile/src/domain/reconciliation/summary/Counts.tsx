import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid, Money, Note, Text } from '@/components';
import { reconTexts } from '@/constants/texts/reconciliation';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';

interface Props {
  recon: Recon;
  columns: number;
}

export function Counts({ recon, columns }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const format = useFormat();
  const counts = [
    { field: 'matched', label: t.matched, color: colors.green },
    { field: 'mismatched', label: t.mismatched, color: colors.red },
    { field: 'missing', label: t.missing, color: colors.red },
    { field: 'unchecked', label: t.notChecked, color: colors.amber },
  ] as const;
  return (
    <Grid columns={columns}>
      {counts.map(({ field, label, color }) => (
        <View key={field} testID={`count-${field}`} style={styles.count}>
          <Note weight="medium">{label}</Note>
          <Text variant="heading" color={recon[field] > 0 ? color : colors.grey}>
            {format.number(recon[field])}
          </Text>
          <Money amount={recon[`${field}Amount`]} variant="label" weight="regular" color={colors.grey} />
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ count: { alignItems: 'flex-start' } });
