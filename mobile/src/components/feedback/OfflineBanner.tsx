import { MINUTE_MS } from '@merchant-payments/core';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { type Loadable, useShownData } from './Loaded';

interface Props {
  /** The data on screen. */
  query?: Loadable;
}

const OLD_MS = MINUTE_MS;
const SLOW_MS = 1000;

/** Whether data from some time ago has been standing in for its reload long enough to be taken for current. */
function useIsSlowToUpdate(query: Loadable | undefined): boolean {
  const [slowForMs, setSlowForMs] = useState<number>();
  const asOfMs = query?.isFetching ? query.dataUpdatedAt : 0;
  useEffect(() => {
    if (!asOfMs || Date.now() - asOfMs < OLD_MS) return;
    const timer = setTimeout(() => setSlowForMs(asOfMs), SLOW_MS);
    return () => clearTimeout(timer);
  }, [asOfMs]);
  return slowForMs === asOfMs;
}

/** Dates what is on screen whenever it may not be current: offline, after a failed reload, and during a slow one. */
export function OfflineBanner({ query }: Props): ReactElement | null {
  const t = useTexts(commonTexts);
  const format = useFormat();
  const online = useOnline();
  const isSlow = useIsSlowToUpdate(query);
  const hasData = useShownData(query) !== undefined;
  const asOf = query && hasData && format.when(query.dataUpdatedAt);
  const whileOnline = asOf && (query.error ? t.behindAsOf(asOf) : isSlow && t.updatingAsOf(asOf));
  const words = online ? whileOnline : asOf ? t.offlineAsOf(asOf) : t.offline;
  if (!words) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name={online ? 'time-outline' : 'cloud-offline-outline'} size={18} color={colors.amber} />
      <Text weight="medium" color={colors.amber} style={styles.text}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.amberTint,
  },
  text: { flex: 1 },
});
