import { mayRefund } from '@merchant-payments/core';
import type { User } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { KeyValue } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { termTexts } from '@/constants/texts/terms';
import { userTexts } from '@/constants/texts/users';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

interface Props {
  user: User;
  /** Undefined while it is not known. */
  refundLimit: number | null | undefined;
}

/** What a user may see and refund, as lines of a card. */
export function Rights({ user, refundLimit }: Props): ReactElement {
  const t = useTexts(userTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { scopeName } = useBranches();
  return (
    <>
      <KeyValue label={terms.role}>{terms.roles[user.role]}</KeyValue>
      <KeyValue label={terms.branch}>{scopeName(user.branchId)}</KeyValue>
      <KeyValue label={terms.mayRefund}>{mayRefund(user) ? common.yes : common.no}</KeyValue>
      {mayRefund(user) && refundLimit !== undefined && (
        <KeyValue label={t.refundLimit}>
          {refundLimit === null ? t.noLimit : format.money(refundLimit)}
        </KeyValue>
      )}
    </>
  );
}
