import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '@/themes';
import { Text } from '../text/Text';

interface Props extends ViewProps {
  title?: string;
  /** At the right of the title. */
  action?: ReactNode;
  /** No padding at the sides or gaps, for rows that reach the edges. */
  flush?: boolean;
  /** Takes the rest of the screen, for a list that scrolls inside it. */
  fill?: boolean;
}

export function Card({ title, action, flush, fill, style, children, ...rest }: Props): ReactElement {
  return (
    <View {...rest} style={[cardSurface, flush ? styles.flush : styles.padded, fill && styles.fill, style]}>
      {!!title && (
        <View style={[styles.head, flush && styles.flushHead]}>
          <Text variant="subheading" heading={2} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radius.card,
  boxShadow: shadows.card,
};

const styles = StyleSheet.create({
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  fill: { flex: 1 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  flushHead: { padding: space.lg, paddingBottom: space.sm },
  title: { flexShrink: 1 },
});
