import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useLayout } from '@/lib/layout';
import { useRefresh } from '@/lib/refresh';
import { RoomContext, useRoom } from '@/lib/room';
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
  const { phone, short, dense, ...layout } = useLayout();
  const room = useRoom();
  const gutter = room < size.phone ? space.md : layout.gutter;
  const width = Math.min(room - 2 * gutter, narrow ? size.form : size.page);
  const compact = phone || short;
  const refresh = useRefresh();
  const page = (
    <View
      style={[
        styles.page,
        fixed && styles.fixed,
        {
          maxWidth: width + 2 * gutter,
          gap: compact || dense || fixed ? space.md : space.lg,
          paddingHorizontal: gutter,
          paddingTop: compact ? space.xs : space.lg,
          paddingBottom: fixed && compact ? space.sm : space.lg,
        },
      ]}
    >
      <RoomContext value={width}>
        <ScreenHeader {...header} />
        {children}
      </RoomContext>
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
