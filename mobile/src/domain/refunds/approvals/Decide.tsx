import { reasonFits } from '@merchant-payments/core';
import type { RefundApproval, TransactionDetail } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, ButtonRow, Figure, PasswordField, Text } from '@/components';
import { approvalPageTexts } from '@/constants/texts/approval-pages';
import { approvalTexts } from '@/constants/texts/approvals';
import { refundRequestTexts } from '@/constants/texts/refund-requests';
import { call } from '@/lib/api/client';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { BankDenial, EarlierRefunds, RefundFacts } from '../PaymentSoFar';
import { ReasonField } from '../ReasonField';
import { useRefundEffect } from '../use-refund-effect';
import { DecisionSheet } from './DecisionSheet';
import { useDecision } from './use-decision';

interface Props {
  approval: RefundApproval;
  /** Undefined while the request cannot be approved. */
  payment: TransactionDetail | undefined;
}

type SheetProps = Pick<Props, 'approval'> & { onClose(): void };

export function Decide({ approval, payment }: Props): ReactElement {
  const t = useTexts(approvalPageTexts);
  const online = useOnline();
  const [choice, setChoice] = useState<'approve' | 'decline'>();
  if (choice === 'approve' && !payment) setChoice(undefined);
  const sheet = { approval, onClose: () => setChoice(undefined) };
  return (
    <>
      <ButtonRow>
        <Button
          kind="outline"
          icon="close"
          label={t.decline}
          disabled={!online}
          onPress={() => setChoice('decline')}
        />
        <Button
          icon="checkmark"
          label={t.approve}
          disabled={!online || !payment}
          onPress={() => setChoice('approve')}
        />
      </ButtonRow>
      {choice === 'approve' && payment && <ApproveSheet {...sheet} payment={payment} />}
      {choice === 'decline' && <DeclineSheet {...sheet} />}
    </>
  );
}

function ApproveSheet({
  approval,
  payment,
  onClose,
}: SheetProps & { payment: TransactionDetail }): ReactElement {
  const t = useTexts(approvalPageTexts);
  const { decidedBy } = useTexts(approvalTexts);
  const words = useTexts(refundRequestTexts);
  const format = useFormat();
  const effect = useRefundEffect(payment);
  const userId = useUser().id;
  const decision = useDecision(onClose);
  const [password, setPassword] = useState('');
  const [isChecked, setChecked] = useState(false);
  const amount = format.money(approval.amount);
  const approve = (): void => {
    setChecked(true);
    if (!password) return;
    void decision.send(async () => {
      const input = { params: { id: approval.id }, body: { password } };
      const { approvedBy, approvedByName } = await call('POST /refund-approvals/:id/approve', input);
      return approvedBy === userId ? t.youApproved(amount) : decidedBy.approved(approvedByName ?? '');
    });
  };
  const field = (
    <PasswordField
      label={words.password}
      error={isChecked && !password ? words.passwordMissing : undefined}
      value={password}
      onChangeText={setPassword}
      onSubmitEditing={approve}
    />
  );
  return (
    <DecisionSheet
      title={t.approveTitle}
      field={field}
      label={t.confirmApproval(amount)}
      decision={decision}
      onConfirm={approve}
      onClose={onClose}
    >
      <Figure variant="hero">{amount}</Figure>
      <Text>{t.askedBy(approval.requestedByName, format.when(approval.createdAt))}</Text>
      <BankDenial payment={payment} />
      <EarlierRefunds payment={payment} except={approval.id} />
      <RefundFacts payment={payment} reason={approval.reason} />
      <Text color={colors.grey}>
        {words.cannotUndo} {effect}
      </Text>
    </DecisionSheet>
  );
}

function DeclineSheet({ approval, onClose }: SheetProps): ReactElement {
  const t = useTexts(approvalPageTexts);
  const { decidedBy } = useTexts(approvalTexts);
  const words = useTexts(refundRequestTexts);
  const decision = useDecision(onClose);
  const [reason, setReason] = useState('');
  const [isChecked, setChecked] = useState(false);
  const decline = (): void => {
    setChecked(true);
    if (!reasonFits(reason)) return;
    void decision.send(async () => {
      const input = { params: { id: approval.id }, body: { reason } };
      const { decidedByName } = await call('POST /refund-approvals/:id/decline', input);
      return decidedBy.declined(decidedByName ?? '');
    });
  };
  const field = (
    <ReasonField
      label={t.declineReason}
      error={isChecked && !reasonFits(reason) ? words.reasonLength : undefined}
      value={reason}
      onChangeText={setReason}
      onSubmitEditing={decline}
    />
  );
  return (
    <DecisionSheet
      danger
      title={t.declineTitle}
      field={field}
      label={t.confirmDecline}
      decision={decision}
      onConfirm={decline}
      onClose={onClose}
    >
      <Text>{t.declineHint(approval.requestedByName)}</Text>
    </DecisionSheet>
  );
}
