import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { ChangeCard, useFigureLines } from '@/domain/transactions/detail/ChangeCard';
import { useTexts } from '@/lib/texts';

interface Props {
  correction: NonNullable<Discrepancy['correction']>;
}

/** The correction that ended a discrepancy, and the payout that holds its difference. */
export function RemedyCard({ correction }: Props): ReactElement {
  const { remedies } = useTexts(discrepancyTexts);
  const linesOf = useFigureLines();
  const { kind, before, after, settlementId } = correction;
  return (
    <ChangeCard
      testID="remedy"
      title={remedies[kind]}
      change={correction}
      lines={before && after ? linesOf({ before, after }) : undefined}
      isHistory={!settlementId}
    />
  );
}
