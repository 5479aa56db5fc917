import { isRefundOpen, REFUND_STATUSES } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import {
  Button,
  DataList,
  dayCreated,
  EmptyState,
  FilterBar,
  HeaderAction,
  ListDetail,
  Screen,
} from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { navigationTexts } from '@/constants/texts/navigation';
import { refundTexts } from '@/constants/texts/refunds';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { usePagedCall } from '@/lib/api/hooks';
import { choiceIn, optionsOf, periodIn } from '@/lib/filters';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { useRefundColumns, useRefundRow } from './refund-rows';
import { RefundDetail } from './RefundDetail';
import { RefundsInProgress, useRefundsInProgress } from './RefundsInProgress';
import { useResultsSeen } from './results';
import { UnconfirmedRequests } from './UnconfirmedRequests';

const POLL_MS = 10_000;
/** In the place of a refund's id: /refunds/in-progress. */
const IN_PROGRESS = 'in-progress';

export default function RefundsScreen(): ReactElement {
  const t = useTexts(refundTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const [params] = useAddress();
  const selection = useSelection();
  const query = {
    ...periodIn(params),
    scope: params.scope,
    status: choiceIn(params.status, REFUND_STATUSES),
  };
  const list = usePagedCall(
    'GET /refunds',
    { query },
    { pollMs: (page) => !!page?.items.some(isRefundOpen) && POLL_MS },
  );
  useResultsSeen();
  const inProgress = useRefundsInProgress(params.scope);
  const showInProgress = inProgress.refunds.length > 0 && (
    <HeaderAction
      icon="hourglass-outline"
      label={t.overview}
      count={inProgress.refunds.length}
      onPress={() => selection.select(IN_PROGRESS)}
    />
  );
  const icon = MENU_ICONS.refunds.outline;
  const empty = Object.values(query).some(Boolean) ? (
    <EmptyState icon={icon} title={t.emptyFiltered} hint={t.emptyFilteredHint} />
  ) : (
    <EmptyState icon={icon} title={t.empty} hint={t.emptyHint}>
      <Button icon="search" label={t.findPayment} to={{ screen: 'transactions' }} />
    </EmptyState>
  );
  return (
    <ListDetail
      selection={selection}
      detail={(id) =>
        id === IN_PROGRESS ? (
          <RefundsInProgress {...inProgress} onSelect={selection.select} />
        ) : (
          <RefundDetail id={id} />
        )
      }
    >
      <Screen fixed title={screens.refunds} subtitle={t.subtitle} query={list} actions={showInProgress}>
        <FilterBar
          filters={[
            { kind: 'period' },
            { kind: 'scope' },
            { kind: 'choice', param: 'status', label: terms.status, options: optionsOf(t.statuses) },
          ]}
        />
        <UnconfirmedRequests />
        <DataList
          query={list}
          items={list.items}
          keyOf={(refund) => refund.id}
          dayOf={dayCreated}
          selection={selection}
          resetKey={JSON.stringify(query)}
          row={useRefundRow()}
          columns={useRefundColumns()}
          empty={empty}
        />
      </Screen>
    </ListDetail>
  );
}
