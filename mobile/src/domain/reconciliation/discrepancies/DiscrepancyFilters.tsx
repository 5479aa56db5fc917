import { DISCREPANCY_KINDS, type DiscrepancyKind, type Side } from '@merchant-payments/core';
import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceChips, type Filter, Text } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { caseTexts } from '@/constants/texts/discrepancy-cases';
import { reconTexts } from '@/constants/texts/reconciliation';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { optionsOf } from '@/lib/filters';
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

function useCounted(): (label: string, count: number | undefined) => string {
  const format = useFormat();
  return (label, count) => (count === undefined ? label : `${label} (${format.number(count)})`);
}

/** For the screen's line of filters. They narrow the list alone, and leave the verdict as it is. */
export function useDiscrepancyFilters({ recon, resolved }: Pick<Props, 'recon' | 'resolved'>): Filter[] {
  const t = useTexts(reconTexts);
  const { kinds, yourTurn, withProvider } = useTexts(discrepancyTexts);
  const counted = useCounted();
  const kind: Filter = {
    kind: 'choice',
    param: 'kind',
    label: t.kind,
    allLabel: t.allKinds,
    options: DISCREPANCY_KINDS.map((value) => ({
      value,
      label: counted(kinds[value], resolved ? undefined : recon?.openByKind[value]),
    })),
  };
  const options = optionsOf<Side>({ merchant: yourTurn, provider: withProvider });
  return resolved
    ? [kind]
    : [kind, { kind: 'choice', param: 'turn', label: t.turn, allLabel: t.anyTurn, options }];
}

/** The list's heading, under the verdict, with the choice between open and resolved. */
export function DiscrepancyFilters({ recon, resolved, onChoose }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const terms = useTexts(termTexts);
  const { choose } = useTexts(caseTexts);
  const [, change] = useAddress();
  const counted = useCounted();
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
    </View>
  );
}

const wrappingLine = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm } as const;

const styles = StyleSheet.create({
  bar: { ...wrappingLine, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  heading: { ...wrappingLine, flexGrow: 1, flexShrink: 1 },
});
