import { DISCREPANCY_KINDS, type DiscrepancyKind, type Side, SIDES } from '@merchant-payments/core';
import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceChips, MenuChip, Text } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { caseTexts } from '@/constants/texts/discrepancy-cases';
import { reconTexts } from '@/constants/texts/reconciliation';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { ALL } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { openCountOf } from '../summary/standing';

export interface Props {
  /** Undefined while there is no reply. The filters stay, so that one which cannot load can be undone. */
  recon: Recon | undefined;
  kind: DiscrepancyKind | undefined;
  turn: Side | undefined;
  resolved: boolean;
  /** Begins to choose several rows, where there are several. */
  onChoose?(): void;
}

/** These narrow the list alone, so they stand under the verdict and not with the period. */
export function DiscrepancyFilters({ recon, kind, turn, resolved, onChoose }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const terms = useTexts(termTexts);
  const { kinds, yourTurn, withProvider } = useTexts(discrepancyTexts);
  const { choose } = useTexts(caseTexts);
  const turns: Record<Side, string> = { merchant: yourTurn, provider: withProvider };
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
        {onChoose && <Button slim kind="plain" icon="checkbox-outline" label={choose} onPress={onChoose} />}
      </View>
      <ChoiceChips
        label={t.discrepancies}
        options={[
          { value: 'open', label: counted(terms.open, recon && openCountOf(recon)) },
          { value: 'resolved', label: counted(terms.resolved, recon?.resolved) },
        ]}
        value={resolved ? 'resolved' : 'open'}
        onChange={(value) => change({ status: value === 'open' ? undefined : value, turn: undefined })}
      />
      <View style={styles.menus}>
        <MenuChip
          name={t.kind}
          label={kind ? kinds[kind] : t.allKinds}
          selected={!!kind}
          options={[{ value: ALL, label: t.allKinds }, ...kindOptions]}
          value={kind ?? ALL}
          onChange={(value) => change({ kind: value === ALL ? undefined : value })}
        />
        {!resolved && (
          <MenuChip
            name={t.turn}
            label={turn ? turns[turn] : t.anyTurn}
            selected={!!turn}
            options={[
              { value: ALL, label: t.anyTurn },
              ...SIDES.map((value) => ({ value, label: turns[value] })),
            ]}
            value={turn ?? ALL}
            onChange={(value) => change({ turn: value === ALL ? undefined : value })}
          />
        )}
      </View>
    </View>
  );
}

const wrappingLine = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm } as const;

const styles = StyleSheet.create({
  bar: { ...wrappingLine, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  heading: { ...wrappingLine, flexGrow: 1, flexShrink: 1 },
  menus: { ...wrappingLine, flexShrink: 1 },
});
