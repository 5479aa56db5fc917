import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Address } from '@/lib/address';
import { useLayout } from '@/lib/layout';
import { colors, size, space } from '@/themes';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string; to: Address }[];
  current: Key;
}

/** Lists that share one item of the menu. It stands between a `Screen`'s title and its filters. */
export function ViewTabs<Key extends string>({ tabs, current }: Props<Key>): ReactElement {
  const height = { minHeight: useLayout().control };
  return (
    <View style={styles.line}>
      {tabs.map(({ key, label, to }) =>
        key === current ? (
          <View key={key} style={[styles.tab, height, styles.current]}>
            <Text weight="bold" color={colors.deepGreen}>
              {label}
            </Text>
          </View>
        ) : (
          <Touchable key={key} to={to} style={[styles.tab, height]} activeStyle={styles.active}>
            <Text weight="medium" color={colors.grey}>
              {label}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginTop: -space.sm,
    borderBottomWidth: 1,
    borderColor: colors.lineStrong,
  },
  tab: {
    justifyContent: 'center',
    minWidth: size.touch,
    marginBottom: -1,
    borderBottomWidth: space.xxs,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.green },
  active: { borderColor: colors.grey },
});
