import type { RefundApproval } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, Text } from '@/components';
import { approvalPageTexts } from '@/constants/texts/approval-pages';
import { call } from '@/lib/api/client';
import { useOnline } from '@/lib/connection';
import { useTexts } from '@/lib/texts';
import { DecisionSheet } from './DecisionSheet';
import { useDecision } from './use-decision';

interface Props {
  approval: RefundApproval;
}

export function Withdraw({ approval }: Props): ReactElement {
  const t = useTexts(approvalPageTexts);
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="outline" label={t.withdraw} disabled={!online} onPress={() => setAsking(true)} />
      {isAsking && <WithdrawSheet approval={approval} onClose={() => setAsking(false)} />}
    </>
  );
}

function WithdrawSheet({ approval: { id }, onClose }: Props & { onClose(): void }): ReactElement {
  const t = useTexts(approvalPageTexts);
  const decision = useDecision(onClose);
  const withdraw = (): void =>
    void decision.send(() =>
      call('POST /refund-approvals/:id/withdraw', { params: { id } }).then(() => t.withdrawn),
    );
  return (
    <DecisionSheet
      danger
      title={t.withdrawTitle}
      label={t.confirmWithdrawal}
      decision={decision}
      onConfirm={withdraw}
      onClose={onClose}
    >
      <Text>{t.withdrawHint}</Text>
    </DecisionSheet>
  );
}
