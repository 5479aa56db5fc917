import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';
import { AccountButton } from './AccountButton';
import { BAR_PARTS, MAIN_ITEMS, useMenuPlaces, useWaiting } from './menu-places';
import { type BarProps, MenuButton, MenuLink } from './MenuLink';
import { SidePanel } from './SidePanel';

const MORE_ICONS = { filled: 'ellipsis-horizontal', outline: 'ellipsis-horizontal-outline' } as const;

/** An icon rail on tablets and a labelled sidebar on a PC, in the user's menu order. */
export function SideBar({ state }: BarProps): ReactElement {
  const t = useTexts(navigationTexts);
  const { sidebar } = useLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  const { inBar, inPanel, overflow } = useMenuPlaces();
  const waiting = useWaiting(overflow);
  const [showingMore, setShowingMore] = useState(false);
  const shape = sidebar ? 'line' : 'rail';
  const width = (sidebar ? size.sidebar : size.rail) + left;
  return (
    <View
      role="navigation"
      aria-label={t.mainMenu}
      style={[styles.bar, { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <View style={[styles.logo, sidebar && styles.namedLogo]}>
        <Logo withName={sidebar} size={sidebar ? 28 : 36} />
      </View>
      <View style={[styles.items, sidebar && styles.lines]}>
        {inBar.map((key, index) => (
          <Fragment key={key}>
            {index === MAIN_ITEMS && <View style={styles.divider} />}
            <MenuLink state={state} item={key} shape={shape} />
          </Fragment>
        ))}
        {overflow.length > 0 && (
          <MenuButton
            shape={shape}
            name={t.more}
            icons={MORE_ICONS}
            current={overflow.some((key) => key === state.routes[state.index]?.name)}
            count={waiting}
            onPress={() => setShowingMore(true)}
          />
        )}
      </View>
      <View style={[styles.account, sidebar ? styles.lines : styles.centred]}>
        <AccountButton state={state} withName={sidebar} />
      </View>
      {showingMore && <SidePanel state={state} items={inPanel} onClose={() => setShowingMore(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  logo: { height: BAR_PARTS.logo, alignItems: 'center', justifyContent: 'center' },
  namedLogo: { alignItems: 'flex-start', paddingLeft: space.lg + space.xxs },
  items: { flex: 1 },
  divider: {
    height: 1,
    marginVertical: (BAR_PARTS.divider - 1) / 2,
    marginHorizontal: space.md,
    backgroundColor: colors.line,
  },
  lines: { gap: space.xxs, paddingHorizontal: space.md },
  account: {
    minHeight: BAR_PARTS.account,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  centred: { alignItems: 'center' },
});
