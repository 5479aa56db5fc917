import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Money, Note, Openable, Text } from '@/components';
import type { Address } from '@/lib/address';
import { colors, size, space } from '@/themes';

interface Props {
  label: string;
  /** Under the label. */
  note?: string;
  /** With the sign that it has in the sum. */
  amount: number;
  signed?: boolean;
  /** The result of the lines above it. */
  result?: 'subtotal' | 'total';
  /** The rows behind it. */
  to?: Address;
  onPress?(): void;
}

const CHEVRON = 16;

/** One term of a sum, in a flush `Card`. Amounts line up whether or not a term opens. */
export function SumLine({ label, note, amount, signed, result, to, onPress }: Props): ReactElement {
  const opens = to !== undefined || onPress !== undefined;
  const weight = result ? 'bold' : 'regular';
  const style = [styles.line, result && styles.result, result === 'total' && styles.total];
  return (
    <Openable testID="sum-line" to={to} onPress={onPress} style={style}>
      <View style={styles.words}>
        <Text weight={weight}>{label}</Text>
        {!!note && <Note>{note}</Note>}
      </View>
      <Money
        amount={amount}
        signed={signed}
        weight={result ? 'bold' : 'medium'}
        // A deduction is ordinary. Only a result below zero is red.
        {...(!result && { color: colors.ink })}
      />
      <View style={styles.chevron}>{opens && <Icon name="chevron-forward" size={CHEVRON} />}</View>
    </Openable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  result: { borderTopWidth: 1, borderColor: colors.line },
  total: { backgroundColor: colors.hover },
  words: { flex: 1, paddingRight: space.xs },
  chevron: { width: CHEVRON },
});
