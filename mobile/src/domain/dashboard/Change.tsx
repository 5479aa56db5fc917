import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

interface Props {
  now: number;
  before: number;
  /** Words after the figure. */
  versus?: string;
  /** Instead of green for a rise and red for a fall. */
  color?: string;
}

/** A share of the previous period's figure, which means nothing unless that was above zero. */
export function Change({ now, before, versus = '', color }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const format = useFormat();
  const moved = before > 0 && now !== before;
  const rose = now > before;
  const ink = color ?? (moved ? (rose ? colors.green : colors.red) : colors.grey);
  const share = format.percent(Math.abs(now - before) / before);
  const words = moved ? (rose ? t.up : t.down)(share) : t.unchanged;
  return (
    <View style={styles.change}>
      {moved && <Icon name={rose ? 'trending-up' : 'trending-down'} size={16} color={ink} />}
      <Text variant="label" weight={moved ? 'medium' : 'regular'} color={ink} style={styles.words}>
        {before > 0 ? `${words} ${versus}` : t.nothingBefore}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
