import type { SettlementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { SumLine } from './SumLine';
import { signedTerms, type SumPart, type Term } from './terms';
import { usePayoutLink } from './use-payout-link';

interface Props {
  payout: SettlementDetail;
  onOpen(part: SumPart): void;
}

/** gross − fees − refunds ± adjustments ± carried in = amount due. Adjustments show by kind, and only where there are any. */
export function PayoutSum({ payout, onOpen }: Props): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const { kinds } = useTexts(correctionTexts);
  const format = useFormat();
  const linkTo = usePayoutLink();
  const { branchName } = useBranches();
  const amounts = signedTerms(payout);
  const hasAdjustments = payout.adjustmentsByKind.length > 0;
  const term = (name: Term): ReactElement => (
    <SumLine label={terms[name]} amount={amounts[name]} onPress={() => onOpen(name)} />
  );
  return (
    <Card flush title={t.sum} testID="payout-sum">
      {term('gross')}
      {term('fees')}
      {term('refunds')}
      {(hasAdjustments || payout.carriedFrom.length > 0) && (
        <SumLine label={t.netPayable} amount={payout.netPayable} result="subtotal" />
      )}
      {payout.adjustmentsByKind.map(({ kind, amount }) => (
        <SumLine key={kind} label={kinds[kind]} amount={amount} signed onPress={() => onOpen(kind)} />
      ))}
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
