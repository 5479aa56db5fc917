import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components';
import type { AddressParams } from '@/lib/address';
import { size, space } from '@/themes';
import { AccountButton } from './AccountButton';
import type { BarProps } from './MenuLink';

export function AppBar({ state }: BarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const params = state.routes[state.index]?.params as AddressParams | undefined;
  // A detail has a bar of its own, and needs the room.
  if (params?.id || params?.date) return <View style={{ height: top }} />;
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, minHeight: top + size.appBar }]}>
      <Logo size={28} withName />
      <AccountButton state={state} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
});
