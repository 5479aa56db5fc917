import type { MenuKey } from '@merchant-payments/core';
import type { NavigationState } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { navigationTexts } from '@/constants/texts/navigation';
import type { AddressParams } from '@/lib/address';
import { useBadges } from '@/lib/badges';
import { withoutSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { colors, radius, size, space } from '@/themes';

export interface BarProps {
  state: NavigationState;
}

interface Props extends BarProps {
  item: MenuKey;
  /** A `line` has its label beside the icon; the others have it under. */
  shape: 'tab' | 'rail' | 'line';
  onPress?(): void;
}

/** It returns to a screen as it was left. On the screen itself, it closes the detail. */
export function MenuLink({ state, item, shape, onPress }: Props): ReactElement {
  const t = useTexts(navigationTexts);
  const count = useBadges((badges) => badges[item]);
  const current = state.routes[state.index]?.name === item;
  const left = state.routes.find((route) => route.name === item)?.params as AddressParams | undefined;
  const name = t.screens[item];
  const ink = current ? colors.deepGreen : colors.grey;
  const icon = (
    <Icon
      name={MENU_ICONS[item][current ? 'filled' : 'outline']}
      size={shape === 'line' ? 20 : 22}
      color={ink}
    />
  );
  return (
    <Touchable
      to={{ screen: item, params: current ? withoutSelection(left) : left }}
      aria-label={count ? `${name}, ${t.waiting(count)}` : name}
      aria-current={current && 'page'}
      onPress={() => {
        if (Platform.OS !== 'web') void selectionAsync();
        onPress?.();
      }}
      style={[styles[shape], shape === 'line' && current && styles.current]}
      activeStyle={current ? null : undefined}
    >
      {shape === 'line' ? (
        <>
          {icon}
          <Text weight={current ? 'bold' : 'medium'} color={current ? ink : colors.ink} style={styles.name}>
            {name}
          </Text>
          <CountBadge count={count} />
        </>
      ) : (
        <>
          <View style={[styles.pill, current && styles.current]}>
            {icon}
            <CountBadge count={count} style={styles.count} />
          </View>
          <Text
            variant="caption"
            weight={current ? 'bold' : 'medium'}
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {(t.short as Partial<Record<MenuKey, string>>)[item] ?? name}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const stacked = {
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.xxs,
  borderRadius: radius.button,
} as const;

const styles = StyleSheet.create({
  tab: { ...stacked, flex: 1, minHeight: 56 },
  rail: { ...stacked, minHeight: 56 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xxs,
    minHeight: size.touch,
    paddingLeft: space.md,
    paddingRight: space.xs + space.xxs,
    borderRadius: radius.button,
  },
  pill: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  current: { backgroundColor: colors.greenTint },
  name: { flex: 1 },
  count: { position: 'absolute', top: -space.xxs, left: 30 },
});
