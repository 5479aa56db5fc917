import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note, Text } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

export type Compared = [label: string, before: string, after: string];

export function compared<Side>(
  label: string,
  { before, after }: Record<'before' | 'after', Side>,
  words: (side: Side) => string,
): Compared {
  return [label, words(before), words(after)];
}

/** A small table of what a change did. A line that stayed the same is left out. */
export function BeforeAndAfter({ lines }: { lines: Compared[] }): ReactElement {
  const t = useTexts(correctionTexts);
  return (
    <View style={styles.table}>
      <View style={styles.line}>
        <View style={styles.label} />
        <View style={styles.values}>
          {[t.before, t.after].map((heading) => (
            <Note key={heading} align="right" weight="medium" style={styles.value}>
              {heading}
            </Note>
          ))}
        </View>
      </View>
      {lines
        .filter(([, before, after]) => before !== after)
        .map(([label, before, after]) => (
          <View key={label} testID="before-and-after" style={styles.line}>
            <Text color={colors.grey} style={styles.label}>
              {label}
            </Text>
            <View style={styles.values}>
              <Text tabular variant="label" align="right" color={colors.grey} style={styles.value}>
                {before}
              </Text>
              <Text tabular variant="label" align="right" weight="medium" style={styles.value}>
                {after}
              </Text>
            </View>
          </View>
        ))}
    </View>
  );
}

const VALUE_WIDTH = 100;

const styles = StyleSheet.create({
  table: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
    maxWidth: '100%',
  },
  value: { minWidth: VALUE_WIDTH },
});
