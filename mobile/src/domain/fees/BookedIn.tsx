import type { Day } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Note, PayoutLink, Row } from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { useTexts } from '@/lib/texts';

interface Props {
  change: { difference: number; settlementId: string | null; payoutDate: Day | null };
  /** Why no payout holds it, if none does. */
  otherwise: string;
}

/** The payout that holds a difference, as a row of a flush `Card`. */
export function BookedIn({
  change: { difference, settlementId, payoutDate },
  otherwise,
}: Props): ReactElement {
  const t = useTexts(correctionTexts);
  if (!settlementId || !payoutDate) return <Row dense title={<Note>{otherwise}</Note>} />;
  const hint = difference === 0 ? t.unmoved : difference > 0 ? t.added : t.taken;
  return <PayoutLink id={settlementId} day={payoutDate} hint={hint} />;
}
