import type { ReactElement } from 'react';
import { colors } from '@/themes';
import { type Props, Text } from './Text';

/** Small grey text that labels or explains what is beside it. */
export function Note(props: Omit<Props, 'variant' | 'color'>): ReactElement {
  return <Text variant="label" color={colors.grey} {...props} />;
}
