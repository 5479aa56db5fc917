import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useLayout } from '@/lib/layout';
import { useRefresh } from '@/lib/refresh';
import { colors, size, space } from '@/themes';
import { type Props as HeaderProps, ScreenHeader } from './ScreenHeader';
import { Scroller } from './Scroller';

interface Props extends HeaderProps {
  /** A centred column of at most 640, for forms and chat. */
  narrow?: boolean;
  /** The page does not scroll, because its content (a `DataList`, a thread) fills it and scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

export function Screen({ narrow, fixed, children, ...header }: Props): ReactElement {
  const { phone, short, gutter } = useLayout();
  const compact = phone || short;
  const refresh = useRefresh();
  const page = (
    <View
      style={[
        styles.page,
        fixed && styles.fixed,
        {
          maxWidth: (narrow ? size.form : size.page) + 2 * gutter,
          gap: compact ? space.md : space.lg,
          paddingHorizontal: gutter,
          paddingTop: compact ? space.xs : space.xl,
          paddingBottom: fixed && compact ? space.sm : gutter,
        },
      ]}
    >
      <ScreenHeader {...header} />
      {children}
    </View>
  );
  if (fixed) return page;
  return (
    <Scroller refreshControl={header.query && <RefreshControl {...refresh} tintColor={colors.green} />}>
      {page}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', alignSelf: 'center', flexGrow: 1 },
  fixed: { flex: 1 },
});
