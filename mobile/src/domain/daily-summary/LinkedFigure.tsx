import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import type { Address } from '@/lib/address';
import { colors, radius, size, space } from '@/themes';

interface Props {
  label: string;
  /** The rows behind the figure. */
  to: Address;
  children: ReactNode;
}

export function LinkedFigure({ label, to, children }: Props): ReactElement {
  return (
    <Touchable to={to} style={styles.line}>
      <Text color={colors.grey} style={styles.label}>
        {label}
      </Text>
      {children}
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.secondary,
  },
  label: { flex: 1 },
});
