import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/lib/format';
import { colors } from '@/themes';
import { Text, type Props as TextProps } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  amount: number;
  /** Shows + before a positive amount. */
  signed?: boolean;
  /** For money that did not move, so that nobody adds it up. */
  struck?: boolean;
}

/** An amount for a row or a column: right-aligned, never cut or wrapped, and red below zero. */
export function Money({ amount, signed, struck, style, ...rest }: Props): ReactElement {
  const format = useFormat();
  return (
    <Text
      tabular
      align="right"
      weight="medium"
      color={struck ? colors.grey : amount < 0 ? colors.red : colors.ink}
      {...rest}
      style={[styles.whole, struck && styles.struck, style]}
    >
      {signed && amount > 0 ? '+' : ''}
      {format.money(amount)}
    </Text>
  );
}

const styles = StyleSheet.create({
  whole: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
