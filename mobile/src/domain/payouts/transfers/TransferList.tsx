import { TRANSFER_STATUSES, type TransferStatus } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { DataList, EmptyState, FilterBar, ListDetail, Screen } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { transferTexts } from '@/constants/texts/transfers';
import { useAddress } from '@/lib/address';
import { useCall, usePagedCall } from '@/lib/api/hooks';
import { choiceIn, optionsOf, periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { PayoutTabs } from '../PayoutTabs';
import { useTransferCells } from './transfer-rows';
import { TransferDetail } from './TransferDetail';

export function TransferList(): ReactElement {
  const t = useTexts(transferTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [params] = useAddress();
  const selection = useSelection();
  const { scope, q } = params;
  const query = { ...periodIn(params), scope, q, status: choiceIn(params.status, TRANSFER_STATUSES) };
  const list = usePagedCall('GET /transfers', { query });
  const sums = useCall('GET /transfers/totals', { query }).data;
  const figure = (status: TransferStatus, amount: number): string[] =>
    amount === 0 ? [] : [`${t.statuses[status]}\u00a0${format.money(amount)}`];
  const subtitle = sums?.count
    ? [
        t.count(sums.count),
        ...figure('paid', sums.paid),
        ...figure('in_transit', sums.inTransit),
        ...figure('returned', sums.returned),
      ].join(' · ')
    : t.subtitle;
  const [title, hint] = Object.values(query).some(Boolean)
    ? [t.noneFound, t.noneFoundHint]
    : [t.empty, t.emptyHint];
  return (
    <ListDetail selection={selection} detail={(id) => <TransferDetail id={id} scope={scope} />}>
      <Screen fixed title={t.title} subtitle={subtitle} query={list}>
        <PayoutTabs current="transfers" />
        <FilterBar
          search={t.search}
          filters={[
            { kind: 'period' },
            { kind: 'scope' },
            { kind: 'choice', param: 'status', label: terms.status, options: optionsOf(t.statuses) },
          ]}
        />
        <DataList
          {...useTransferCells()}
          query={list}
          items={list.items}
          keyOf={(transfer) => transfer.id}
          dayOf={(transfer) => transfer.day}
          selection={selection}
          resetKey={JSON.stringify(query)}
          empty={<EmptyState icon="swap-horizontal-outline" title={title} hint={hint} />}
        />
      </Screen>
    </ListDetail>
  );
}
