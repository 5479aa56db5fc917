import { correctionEvent, type PaymentFigures, paymentNet } from '@merchant-payments/core';
import type { Correction, FeeChange, TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, KeyValue, Money, Note, Row, Text } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { correctionTexts } from '@/constants/texts/corrections';
import { termTexts } from '@/constants/texts/terms';
import { BookedIn } from '@/domain/fees/BookedIn';
import { priceWords } from '@/domain/fees/price-words';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { BeforeAndAfter, type Compared } from './BeforeAndAfter';

interface ChangeProps {
  title: string;
  change: Correction | FeeChange;
  lines: Compared[];
  isHistory: boolean;
  children?: ReactNode;
}

/** What changed, from what to what, why, and in which payout. */
function ChangeCard({ title, change, lines, isHistory, children }: ChangeProps): ReactElement {
  const t = useTexts(correctionTexts);
  const format = useFormat();
  return (
    <Card flush title={title} testID="correction" style={styles.card}>
      <View style={styles.body}>
        <View>
          <Text selectable>{change.reason}</Text>
          <Note>{format.dateTime(change.createdAt)}</Note>
        </View>
        <BeforeAndAfter lines={lines} />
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

/** Every correction and repricing of a payment, newest first. */
export function CorrectionCards({ payment }: { payment: TransactionDetail }): ReactElement[] {
  const t = useTexts(correctionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const changes = [...payment.corrections, ...payment.feeChanges].reverse();
  changes.sort((one, other) => other.createdAt.localeCompare(one.createdAt));

  return changes.map((change) => {
    const compare = <Side,>(
      label: string,
      sides: Record<'before' | 'after', Side>,
      words: (side: Side) => string,
    ): Compared => [label, words(sides.before), words(sides.after)];
    const fee = compare<{ fee: number }>(terms.fee, change, (side) => format.money(side.fee));
    const shared = { change, isHistory: payment.history };
    if ('repricingId' in change) {
      const lines = [
        compare(t.price, change, (side) => priceWords(format, side)),
        compare(t.vat, change, ({ vatPercent }) =>
          format.percent(vatPercent === null ? null : vatPercent / 100),
        ),
        fee,
      ];
      return (
        <ChangeCard key={change.repricingId} {...shared} title={t.events.repriced} lines={lines}>
          <Row
            icon={MENU_ICONS.fees.outline}
            title={t.allRepriced}
            to={{ screen: 'fees', params: { id: change.repricingId } }}
          />
        </ChangeCard>
      );
    }
    const lines = [
      compare<PaymentFigures>(terms.status, change, ({ status }) => terms.paymentStatuses[status]),
      compare<PaymentFigures>(terms.amount, change, ({ amount }) => format.money(amount)),
      fee,
      compare<PaymentFigures>(terms.net, change, (side) => format.money(paymentNet(side))),
    ];
    return <ChangeCard key={change.id} {...shared} title={t.events[correctionEvent(change)]} lines={lines} />;
  });
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
