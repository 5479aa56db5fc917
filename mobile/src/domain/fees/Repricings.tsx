import type { FeeChange, Repricing } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  DataList,
  DetailPane,
  EmptyState,
  Identifier,
  KeyValue,
  Loaded,
  Money,
  Note,
  Row,
  type RowContent,
  Text,
} from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { correctionTexts } from '@/constants/texts/corrections';
import { termTexts } from '@/constants/texts/terms';
import { go } from '@/lib/address';
import { useCall, usePagedCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { BookedIn } from './BookedIn';
import { priceWords } from './price-words';

const SHOWN_AT_FIRST = 10;

/** Nothing for a merchant whose prices were always right. */
export function RepricingsCard({
  scope,
  onSelect,
}: {
  scope?: string;
  onSelect(id: string): void;
}): ReactElement | null {
  const t = useTexts(correctionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branchName } = useBranches();
  const list = usePagedCall('GET /repricings', { query: { scope, limit: SHOWN_AT_FIRST } });
  if (list.items.length === 0) return null;
  return (
    <Card flush title={t.repricings}>
      {list.items.map(({ id, method, branchId, repriced, difference, createdAt }) => (
        <Row
          key={id}
          title={t.repriced(repriced)}
          subtitle={[terms.methods[method], branchName(branchId)].filter(Boolean).join(' · ')}
          value={<Money signed amount={difference} />}
          note={format.when(createdAt)}
          onPress={() => onSelect(id)}
        />
      ))}
      {list.hasNextPage && (
        <Button
          kind="plain"
          label={t.moreRepricings}
          busy={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </Card>
  );
}

/** A payout's one item for a repricing, opened into the payments that add up to it. */
export function RepricingPane({ id }: { id: string }): ReactElement {
  const t = useTexts(correctionTexts);
  const format = useFormat();
  const query = useCall('GET /repricings/:id', { params: { id } });
  const list = usePagedCall('GET /repricings/:id/payments', { params: { id } });
  const rowOf = ({ orderId, amount, before, after, difference, paidAt }: FeeChange): RowContent => ({
    title: <Identifier>{orderId}</Identifier>,
    subtitle: (
      <Note>{t.feeWasIs(format.money(amount), format.number(before.fee), format.number(after.fee))}</Note>
    ),
    value: <Money signed amount={difference} />,
    note: format.when(paidAt),
  });
  return (
    <DetailPane fixed title={t.repricing} query={query}>
      <Loaded query={query}>
        {(repricing) => (
          <DataList
            query={list}
            items={list.items}
            keyOf={({ transactionId }) => transactionId}
            header={<Summary repricing={repricing} />}
            row={rowOf}
            onPress={({ transactionId }) => go('transactions', { id: transactionId })}
            empty={<EmptyState icon={MENU_ICONS.fees.outline} tone="neutral" title={t.nothingRepriced} />}
          />
        )}
      </Loaded>
    </DetailPane>
  );
}

function Summary({ repricing }: { repricing: Repricing }): ReactElement {
  const t = useTexts(correctionTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const branch = useBranches().branchName(repricing.branchId);
  const { repriced, difference, historyDifference, finishedAt } = repricing;
  return (
    <View testID="repricing" style={styles.summary}>
      <View style={styles.facts}>
        <Text variant="subheading">{t.repriced(repriced)}</Text>
        <Text selectable>{repricing.reason}</Text>
        {!!branch && <KeyValue label={terms.branch}>{branch}</KeyValue>}
        <KeyValue label={terms.method}>{terms.methods[repricing.method]}</KeyValue>
        <KeyValue label={t.newPrice}>{priceWords(format, repricing)}</KeyValue>
        <KeyValue label={t.from}>{format.day(repricing.validFrom)}</KeyValue>
        <KeyValue total label={t.difference}>
          <Money signed amount={difference} weight="bold" />
        </KeyValue>
        {historyDifference !== 0 && <Note>{t.historyDifference(format.money(historyDifference))}</Note>}
      </View>
      <BookedIn change={repricing} otherwise={finishedAt ? t.unmoved : t.notBookedYet} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.line },
  facts: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
});
