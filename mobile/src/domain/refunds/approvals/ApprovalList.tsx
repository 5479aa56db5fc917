import { APPROVAL_STATUSES, MINUTE_MS } from '@merchant-payments/core';
import type { RefundApproval } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  type Column,
  DataList,
  dayCreated,
  EmptyState,
  FilterBar,
  Identifier,
  ListDetail,
  Money,
  type RowContent,
  Screen,
  Text,
  useTimeColumn,
} from '@/components';
import { approvalPageTexts } from '@/constants/texts/approval-pages';
import { approvalTexts } from '@/constants/texts/approvals';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { usePagedCall } from '@/lib/api/hooks';
import { choiceIn, optionsOf } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { tones } from '@/themes';
import { RefundTabs } from '../RefundTabs';
import { APPROVAL_LOOKS, useStanding } from './approval-looks';
import { ApprovalDetail } from './ApprovalDetail';

const inkOf = ({ status }: RefundApproval): string => tones[APPROVAL_LOOKS[status].tone].text;

export function ApprovalList(): ReactElement {
  const t = useTexts(approvalPageTexts);
  const { statuses, title } = useTexts(approvalTexts);
  const terms = useTexts(termTexts);
  const [params] = useAddress();
  const selection = useSelection();
  const query = { scope: params.scope, status: choiceIn(params.status, APPROVAL_STATUSES) };
  const list = usePagedCall('GET /refund-approvals', { query }, { pollMs: MINUTE_MS });
  return (
    <ListDetail selection={selection} detail={(id) => <ApprovalDetail id={id} />}>
      <Screen fixed title={title} subtitle={t.subtitle} query={list}>
        <RefundTabs current="approvals" />
        <FilterBar
          filters={[
            { kind: 'choice', param: 'status', label: terms.status, options: optionsOf(statuses) },
            { kind: 'scope' },
          ]}
        />
        <DataList
          query={list}
          items={list.items}
          keyOf={(approval) => approval.id}
          dayOf={dayCreated}
          selection={selection}
          resetKey={JSON.stringify(query)}
          row={useApprovalRow()}
          columns={useApprovalColumns()}
          empty={<EmptyState icon={APPROVAL_LOOKS.waiting.icon} title={t.empty} hint={t.emptyHint} />}
        />
      </Screen>
    </ListDetail>
  );
}

function useApprovalRow(): (approval: RefundApproval) => RowContent {
  const format = useFormat();
  const standing = useStanding();
  return (approval) => ({
    ...APPROVAL_LOOKS[approval.status],
    title: approval.requestedByName,
    subtitle: (
      <Text variant="label" color={inkOf(approval)}>
        {standing(approval)}
      </Text>
    ),
    value: <Money amount={approval.amount} />,
    note: format.time(approval.createdAt),
  });
}

function useApprovalColumns(): Column<RefundApproval>[] {
  const t = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const standing = useStanding();
  return [
    useTimeColumn(),
    { title: t.requestedBy, width: 150, cell: (approval) => approval.requestedByName },
    {
      title: terms.orderId,
      width: 175,
      optional: 2,
      cell: ({ orderId }) => <Identifier>{orderId}</Identifier>,
    },
    { title: t.reason, width: 250, optional: 1, under: t.requestedBy, cell: (approval) => approval.reason },
    {
      title: terms.status,
      width: 190,
      cell: (approval) => (
        <Text weight="medium" color={inkOf(approval)}>
          {standing(approval)}
        </Text>
      ),
    },
    { title: terms.amount, width: 110, align: 'right', cell: ({ amount }) => <Money amount={amount} /> },
  ];
}
