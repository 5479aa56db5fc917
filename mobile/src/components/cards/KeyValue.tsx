import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/themes';
import { CopyableValue } from '../text/CopyableValue';
import { Text } from '../text/Text';

interface Props {
  label: string;
  /** Text, or any element such as `Money` or `StatusBadge`. */
  children: ReactNode;
  /** For text: a press copies it. */
  copyable?: boolean;
  /** The result of the rows above it: ruled off and bold. */
  total?: boolean;
}

/** A fact on a card. Long text wraps beside its label; a figure or a reference goes under it whole. */
export function KeyValue({ label, children, copyable, total }: Props): ReactElement {
  const text = typeof children === 'string' ? children : undefined;
  return (
    <View style={[styles.row, total && styles.total]}>
      <Text color={total ? colors.ink : colors.grey} weight={total ? 'bold' : 'regular'} style={styles.label}>
        {label}
      </Text>
      <View style={[styles.value, text !== undefined && !copyable && styles.prose]}>
        {text === undefined && children}
        {text !== undefined && copyable && <CopyableValue label={label} value={text} />}
        {text !== undefined && !copyable && (
          <Text selectable align="right" style={styles.text}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.xs,
    minHeight: 28,
  },
  total: { borderTopWidth: 1, borderColor: colors.line, paddingTop: space.md },
  label: { maxWidth: '100%' },
  value: { flexDirection: 'row', flexGrow: 1, justifyContent: 'flex-end', maxWidth: '100%' },
  prose: { flexBasis: '30%' },
  text: { flexShrink: 1, minWidth: 0 },
});
