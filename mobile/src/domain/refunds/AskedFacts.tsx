import type { Refund } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { KeyValue } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

interface Props {
  /** A refund, or a request for approval of one. */
  asked: Pick<Refund, 'reason' | 'requestedByName' | 'branchId' | 'createdAt'>;
}

/** Why, who, where and when, as lines of a card. */
export function AskedFacts({ asked }: Props): ReactElement {
  const t = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const branch = useBranches().branchName(asked.branchId);
  return (
    <>
      <KeyValue label={t.reason}>{asked.reason}</KeyValue>
      {!!branch && <KeyValue label={terms.branch}>{branch}</KeyValue>}
      <KeyValue label={t.requestedBy}>{asked.requestedByName}</KeyValue>
      <KeyValue label={t.steps.requested}>{format.dateTime(asked.createdAt)}</KeyValue>
    </>
  );
}
