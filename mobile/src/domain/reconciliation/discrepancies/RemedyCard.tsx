import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, KeyValue, Money, Note, Text } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { termTexts } from '@/constants/texts/terms';
import { BookedIn } from '@/domain/fees/BookedIn';
import { BeforeAndAfter } from '@/domain/transactions/detail/BeforeAndAfter';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';

interface Props {
  correction: NonNullable<Discrepancy['correction']>;
}

/** The correction that ended a discrepancy, and the payout that holds its difference. */
export function RemedyCard({ correction }: Props): ReactElement {
  const { remedies } = useTexts(discrepancyTexts);
  const t = useTexts(correctionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { kind, reason, createdAt, before, after, difference, settlementId } = correction;
  return (
    <Card flush title={remedies[kind]} testID="remedy" style={styles.card}>
      <View style={styles.body}>
        <View>
          <Text selectable>{reason}</Text>
          <Note>{format.dateTime(createdAt)}</Note>
        </View>
        {before && after && (
          <BeforeAndAfter
            lines={[
              [terms.status, terms.paymentStatuses[before.status], terms.paymentStatuses[after.status]],
              [terms.amount, format.money(before.amount), format.money(after.amount)],
              [terms.fee, format.money(before.fee), format.money(after.fee)],
            ]}
          />
        )}
        {!!settlementId && (
          <KeyValue total label={t.difference}>
            <Money signed amount={difference} weight="bold" />
          </KeyValue>
        )}
      </View>
      {!!settlementId && <BookedIn change={correction} otherwise={t.reportsOnly} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
