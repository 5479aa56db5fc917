import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note, Notice, StatusBadge } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { useCaseWords } from '@/domain/checks/case-words';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';

interface Props {
  discrepancy: Discrepancy;
}

export function CaseState({ discrepancy }: Props): ReactElement {
  const t = useTexts(discrepancyTexts);
  const format = useFormat();
  const words = useCaseWords();
  const { label, tone } = words.state(discrepancy);
  const { ending, endedAt, closedAt, resolvedAt, resolvedBy } = discrepancy;
  if (ending && endedAt) {
    return (
      <Notice tone={tone} title={label} text={t.endings[ending]}>
        <Note>{format.dateTime(endedAt)}</Note>
      </Notice>
    );
  }
  if (resolvedAt) {
    return (
      <Notice
        tone={tone}
        title={resolvedBy && !closedAt ? t.acceptedBy(resolvedBy.name) : label}
        text={closedAt ? t.stillDiffers : t.providerStillSees}
      >
        <Note>{format.dateTime(closedAt ?? resolvedAt)}</Note>
      </Notice>
    );
  }
  return (
    <View role="status" style={styles.line}>
      <StatusBadge tone={tone} label={label} />
      <Note>{words.age(discrepancy)}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
