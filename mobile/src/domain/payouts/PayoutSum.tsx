import type { SettlementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card } from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { SumLine } from './SumLine';
import { signedTerms, type Term } from './terms';
import { usePayoutLink } from './use-payout-link';

interface Props {
  payout: SettlementDetail;
  onOpen(term: Term): void;
}

/** gross − fees − refunds ± adjustments ± carried in = amount due. The last two terms show where there are any. */
export function PayoutSum({ payout, onOpen }: Props): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const linkTo = usePayoutLink();
  const { branchName } = useBranches();
  const amounts = signedTerms(payout);
  const hasAdjustments = payout.lines.some((line) => line.adjustments !== 0);
  const term = (name: Term): ReactElement => (
    <SumLine
      label={terms[name]}
      amount={amounts[name]}
      signed={name === 'adjustments'}
      onPress={() => onOpen(name)}
    />
  );
  return (
    <Card flush title={t.sum} testID="payout-sum">
      {term('gross')}
      {term('fees')}
      {term('refunds')}
      {(hasAdjustments || payout.carriedFrom.length > 0) && (
        <SumLine label={t.netPayable} amount={payout.netPayable} result="subtotal" />
      )}
      {hasAdjustments && term('adjustments')}
      {payout.carriedFrom.map(({ id, periodDate, branchId, amount }) => (
        <SumLine
          key={branchId}
          label={t.carriedFrom(format.shortDay(periodDate))}
          note={payout.lines.length > 1 ? branchName(branchId) : undefined}
          amount={amount}
          signed
          to={linkTo(id)}
        />
      ))}
      <SumLine label={t.amountDue} amount={payout.amountDue} result="total" />
    </Card>
  );
}
