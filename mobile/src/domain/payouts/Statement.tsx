import type { PayoutStatus, Period } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Loaded, Note } from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import type { Address } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { SumLine } from './SumLine';
import { signedTerms } from './terms';

interface Props {
  period: Period;
  scope: string | undefined;
}

/** The period as a bank statement shows it: opening balance, movements, closing balance. */
export function Statement({ period, scope }: Props): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const query = useCall('GET /settlements/statement', { query: { ...period, scope } });
  const withStatus = (status: PayoutStatus): Address => ({
    screen: 'payouts',
    params: { ...period, scope, status },
  });
  return (
    <Card flush testID="statement" title={t.statement} action={<Note>{format.period(period)}</Note>}>
      <Loaded query={query}>
        {(statement) => {
          const { gross, fees, refunds, adjustments } = signedTerms(statement);
          return (
            <>
              <SumLine label={t.opening} amount={statement.openingBalance} />
              <SumLine label={terms.gross} amount={gross} signed />
              <SumLine label={terms.fees} amount={fees} />
              <SumLine label={terms.refunds} amount={refunds} />
              {adjustments !== 0 && <SumLine label={terms.adjustments} amount={adjustments} signed />}
              <SumLine label={t.paid} amount={-statement.paid} to={withStatus('paid')} />
              <SumLine label={t.coming} amount={-statement.expected} to={withStatus('expected')} />
              <SumLine label={t.closing} amount={statement.closingBalance} result="total" />
              <View style={styles.hint}>
                <Note>{t.balanceHint}</Note>
              </View>
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.lg, paddingVertical: space.md } });
