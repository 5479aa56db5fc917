import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Figure, StatusBadge, Text } from '@/components';
import { useFormat } from '@/lib/format';
import { colors, space, type Tone } from '@/themes';

interface Props {
  testID: string;
  owner: string;
  status: string;
  tone: Tone;
  amount: number;
  arrival?: string | undefined;
  hint: string | undefined;
  /** Its facts, as `KeyValue`s. */
  children: ReactNode;
}

/** The head of a payout or a transfer: whose it is, where it stands, and its amount. */
export function AmountCard({
  testID,
  owner,
  status,
  tone,
  amount,
  arrival,
  hint,
  children,
}: Props): ReactElement {
  const format = useFormat();
  return (
    <Card testID={testID}>
      <View style={styles.head}>
        <Text weight="medium" color={colors.grey} style={styles.owner}>
          {owner}
        </Text>
        <StatusBadge label={status} tone={tone} />
      </View>
      <Figure variant="title" color={amount < 0 ? colors.red : colors.ink}>
        {format.money(amount)}
      </Figure>
      {!!arrival && <Text weight="bold">{arrival}</Text>}
      {!!hint && <Text color={colors.grey}>{hint}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  owner: { flex: 1 },
});
