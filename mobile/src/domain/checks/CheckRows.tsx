import type { CheckStatus } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Row, type RowContent } from '@/components';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { transactionTexts } from '@/constants/texts/transactions';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { useCaseWords } from './case-words';

interface Props {
  status: CheckStatus;
  discrepancies: Discrepancy[];
  /** Which of them `status` rests on. */
  isOwn(discrepancy: Discrepancy): boolean;
  /** What it waits for, if not the bank's file of its day. */
  waitsFor?: string;
}

const MARKS: Record<CheckStatus, Pick<RowContent, 'icon' | 'tone'>> = {
  matched: { icon: 'shield-checkmark-outline', tone: 'positive' },
  mismatched: { icon: 'alert-circle-outline', tone: 'negative' },
  unchecked: { icon: 'hourglass-outline', tone: 'neutral' },
};

/** For a flush `Card`: what the check says of a payment or a refund, and its discrepancies. */
export function CheckRows({ status, discrepancies, isOwn, waitsFor }: Props): ReactElement {
  const { checks, checkNotes } = useTexts(transactionTexts);
  const t = useTexts(discrepancyTexts);
  const format = useFormat();
  const words = useCaseWords();
  const ownStates = discrepancies.filter(isOwn).map(({ state }) => state);
  const isAccepted = status === 'mismatched' && ownStates.includes('accepted') && !ownStates.includes('open');
  const notes = {
    ...checkNotes,
    ...(discrepancies.some(({ state }) => state !== 'ended') && { matched: t.onlyChargeMatches }),
    ...(waitsFor && { unchecked: waitsFor }),
  };
  return (
    <>
      {isAccepted ? (
        <Row
          icon="document-text-outline"
          tone="neutral"
          title={t.differenceAccepted}
          subtitle={t.stillDiffers}
        />
      ) : (
        <Row {...MARKS[status]} title={checks[status]} subtitle={notes[status]} />
      )}
      {discrepancies.map((found) => (
        <Row
          key={found.id}
          icon="git-compare-outline"
          tone={words.state(found).tone}
          title={t.causes[found.cause]}
          subtitle={`${words.state(found).label} · ${format.money(found.amountAtStake)}`}
          to={{ screen: 'reconciliation', params: { id: found.id, from: found.day, to: found.day } }}
        />
      ))}
    </>
  );
}
