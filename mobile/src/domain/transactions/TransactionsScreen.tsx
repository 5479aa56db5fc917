import { WORDS } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, DataList, dayCreated, FilterBar, ListDetail, Note, Screen } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { ExportAction } from '@/domain/files/ExportAction';
import { useAddress } from '@/lib/address';
import { usePagedCall } from '@/lib/api/hooks';
import { optionsOf } from '@/lib/filters';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { TransactionPane } from './detail/TransactionPane';
import { AMOUNT_SORTS, defaultDaysOf, listQueryOf } from './list-query';
import { NoTransactions } from './NoTransactions';
import { useListTotals } from './use-list-totals';
import { usePaymentColumns, usePaymentRow } from './payment-rows';

export default function TransactionsScreen(): ReactElement {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const { sorts } = useTexts(WORDS);
  const [params, change] = useAddress();
  const selection = useSelection();
  const query = listQueryOf(params);
  const list = usePagedCall('GET /transactions', { query });
  const totals = useListTotals(query);
  const statuses = optionsOf({ captured: t.captured, ...terms.paymentStatuses });
  const orders = AMOUNT_SORTS.map((value) => ({ value, label: sorts[value] }));
  // A search puts its exact matches first, so its rows are not in order of day either.
  const isByDay = !query.q && !query.sort;
  const { branch, ...filters } = query;
  const exportAction = (
    <ExportAction listing={{ list: 'transactions', filters }} scope={branch} summary={totals.ofList} />
  );

  const whereRefundedAre = query.status === 'success' && (
    <View style={styles.note}>
      <Note style={styles.noteText}>{t.successOnly}</Note>
      <Button kind="plain" label={t.includeRefunded} onPress={() => change({ status: 'captured' })} />
    </View>
  );

  return (
    <ListDetail selection={selection} detail={(id) => <TransactionPane id={id} />}>
      <Screen
        fixed
        title={screens.transactions}
        subtitle={totals.headline ?? (isByDay ? t.subtitle : '')}
        query={list}
      >
        <FilterBar
          search={t.search}
          action={exportAction}
          filters={[
            { kind: 'period', defaultDays: defaultDaysOf(params), neededBy: query.sort && 'sort' },
            { kind: 'scope' },
            { kind: 'choice', param: 'method', label: terms.method, options: optionsOf(terms.methods) },
            { kind: 'choice', param: 'status', label: terms.status, options: statuses },
            { kind: 'amount' },
            { kind: 'hours' },
            {
              kind: 'choice',
              param: 'sort',
              label: t.sort,
              options: orders,
              terse: true,
              allLabel: query.q ? t.exactFirst : sorts.newest,
            },
          ]}
        />
        <DataList
          query={list}
          items={list.items}
          keyOf={(payment) => payment.id}
          dayOf={isByDay ? dayCreated : undefined}
          row={usePaymentRow(isByDay)}
          columns={usePaymentColumns(isByDay)}
          selection={selection}
          resetKey={JSON.stringify(query)}
          header={whereRefundedAre}
          empty={<NoTransactions query={query} />}
        />
      </Screen>
    </ListDetail>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    backgroundColor: colors.greyTint,
  },
  noteText: { flex: 1 },
});
