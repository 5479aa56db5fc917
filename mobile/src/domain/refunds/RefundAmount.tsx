import type { Refund } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Money } from '@/components';
import { colors } from '@/themes';

interface Props {
  refund: Refund;
}

/** Struck out where no money moved, so that nobody adds it up. */
export function RefundAmount({ refund: { amount, status } }: Props): ReactElement {
  return status === 'failed' ? (
    <Money amount={amount} color={colors.grey} style={styles.struck} />
  ) : (
    <Money amount={amount} />
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
