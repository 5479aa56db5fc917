import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigationTexts } from '@/constants/texts/navigation';
import { useMenu } from '@/domain/menu/use-menu';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { type BarProps, MenuLink } from './MenuLink';

/** The first items of the user's menu are a phone's tabs, and the rest are in its side panel. */
export const TAB_COUNT = 5;

export function TabBar({ state }: BarProps): ReactElement {
  const t = useTexts(navigationTexts);
  const { bottom } = useSafeAreaInsets();
  const tabs = useMenu().slice(0, TAB_COUNT);
  return (
    <View
      role="navigation"
      aria-label={t.mainMenu}
      style={[styles.bar, { paddingBottom: Math.max(bottom, space.xxs) }]}
    >
      {tabs.map(({ key }) => (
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
