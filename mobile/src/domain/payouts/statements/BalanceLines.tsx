import { type Balances, partsOfClosing } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { termTexts } from '@/constants/texts/terms';
import type { Address } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { SumLine } from '../SumLine';
import { signedTerms } from '../terms';

interface Props {
  figures: Balances & { feeVat: number; inTransit?: number; held?: number };
  /** The transfers behind what was paid. */
  transfers?: Address;
}

/** As a bank statement shows it: opening balance, movements, closing balance. For a flush `Card`. */
export function BalanceLines({ figures, transfers }: Props): ReactElement {
  const t = useTexts(statementTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { gross, fees, refunds, adjustments } = signedTerms(figures);
  const { openingBalance, feeVat, paid, closingBalance, inTransit = 0, held = 0 } = figures;
  return (
    <>
      <SumLine label={t.opening} amount={openingBalance} />
      <SumLine label={terms.gross} amount={gross} signed />
      <SumLine
        label={terms.fees}
        note={feeVat ? t.vatWithin(format.money(feeVat)) : undefined}
        amount={fees}
      />
      <SumLine label={terms.refunds} amount={refunds} />
      {adjustments !== 0 && <SumLine label={terms.adjustments} amount={adjustments} signed />}
      <SumLine label={t.paid} amount={0 - paid} to={transfers} />
      <SumLine label={t.closing} amount={closingBalance} result="total" />
      {partsOfClosing({ closingBalance, inTransit, held }).map(({ part, amount }) => (
        <SumLine key={part} label={t.closingParts[part]} amount={amount} />
      ))}
      <View style={styles.hint}>
        <Note>{t.balanceHint}</Note>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
