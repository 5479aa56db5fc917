import type { MenuKey } from '@merchant-payments/core';
import type { NavigationState } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import type { ComponentProps, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '@/components';
import { type IconName, MENU_ICONS } from '@/constants/icons';
import { navigationTexts } from '@/constants/texts/navigation';
import { type AddressParams, INNER_SCREENS, type InnerScreen } from '@/lib/address';
import { useBadges } from '@/lib/badges';
import { useLayout } from '@/lib/layout';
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

interface ButtonProps extends Pick<ComponentProps<typeof Touchable>, 'to' | 'onPress'> {
  shape: Props['shape'];
  name: string;
  /** Under the icon, where the name may be too long. */
  shortName?: string;
  icons: { filled: IconName; outline: IconName };
  current?: boolean;
  count?: number;
}

export function MenuButton({
  shape,
  name,
  shortName = name,
  icons,
  current,
  count,
  ...press
}: ButtonProps): ReactElement {
  const t = useTexts(navigationTexts);
  const { control } = useLayout();
  const ink = current ? colors.deepGreen : colors.grey;
  const icon = (
    <Icon name={icons[current ? 'filled' : 'outline']} size={shape === 'line' ? 20 : 22} color={ink} />
  );
  return (
    <Touchable
      {...press}
      aria-label={count ? `${name}, ${t.waiting(count)}` : name}
      aria-current={current && 'page'}
      style={[styles[shape], shape === 'line' && [{ minHeight: control }, current && styles.current]]}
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
            {shortName}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** It returns to a screen as it was left. On the screen itself, it closes the detail. */
export function MenuLink({ state, item, shape, onPress }: Props): ReactElement {
  const t = useTexts(navigationTexts);
  const count = useBadges((badges) => badges[item]);
  const shown = state.routes[state.index]?.name;
  const current = shown === item || INNER_SCREENS[shown as InnerScreen] === item;
  const left = state.routes.find((route) => route.name === item)?.params as AddressParams | undefined;
  return (
    <MenuButton
      to={{ screen: item, params: current ? withoutSelection(left) : left }}
      onPress={() => {
        if (Platform.OS !== 'web') void selectionAsync();
        onPress?.();
      }}
      shape={shape}
      name={t.screens[item]}
      shortName={(t.short as Partial<Record<MenuKey, string>>)[item]}
      icons={MENU_ICONS[item]}
      current={current}
      count={count}
    />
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
  rail: { ...stacked, flex: 1, minHeight: size.railItem, maxHeight: size.tabBar },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xxs,
    paddingLeft: space.md,
    paddingRight: space.xs + space.xxs,
    borderRadius: radius.button,
  },
  pill: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  current: { backgroundColor: colors.greenTint },
  name: { flex: 1 },
  count: { position: 'absolute', top: -space.xxs, left: 30 },
});
