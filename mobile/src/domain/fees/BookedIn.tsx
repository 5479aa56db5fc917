import type { Day } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Note, Row } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { correctionTexts } from '@/constants/texts/corrections';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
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
  const terms = useTexts(termTexts);
  const format = useFormat();
  if (!settlementId || !payoutDate) return <Row dense title={<Note>{otherwise}</Note>} />;
  return (
    <Row
      icon={MENU_ICONS.payouts.outline}
      title={terms.payoutOf(format.day(payoutDate))}
      subtitle={<Note>{difference === 0 ? t.unmoved : difference > 0 ? t.added : t.taken}</Note>}
      to={{ screen: 'payouts', params: { id: settlementId } }}
    />
  );
}
