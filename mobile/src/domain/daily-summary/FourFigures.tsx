import type { Totals } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Money, Note, Text } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

interface Props {
  title: string;
  subtitle: string;
  totals: Totals;
}

const PARTS = ['gross', 'fees', 'refunds'] as const;
/** Three amounts in the label's size fit side by side from here. */
const LABEL_ROOM = 320;

/** All four figures of a day or a method, in the width of a phone. */
export function FourFigures({ title, subtitle, totals }: Props): ReactElement {
  const terms = useTexts(termTexts);
  const small = useRoom() < LABEL_ROOM ? 'caption' : 'label';
  return (
    <View style={styles.block}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text weight="medium">{title}</Text>
          <Note>{subtitle}</Note>
        </View>
        <View style={styles.net}>
          <Money amount={totals.net} weight="bold" color={totals.net < 0 ? colors.red : colors.green} />
          <Note>{terms.net}</Note>
        </View>
      </View>
      <View style={styles.parts}>
        {PARTS.map((part) => (
          <View key={part} style={part === 'refunds' ? styles.lastPart : styles.part}>
            <Text variant="caption" color={colors.grey}>
              {terms[part]}
            </Text>
            <Money variant={small} weight="regular" amount={totals[part]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingVertical: space.xs },
  head: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: space.xxs },
  net: { alignItems: 'flex-end', gap: space.xxs },
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.xs },
  part: { alignItems: 'flex-start', minWidth: '32%' },
  lastPart: { alignItems: 'flex-end', flexGrow: 1 },
});
