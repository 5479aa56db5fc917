import { DISCREPANCY_KINDS, type DiscrepancyKind } from '@merchant-payments/core';
import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips, MenuChip, Text } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { reconTexts } from '@/constants/texts/reconciliation';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { ALL } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { openCountOf } from '../summary/verdict';

export interface Props {
  /** Undefined while there is no reply. The filters stay, so that one which cannot load can be undone. */
  recon: Recon | undefined;
  kind: DiscrepancyKind | undefined;
  resolved: boolean;
}

/** These narrow the list alone, so they stand under the verdict and not with the period. */
export function DiscrepancyFilters({ recon, kind, resolved }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const terms = useTexts(termTexts);
  const { kinds } = useTexts(discrepancyTexts);
  const format = useFormat();
  const [, change] = useAddress();
  const counted = (label: string, count: number | undefined): string =>
    count === undefined ? label : `${label} (${format.number(count)})`;
  const kindOptions = DISCREPANCY_KINDS.map((value) => ({
    value,
    label: resolved ? kinds[value] : counted(kinds[value], recon?.openByKind[value]),
  }));
  return (
    <View style={styles.bar}>
      <View style={styles.heading}>
        <Text variant="subheading" heading={2}>
          {t.discrepancies}
        </Text>
        <MenuChip
          name={t.kind}
          label={kind ? kinds[kind] : t.allKinds}
          selected={!!kind}
          options={[{ value: ALL, label: t.allKinds }, ...kindOptions]}
          value={kind ?? ALL}
          onChange={(value) => change({ kind: value === ALL ? undefined : value })}
        />
      </View>
      <ChoiceChips
        label={t.discrepancies}
        options={[
          { value: 'open', label: counted(terms.open, recon && openCountOf(recon)) },
          { value: 'resolved', label: counted(terms.resolved, recon?.resolved) },
        ]}
        value={resolved ? 'resolved' : 'open'}
        onChange={(value) => change({ status: value === 'open' ? undefined : value })}
      />
    </View>
  );
}

const wrappingLine = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm } as const;

const styles = StyleSheet.create({
  bar: { ...wrappingLine, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  heading: { ...wrappingLine, flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
});
