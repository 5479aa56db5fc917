import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { reconTexts } from '@/constants/texts/reconciliation';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { cutToLongest } from '@/lib/periods';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';

interface Props {
  scope: string | undefined;
  /** How many are open in the period on screen. */
  openHere: number;
}

/** A clean period must not hide what the badge counts on other days. */
export function OpenElsewhere({ scope, openHere }: Props): ReactElement | null {
  const t = useTexts(reconTexts);
  const [, change] = useAddress();
  const { count = 0, from, to } = useCall('GET /discrepancies/open', { query: { scope } }).data ?? {};
  if (count <= openHere || !from || !to) return null;
  return (
    <Touchable
      onPress={() =>
        change({
          ...cutToLongest({ from, to }),
          kind: undefined,
          turn: undefined,
          status: undefined,
        })
      }
      style={styles.line}
    >
      <Icon name="alert-circle-outline" color={colors.red} />
      <Text weight="medium" color={colors.red} style={styles.words}>
        {t.outside(count - openHere)}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
});
