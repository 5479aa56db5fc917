import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Identifier, Loaded, Money, Row, SearchField, SkeletonRows, Text } from '@/components';
import { METHOD_ICONS, PAYMENT_STATUS_TONES } from '@/constants/icons';
import { chatTexts } from '@/constants/texts/chat';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';

interface Props {
  onPick(transactionId: string): void;
}

const SHOWN = 5;

/** The latest payments, or those that match a search. */
export function PaymentPicker({ onPick }: Props): ReactElement {
  const t = useTexts(chatTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [search, setSearch] = useState('');
  const query = { q: search.trim() || undefined, limit: SHOWN };
  const payments = useCall('GET /transactions', { query });
  return (
    <>
      <SearchField label={t.findPayment} value={search} onSearch={setSearch} />
      <View style={styles.results}>
        <Loaded query={payments} skeleton={<SkeletonRows count={SHOWN} />}>
          {({ items }) =>
            items.length === 0 ? (
              <Text align="center" color={colors.grey}>
                {t.noPayments}
              </Text>
            ) : (
              items.map((payment) => (
                <Row
                  key={payment.id}
                  icon={METHOD_ICONS[payment.method]}
                  tone={PAYMENT_STATUS_TONES[payment.status]}
                  title={<Identifier>{payment.orderId}</Identifier>}
                  subtitle={terms.paymentStatuses[payment.status]}
                  value={<Money amount={payment.amount} />}
                  note={format.when(payment.createdAt)}
                  onPress={() => onPick(payment.id)}
                />
              ))
            )
          }
        </Loaded>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ results: { minHeight: SHOWN * size.row, marginHorizontal: -space.lg } });
