import { errorMessage, mayRefund, MINUTE_MS } from '@merchant-payments/core';
import type { RefundApproval, TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement, ReactNode } from 'react';
import {
  Card,
  DetailPane,
  Figure,
  KeyValue,
  Loaded,
  Notice,
  Row,
  StatusBadge,
  Text,
  useShownData,
} from '@/components';
import { METHOD_ICONS } from '@/constants/icons';
import { approvalPageTexts } from '@/constants/texts/approval-pages';
import { approvalTexts } from '@/constants/texts/approvals';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { colors } from '@/themes';
import { AskedFacts } from '../AskedFacts';
import { BankDenial, EarlierRefunds } from '../PaymentSoFar';
import { REFUND_LOOKS, useWhereabouts } from '../refund-looks';
import { APPROVAL_LOOKS, useStanding } from './approval-looks';
import { Decide } from './Decide';
import { useAllowance } from './use-allowance';
import { Withdraw } from './Withdraw';

interface Props {
  approval: RefundApproval;
  payment: TransactionDetail | undefined;
}

export function ApprovalDetail({ id }: { id: string }): ReactElement {
  const t = useTexts(approvalPageTexts);
  const userId = useUser().id;
  const query = useCall(
    'GET /refund-approvals/:id',
    { params: { id } },
    { pollMs: (reply) => reply?.status === 'waiting' && MINUTE_MS },
  );
  const approval = useShownData(query);
  const paymentId = approval?.transactionId ?? '';
  const payment = useCall(
    'GET /transactions/:id',
    { params: { id: paymentId } },
    { enabled: !!approval },
  ).data;
  const obstacle = useObstacle(approval, payment);
  const isOwn = approval?.status === 'waiting' && approval.requestedBy === userId;
  const footer = approval?.mayDecide ? (
    <Decide approval={approval} payment={obstacle ? undefined : payment} />
  ) : (
    isOwn && <Withdraw approval={approval} />
  );
  return (
    <DetailPane title={t.request} query={query} footer={footer}>
      <Loaded query={query}>
        {(shown) => (
          <>
            <Standing approval={shown} />
            {!!obstacle && <Notice tone="negative" title={t.cannotApprove} text={obstacle} />}
            {payment && shown.status === 'waiting' && (
              <>
                <BankDenial payment={payment} />
                <EarlierRefunds payment={payment} except={id} />
              </>
            )}
            <Facts approval={shown} />
            {payment && <Links approval={shown} payment={payment} />}
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

/** Why approving a waiting request would be refused now. */
function useObstacle(approval: RefundApproval | undefined, payment: Props['payment']): string | undefined {
  const t = useTexts(approvalPageTexts);
  const { obstacles } = useTexts(refundTexts);
  const language = useLanguage();
  if (approval?.status !== 'waiting' || !payment) return undefined;
  if (!approval.requesterMayRefund) return errorMessage({ code: 'requester_not_allowed' }, language);
  if (payment.refundedAmount !== approval.refundedAmountSeen) return t.paymentChanged;
  const obstacle = payment.refundObstacle;
  if (!obstacle || obstacle === 'forbidden') return undefined;
  return obstacle === 'not_refundable' ? errorMessage({ code: obstacle }, language) : obstacles[obstacle];
}

function Standing({ approval }: Pick<Props, 'approval'>): ReactElement {
  const t = useTexts(approvalPageTexts);
  const format = useFormat();
  const standing = useStanding();
  const { status, amount, lapsesAt, declineReason, mayDecide } = approval;
  const meaning = status === 'waiting' ? t.waitingMeaning(format.when(lapsesAt)) : t.meanings[status];
  return (
    <Card>
      <Figure variant="title">{format.money(amount)}</Figure>
      <StatusBadge label={standing(approval)} {...APPROVAL_LOOKS[status]} />
      {!!declineReason && <Text>{declineReason}</Text>}
      <Text color={colors.grey}>{meaning}</Text>
      {status === 'waiting' && !mayDecide && <WhoDecides approval={approval} />}
    </Card>
  );
}

function WhoDecides({ approval }: Pick<Props, 'approval'>): ReactNode {
  const { whoCanApprove } = useTexts(approvalTexts);
  const user = useUser();
  const language = useLanguage();
  const { approvers } = useAllowance(approval.branchId, approval.amount);
  if (user.id === approval.requestedBy) return approvers && <Text>{whoCanApprove(approvers)}</Text>;
  return mayRefund(user) && <Text>{errorMessage({ code: 'above_own_limit' }, language)}</Text>;
}

function Facts({ approval }: Pick<Props, 'approval'>): ReactElement {
  const { statuses } = useTexts(approvalTexts);
  const format = useFormat();
  const { status, decidedAt, lapsesAt } = approval;
  return (
    <Card>
      <AskedFacts asked={approval} />
      {status !== 'waiting' && (
        <KeyValue label={statuses[status]}>{format.dateTime(decidedAt ?? lapsesAt)}</KeyValue>
      )}
    </Card>
  );
}

function Links({ approval, payment }: Props & { payment: TransactionDetail }): ReactElement {
  const t = useTexts(refundTexts);
  const { order } = useTexts(termTexts);
  const { paidOn } = useTexts(approvalPageTexts);
  const format = useFormat();
  const whereabouts = useWhereabouts();
  const refund = payment.refunds.find(({ id }) => id === approval.refundId);
  return (
    <Card flush>
      {refund && (
        <Row
          {...REFUND_LOOKS[refund.status]}
          title={t.refund}
          subtitle={whereabouts(refund)}
          to={{ screen: 'refunds', params: { id: refund.id } }}
        />
      )}
      <Row
        icon={METHOD_ICONS[payment.method]}
        title={order(payment.orderId)}
        subtitle={paidOn(format.money(payment.amount), format.when(payment.createdAt))}
        to={{ screen: 'transactions', params: { id: payment.id } }}
      />
    </Card>
  );
}
