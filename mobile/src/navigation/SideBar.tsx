import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { useMenu } from '@/domain/menu/use-menu';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { AccountButton } from './AccountButton';
import { type BarProps, MenuLink } from './MenuLink';

const RAIL_WIDTH = 80;
const SIDEBAR_WIDTH = 224;

/** An icon rail on tablets and a labelled sidebar on wide screens, in the user's menu order. */
export function SideBar({ state }: BarProps): ReactElement {
  const t = useTexts(navigationTexts);
  const { wide } = useLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  const menu = useMenu();
  const width = (wide ? SIDEBAR_WIDTH : RAIL_WIDTH) + left;
  const padding = { paddingHorizontal: wide ? space.md : space.xxs };
  return (
    <View
      role="navigation"
      aria-label={t.mainMenu}
      style={[styles.bar, { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <View style={[styles.logo, wide && styles.wideLogo]}>
        <Logo withName={wide} size={wide ? 28 : 36} />
      </View>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={[styles.items, padding]}>
        {menu.map(({ key }) => (
          <MenuLink key={key} state={state} item={key} shape={wide ? 'line' : 'rail'} />
        ))}
      </ScrollView>
      <View style={[styles.account, padding, !wide && styles.centred]}>
        <AccountButton state={state} withName={wide} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  logo: { alignItems: 'center', paddingTop: space.xl + space.xs, paddingBottom: space.lg },
  wideLogo: { alignItems: 'flex-start', paddingLeft: space.lg + space.xxs, paddingBottom: space.xl },
  items: { gap: space.xxs, paddingBottom: space.sm },
  account: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.line },
  centred: { alignItems: 'center' },
});
