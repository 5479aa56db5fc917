import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded, Row, SearchField, SkeletonRows, Text } from '@/components';
import { chatTexts } from '@/constants/texts/chat';
import { usePaymentRow } from '@/domain/transactions/payment-rows';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { colors, size, space } from '@/themes';

interface Props {
  onPick(transactionId: string): void;
}

const SHOWN = 5;

/** The latest payments, or those that match a search. */
export function PaymentPicker({ onPick }: Props): ReactElement {
  const t = useTexts(chatTexts);
  const rowOf = usePaymentRow(false);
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
                <Row key={payment.id} {...rowOf(payment)} onPress={() => onPick(payment.id)} />
              ))
            )
          }
        </Loaded>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ results: { minHeight: SHOWN * size.row, marginHorizontal: -space.lg } });
