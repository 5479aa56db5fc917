import { PAYOUT_STATUSES } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataList, DetailPane, EmptyState, FilterBar, HeaderAction, ListDetail, Screen } from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { arrivalTexts } from '@/constants/texts/arrival';
import { navigationTexts } from '@/constants/texts/navigation';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { ExportAction } from '@/domain/files/ExportAction';
import { useAddress } from '@/lib/address';
import { usePagedCall } from '@/lib/api/hooks';
import { choiceIn, optionsOf, periodIn } from '@/lib/filters';
import { useLayout } from '@/lib/layout';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { usePayoutCells } from './payout-rows';
import { PayoutDetail } from './PayoutDetail';
import { PayoutTabs } from './PayoutTabs';
import { Outlook, PayoutTiles } from './PayoutsOverview';
import { PeriodBalance } from './PeriodBalance';
import { statementIdIn, STATEMENTS } from './statements/address';
import { StatementPane } from './statements/StatementPane';
import { StatementsButton } from './statements/StatementsButton';
import { StatementsPane } from './statements/StatementsPane';
import { TRANSFERS_VIEW } from './transfers/address';
import { TransferList } from './transfers/TransferList';
import { usePayoutSums } from './use-payout-sums';

const DEFAULT_DAYS = 30;

/** In the place of a payout's id: /payouts/overview. */
const OVERVIEW = 'overview';

export default function PayoutsScreen(): ReactElement {
  const [{ view }] = useAddress();
  return view === TRANSFERS_VIEW ? <TransferList /> : <PayoutList />;
}

function PayoutList(): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const { overdue } = useTexts(arrivalTexts);
  const { short } = useLayout();
  const [params] = useAddress();
  const selection = useSelection();
  const { scope } = params;
  const period = periodIn(params, DEFAULT_DAYS);
  const filters = {
    ...period,
    status: choiceIn(params.status, PAYOUT_STATUSES),
    overdue: params.status === 'overdue' ? 'true' : undefined,
  };
  const query = { ...filters, scope };
  const sums = usePayoutSums(query);
  const list = usePagedCall('GET /settlements', { query });
  const cells = usePayoutCells(list.items);
  const showOverview = (): void => selection.select(OVERVIEW);
  // In a short window these scroll away with the rows.
  const tiles = <PayoutTiles period={period} scope={scope} onPress={showOverview} />;
  const overview = (
    <DetailPane title={t.overview} query={list}>
      <Outlook scope={scope} />
      <PeriodBalance period={period} scope={scope} />
    </DetailPane>
  );
  const detailOf = (key: string): ReactElement => {
    const statementId = statementIdIn(key);
    if (statementId) return <StatementPane id={statementId} scope={scope} />;
    if (key === STATEMENTS) return <StatementsPane scope={scope} />;
    return key === OVERVIEW ? overview : <PayoutDetail id={key} scope={scope} />;
  };
  return (
    <ListDetail selection={selection} detail={detailOf}>
      <Screen
        fixed
        title={screens.payouts}
        subtitle={sums ?? t.subtitle}
        query={list}
        actions={
          <>
            <StatementsButton onPress={() => selection.select(STATEMENTS)} />
            <HeaderAction icon="calculator-outline" label={t.overview} onPress={showOverview} />
          </>
        }
      >
        <PayoutTabs current="payouts" />
        <FilterBar
          action={<ExportAction listing={{ list: 'payouts', filters }} scope={scope} summary={sums} />}
          filters={[
            { kind: 'period', defaultDays: DEFAULT_DAYS },
            { kind: 'scope' },
            {
              kind: 'choice',
              param: 'status',
              label: terms.status,
              options: optionsOf({ ...terms.payoutStatuses, overdue }),
            },
          ]}
        />
        {!short && tiles}
        <DataList
          {...cells}
          query={list}
          items={list.items}
          keyOf={(payout) => payout.id}
          selection={selection}
          resetKey={JSON.stringify(query)}
          header={short && <View style={styles.header}>{tiles}</View>}
          empty={<EmptyState icon={MENU_ICONS.payouts.outline} title={t.empty} hint={t.emptyHint} />}
        />
      </Screen>
    </ListDetail>
  );
}

const styles = StyleSheet.create({ header: { padding: space.md } });
