import type { Chargeback } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { useDefenceDraft } from './drafts';

interface Props {
  chargeback: Chargeback;
  /** Offers to write each refund's day and bank reference into the answer. */
  canCite: boolean;
}

export function AlreadyRefunded({ chargeback, canCite }: Props): ReactElement {
  const t = useTexts(chargebackTexts);
  const format = useFormat();
  const [draft, setDraft] = useDefenceDraft(chargeback.id);
  const params = { id: chargeback.transactionId };
  const payment = useCall('GET /transactions/:id', { params }, { enabled: canCite }).data;
  const uncited = (payment?.refunds ?? [])
    .filter(({ status }) => status === 'succeeded')
    .map(({ amount, date, bankRef }) => t.refundCited(format.money(amount), format.day(date), bankRef))
    .filter((sentence) => !draft.includes(sentence));
  const cite = (): void => setDraft([draft.trim(), ...uncited].filter(Boolean).join('\n'));
  return (
    <Notice
      tone={canCite ? 'positive' : 'neutral'}
      icon="arrow-undo"
      title={t.refunded(format.money(chargeback.refundedAmount))}
      text={canCite ? t.refundedHint : undefined}
    >
      {canCite && uncited.length > 0 && <Button kind="outline" label={t.citeRefunds} onPress={cite} />}
    </Notice>
  );
}
