import { isRefundOpen, REFUND_STATUSES } from '@merchant-payments/core';
import type { ReactElement, ReactNode } from 'react';
import {
  Button,
  Card,
  DataList,
  dayCreated,
  EmptyState,
  FilterBar,
  HeaderAction,
  ListDetail,
  Row,
  Screen,
  Text,
} from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { navigationTexts } from '@/constants/texts/navigation';
import { refundListTexts } from '@/constants/texts/refund-list';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { ExportAction } from '@/domain/files/ExportAction';
import { useAddress } from '@/lib/address';
import { useCall, usePagedCall } from '@/lib/api/hooks';
import { choiceIn, optionsOf, periodIn, searchIn } from '@/lib/filters';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { APPROVAL_LOOKS } from './approvals/approval-looks';
import { addressOfApprovals, useApprovalsToDecide } from './approvals/queries';
import { useRefundColumns, useRefundRow } from './refund-rows';
import { RefundDetail } from './RefundDetail';
import { RefundTabs } from './RefundTabs';
import { RequesterTotals, useSumsSentence } from './RequesterTotals';
import { RequestNotices } from './requests/RequestNotice';
import { useResultsSeen } from './results';

const POLL_MS = 10_000;
/** In the place of a refund's id: /refunds/by-requester. */
const BY_REQUESTER = 'by-requester';

export function RefundList(): ReactElement {
  const t = useTexts(refundListTexts);
  const { statuses, requestedBy: requesterLabel } = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const [params, change] = useAddress();
  const selection = useSelection();
  const sentenceOf = useSumsSentence();
  useResultsSeen();

  const { scope } = params;
  const filters = {
    ...periodIn(params),
    status: choiceIn(params.status, ['open', ...REFUND_STATUSES] as const),
    q: searchIn(params),
  };
  // Of all time, so that the chosen one stays on show whatever the other filters leave.
  const requesters = useCall('GET /refunds/totals', { query: { scope } }).data?.requesters;
  const options = requesters?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const requestedBy = requesters ? options.find(({ value }) => value === params.by)?.value : params.by;
  const query = { ...filters, scope, requestedBy };
  const list = usePagedCall(
    'GET /refunds',
    { query },
    { pollMs: (page) => !!page?.items.some(isRefundOpen) && POLL_MS },
  );
  const totals = useCall('GET /refunds/totals', { query: { ...filters, scope } });
  const sums = requestedBy ? totals.data?.requesters.find(({ id }) => id === requestedBy) : totals.data;
  const summary = sums?.count ? sentenceOf(sums) : undefined;
  // A search puts its exact matches first, so its rows are not in order of day.
  const isByDay = !filters.q;

  const icon = MENU_ICONS.refunds.outline;
  const empty = Object.values(query).some(Boolean) ? (
    <EmptyState icon={icon} title={t.emptyFiltered} hint={t.emptyFilteredHint} />
  ) : (
    <EmptyState icon={icon} title={t.empty} hint={t.emptyHint}>
      <Button icon="search" label={t.findPayment} to={{ screen: 'transactions' }} />
    </EmptyState>
  );
  const actions = options.length > 0 && (
    <HeaderAction
      icon="podium-outline"
      label={t.byRequester}
      onPress={() => selection.select(BY_REQUESTER)}
    />
  );
  return (
    <ListDetail
      selection={selection}
      detail={(id) =>
        id === BY_REQUESTER ? (
          <RequesterTotals query={totals} onChoose={(by) => change({ by, id: undefined })} />
        ) : (
          <RefundDetail id={id} />
        )
      }
    >
      <Screen fixed title={screens.refunds} subtitle={summary ?? t.subtitle} query={list} actions={actions}>
        <RefundTabs current="refunds" />
        <FilterBar
          search={t.search}
          action={
            <ExportAction
              listing={{ list: 'refunds', filters: { ...filters, requestedBy } }}
              scope={scope}
              summary={summary}
            />
          }
          filters={[
            { kind: 'period' },
            { kind: 'scope' },
            {
              kind: 'choice',
              param: 'status',
              label: terms.status,
              options: optionsOf({ open: t.open, ...statuses }),
            },
            { kind: 'choice', param: 'by', label: requesterLabel, options },
          ]}
        />
        <WaitingForYou />
        <RequestNotices />
        <DataList
          query={list}
          items={list.items}
          keyOf={(refund) => refund.id}
          dayOf={isByDay ? dayCreated : undefined}
          selection={selection}
          resetKey={JSON.stringify(query)}
          row={useRefundRow(isByDay)}
          columns={useRefundColumns(isByDay)}
          empty={empty}
        />
      </Screen>
    </ListDetail>
  );
}

function WaitingForYou(): ReactNode {
  const { toApprove } = useTexts(refundNewsTexts);
  const waiting = useApprovalsToDecide();
  return (
    waiting.length > 0 && (
      <Card flush>
        <Row
          {...APPROVAL_LOOKS.waiting}
          dense
          title={<Text weight="bold">{toApprove(waiting.length)}</Text>}
          to={addressOfApprovals(waiting)}
        />
      </Card>
    )
  );
}
