import { TRANSFER_STATUSES } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { DataList, EmptyState, FilterBar, ListDetail, Screen } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { transferTexts } from '@/constants/texts/transfers';
import { useAddress } from '@/lib/address';
import { usePagedCall } from '@/lib/api/hooks';
import { choiceIn, optionsOf, periodIn } from '@/lib/filters';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { PayoutTabs } from '../PayoutTabs';
import { useTransferCells } from './transfer-rows';
import { TransferDetail } from './TransferDetail';

export function TransferList(): ReactElement {
  const t = useTexts(transferTexts);
  const terms = useTexts(termTexts);
  const [params] = useAddress();
  const selection = useSelection();
  const { scope, q } = params;
  const query = { ...periodIn(params), scope, q, status: choiceIn(params.status, TRANSFER_STATUSES) };
  const list = usePagedCall('GET /transfers', { query });
  const [title, hint] = Object.values(query).some(Boolean)
    ? [t.noneFound, t.noneFoundHint]
    : [t.empty, t.emptyHint];
  return (
    <ListDetail selection={selection} detail={(id) => <TransferDetail id={id} scope={scope} />}>
      <Screen fixed title={t.title} subtitle={t.subtitle} query={list}>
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
