import { isCaptured } from '@merchant-payments/core';
import type { Refund, RefundApproval, TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Money, Note, Text, Touchable } from '@/components';
import type { IconName } from '@/constants/icons';
import { approvalTexts } from '@/constants/texts/approvals';
import { termTexts } from '@/constants/texts/terms';
import type { Address } from '@/lib/address';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space, type Tone, tones } from '@/themes';
import { APPROVAL_LOOKS, useStanding } from './approvals/approval-looks';
import { addressOfApprovals, useApprovalsOf } from './approvals/queries';
import { REFUND_LOOKS, useWhereabouts } from './refund-looks';
import { RefundAmount } from './RefundAmount';
import { RequestNotice } from './requests/RequestNotice';
import { requestFor, useRequests } from './requests/store';
import { useResultsSeen } from './results';

interface Props {
  payment: TransactionDetail;
}

/** A payment's refunds, and the requests for it that have not become one. Nothing if there are none. */
export function RefundsOfPayment({ payment }: Props): ReactElement {
  const terms = useTexts(termTexts);
  const t = useTexts(approvalTexts);
  const { id, refunds } = payment;
  useResultsSeen(id);
  const request = useRequests(({ requests }) => requestFor(requests, id));
  const approvals = useApprovalsOf(id, isCaptured(payment.status)).filter(
    ({ status }) => status !== 'approved',
  );
  return (
    <>
      {request && <RequestNotice request={request} payment={payment} place="payment" />}
      {refunds.length > 0 && (
        <Card flush title={terms.refunds} testID="refunds-of-payment">
          {refunds.map((refund) => (
            <RefundLine key={refund.id} refund={refund} />
          ))}
        </Card>
      )}
      {approvals.length > 0 && (
        <Card flush title={t.title} testID="approvals-of-payment">
          {approvals.map((approval) => (
            <ApprovalLine key={approval.id} approval={approval} />
          ))}
        </Card>
      )}
    </>
  );
}

function RefundLine({ refund }: { refund: Refund }): ReactElement {
  const terms = useTexts(termTexts);
  const { decidedBy } = useTexts(approvalTexts);
  const { approvedByName, bankRef } = refund;
  return (
    <Line
      {...REFUND_LOOKS[refund.status]}
      standing={useWhereabouts()(refund)}
      amount={<RefundAmount refund={refund} />}
      asked={refund}
      notes={[
        approvedByName && decidedBy.approved(approvedByName),
        bankRef && `${terms.bankRef}: ${bankRef}`,
      ]}
      to={{ screen: 'refunds', params: { id: refund.id } }}
    />
  );
}

function ApprovalLine({ approval }: { approval: RefundApproval }): ReactElement {
  return (
    <Line
      {...APPROVAL_LOOKS[approval.status]}
      standing={useStanding()(approval)}
      amount={<Money amount={approval.amount} color={colors.grey} />}
      asked={approval}
      notes={[]}
      to={addressOfApprovals([approval])}
    />
  );
}

interface LineProps {
  icon: IconName;
  tone: Tone;
  standing: string;
  amount: ReactNode;
  asked: Pick<Refund, 'reason' | 'requestedByName' | 'createdAt'>;
  notes: (string | null)[];
  to: Address;
}

function Line({ icon, tone, standing, amount, asked, notes, to }: LineProps): ReactElement {
  const format = useFormat();
  return (
    <Touchable to={to} style={styles.line}>
      <View style={styles.head}>
        <Icon name={icon} size={18} color={tones[tone].text} />
        <Text weight="medium" color={tones[tone].text} style={styles.status}>
          {standing}
        </Text>
        {amount}
      </View>
      <Text>{asked.reason}</Text>
      <Note>
        {[`${asked.requestedByName} · ${format.when(asked.createdAt)}`, ...notes].filter(Boolean).join('\n')}
      </Note>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  status: { flex: 1 },
});
