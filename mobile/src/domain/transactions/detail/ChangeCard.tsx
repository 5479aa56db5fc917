import { type PaymentFigures, paymentNet } from '@merchant-payments/core';
import type { Correction } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, KeyValue, Money, Note, Text } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { termTexts } from '@/constants/texts/terms';
import { BookedIn } from '@/domain/fees/BookedIn';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { BeforeAndAfter, type Compared, compared } from './BeforeAndAfter';

interface Props {
  title: string;
  change: Pick<Correction, 'reason' | 'createdAt' | 'difference' | 'settlementId' | 'payoutDate'>;
  lines?: Compared[];
  /** Of a payment that no payout holds, so there is no difference to book. */
  isHistory: boolean;
  testID?: string;
  /** Further rows. */
  children?: ReactNode;
}

/** What changed, from what to what, why, and in which payout. */
export function ChangeCard({
  title,
  change,
  lines,
  isHistory,
  testID = 'correction',
  children,
}: Props): ReactElement {
  const t = useTexts(correctionTexts);
  const format = useFormat();
  return (
    <Card flush title={title} testID={testID} style={styles.card}>
      <View style={styles.body}>
        <View>
          <Text selectable>{change.reason}</Text>
          <Note>{format.dateTime(change.createdAt)}</Note>
        </View>
        {lines && <BeforeAndAfter lines={lines} />}
        {!isHistory && (
          <KeyValue total label={t.difference}>
            <Money signed amount={change.difference} weight="bold" />
          </KeyValue>
        )}
      </View>
      {(isHistory || !!change.settlementId) && <BookedIn change={change} otherwise={t.reportsOnly} />}
      {children}
    </Card>
  );
}

/** The lines of a corrected payment. */
export function useFigureLines(): (sides: Record<'before' | 'after', PaymentFigures>) => Compared[] {
  const terms = useTexts(termTexts);
  const format = useFormat();
  return (sides) => [
    compared(terms.status, sides, ({ status }) => terms.paymentStatuses[status]),
    compared(terms.amount, sides, ({ amount }) => format.money(amount)),
    compared(terms.fee, sides, ({ fee }) => format.money(fee)),
    compared(terms.net, sides, (side) => format.money(paymentNet(side))),
  ];
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
