import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationTexts } from '@/constants/texts/navigation';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { useMenuPlaces } from './menu-places';
import { type BarProps, MenuLink } from './MenuLink';

export function TabBar({ state }: BarProps): ReactElement {
  const t = useTexts(navigationTexts);
  const { bottom } = useSafeAreaInsets();
  const tabs = useMenuPlaces().inBar;
  return (
    <View
      role="navigation"
      aria-label={t.mainMenu}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.xxs) }]}
    >
      {tabs.map((key) => (
        <MenuLink key={key} state={state} item={key} shape="tab" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: space.xxs,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
