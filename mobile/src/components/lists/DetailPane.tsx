import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts } from '@/constants/texts/common';
import { rescueFocus } from '@/lib/focus';
import { useLayout } from '@/lib/layout';
import { RoomContext, useRoom } from '@/lib/room';
import { useShortcuts } from '@/lib/shortcuts';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';
import { IconButton } from '../buttons/IconButton';
import type { Loadable } from '../feedback/Loaded';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { KeyboardStickyView } from '../layout/keyboard';
import { Scroller } from '../layout/Scroller';
import { Text } from '../text/Text';
import { CloseDetailContext } from './ListDetail';

interface Props {
  title: string;
  /** For a step inside the detail, such as a form: goes back to the detail rather than closing it. */
  onBack?(): void;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Dates the pane's banner: its data may be older than the list's. */
  query?: Loadable;
  /** Stays in sight under the content: the pane's main button. */
  footer?: ReactNode;
  /** The content (a `DataList`) fills the pane and scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

/** The page inside a `ListDetail`'s second pane, for a detail or an overview. */
export function DetailPane({ title, onBack, actions, query, footer, fixed, children }: Props): ReactElement {
  const t = useTexts(commonTexts);
  const { split, phone, short } = useLayout();
  const belowPane = useSafeAreaInsets().bottom + (phone ? size.tabBar : 0);
  const close = use(CloseDetailContext);
  const back = onBack ?? (split ? undefined : close);
  const leave = onBack ?? close;
  useShortcuts(leave ? { Escape: leave } : {});
  const pane = useRef<View>(null);
  const opened = close !== undefined;
  useEffect(() => {
    if (opened && !split) rescueFocus(pane.current);
  }, [opened, split]);
  const room = Math.min(useRoom() - 2 * space.lg, size.form);
  const content = (
    <View style={[styles.column, styles.content, fixed && styles.fill]}>
      {(!split || query) && <OfflineBanner query={query} />}
      <RoomContext value={room}>{children}</RoomContext>
    </View>
  );
  return (
    <View ref={pane} tabIndex={-1} role="region" aria-label={title} style={styles.fill}>
      <View
        style={[
          styles.column,
          styles.head,
          back && styles.headWithBack,
          !phone && !short && styles.lowerHead,
        ]}
      >
        {back && <IconButton icon="chevron-back" label={t.back} onPress={back} />}
        <Text variant="heading" heading={split ? 2 : 1} style={styles.fill}>
          {title}
        </Text>
        {actions}
        {split && close && <IconButton icon="close" label={t.close} color={colors.grey} onPress={close} />}
      </View>
      {fixed ? content : <Scroller tabIndex={0}>{content}</Scroller>}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: belowPane }} style={styles.footer}>
          <View style={[styles.column, styles.buttons]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.form + 2 * space.lg,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    marginVertical: space.xs,
    paddingRight: space.sm,
  },
  headWithBack: { paddingLeft: space.xs },
  lowerHead: { marginTop: space.lg },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  buttons: { gap: space.sm, paddingVertical: space.md },
});
