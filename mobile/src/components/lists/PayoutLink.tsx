import type { Day } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { MENU_ICONS } from '@/constants/icons';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { Row } from './Row';

interface Props {
  id: string | null;
  day: Day | null;
  /** What the payout has to do with the thing on show. */
  hint: string;
}

/** A row of a flush `Card` that opens a payout. Nothing if there is none. */
export function PayoutLink({ id, day, hint }: Props): ReactElement | null {
  const terms = useTexts(termTexts);
  const format = useFormat();
  if (!id || !day) return null;
  return (
    <Row
      icon={MENU_ICONS.payouts.outline}
      title={terms.payoutOf(format.day(day))}
      subtitle={hint}
      to={{ screen: 'payouts', params: { id } }}
    />
  );
}
