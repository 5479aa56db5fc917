import { sumMoney } from '@merchant-payments/core';
import type { SettlementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, Notice } from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { SumLine } from './SumLine';
import { signedTerms } from './terms';
import { usePayoutLink } from './use-payout-link';

interface Props {
  payout: SettlementDetail;
}

/** Why nothing is paid, and where the balance went. */
export function HeldExplanation({ payout }: Props): ReactElement {
  const t = useTexts(payoutTexts);
  const format = useFormat();
  const linkTo = usePayoutLink();
  const { branchName } = useBranches();
  const amounts = [...Object.values(signedTerms(payout)), payout.carriedIn];
  const takenOut = -sumMoney(amounts.filter((amount) => amount < 0));
  const cameIn = sumMoney(amounts.filter((amount) => amount > 0));
  const sentences = [
    payout.partOfAggregate ? t.heldAsWhole : t.heldBecause(format.money(takenOut), format.money(cameIn)),
    t.carriedForward(format.money(payout.amountDue)),
    ...(payout.final ? [] : [t.mayRecover]),
  ];
  return (
    <>
      <Notice tone="warning" icon="pause-circle" title={t.heldTitle} text={sentences.join(' ')} />
      {payout.carriedTo.length > 0 && (
        <Card flush>
          {payout.carriedTo.map(({ id, periodDate, branchId, amount }) => (
            <SumLine
              key={branchId}
              label={t.carriedInto(format.shortDay(periodDate))}
              note={payout.lines.length > 1 ? branchName(branchId) : undefined}
              amount={amount}
              to={linkTo(id)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
