import { CHARGEBACK_STATUSES } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { DataList, EmptyState, FilterBar, ListDetail, Screen } from '@/components';
import { CHARGEBACK_ICON } from '@/constants/icons';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { termTexts } from '@/constants/texts/terms';
import { RefundTabs } from '@/domain/refunds/RefundTabs';
import { useAddress } from '@/lib/address';
import { useCall, usePagedCall } from '@/lib/api/hooks';
import { choiceIn, optionsOf, periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { useChargebackColumns, useChargebackRow } from './chargeback-rows';
import { ChargebackPane } from './ChargebackPane';

export default function ChargebacksScreen(): ReactElement {
  const t = useTexts(chargebackTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [params] = useAddress();
  const selection = useSelection();
  const query = {
    ...periodIn(params),
    scope: params.scope,
    status: choiceIn(params.status, CHARGEBACK_STATUSES),
  };
  const list = usePagedCall('GET /chargebacks', { query });
  const sums = useCall('GET /chargebacks/totals', { query }).data;
  const subtitle = sums?.count ? t.sums(sums.count, format.money(sums.amount)) : t.subtitle;
  const isFiltered = Object.values(query).some(Boolean);
  return (
    <ListDetail selection={selection} detail={(id) => <ChargebackPane id={id} />}>
      <Screen fixed title={t.chargebacks} subtitle={subtitle} query={list}>
        <RefundTabs current="chargebacks" />
        <FilterBar
          filters={[
            { kind: 'period' },
            { kind: 'scope' },
            { kind: 'choice', param: 'status', label: terms.status, options: optionsOf(t.statuses) },
          ]}
        />
        <DataList
          query={list}
          items={list.items}
          keyOf={({ id }) => id}
          selection={selection}
          resetKey={JSON.stringify(query)}
          row={useChargebackRow()}
          columns={useChargebackColumns()}
          empty={
            <EmptyState
              icon={CHARGEBACK_ICON}
              title={isFiltered ? t.emptyFiltered : t.empty}
              hint={isFiltered ? t.emptyFilteredHint : t.emptyHint}
            />
          }
        />
      </Screen>
    </ListDetail>
  );
}
