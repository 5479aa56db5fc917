import { MAX_PAYMENT_AMOUNT, METHODS } from '@merchant-payments/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  EmptyState,
  FilterBar,
  Grid,
  ListDetail,
  Loaded,
  Note,
  Screen,
  Text,
} from '@/components';
import { feeTexts } from '@/constants/texts/fees';
import { filterTexts } from '@/constants/texts/filters';
import { navigationTexts } from '@/constants/texts/navigation';
import { useAddress } from '@/lib/address';
import { useWholeList } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { amountIn } from '@/lib/filters';
import { useRoom } from '@/lib/room';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { size, space } from '@/themes';
import { MethodPrices } from './MethodPrices';
import { type PriceList, priceListsOf } from './price-lists';
import { RepricingPane, RepricingsCard } from './Repricings';

const CARD_WIDTH = 250;

function PriceListSection({
  list,
  title,
  amount,
}: {
  list: PriceList;
  title: string;
  amount?: number;
}): ReactElement {
  const width = useRoom();
  return (
    <View style={styles.section}>
      <Text variant="subheading" heading={2}>
        {title}
      </Text>
      <Grid columns={[4, 2].find((columns) => width >= columns * CARD_WIDTH) ?? 1}>
        {METHODS.map((method) => (
          <MethodPrices
            key={method}
            method={method}
            rules={list.rules.filter((rule) => rule.method === method)}
            amount={amount}
          />
        ))}
      </Grid>
    </View>
  );
}

export default function FeesScreen(): ReactElement {
  const t = useTexts(feeTexts);
  const filters = useTexts(filterTexts);
  const { screens } = useTexts(navigationTexts);
  const [{ scope }] = useAddress();
  const selection = useSelection();
  const [typed, setTyped] = useState('');
  const rules = useWholeList('GET /fee-rules', { scope });
  const branches = useBranches().branches.filter((branch) => !scope || branch.id === scope);
  const lists = priceListsOf(branches, rules.items);
  const amount = amountIn(typed);
  const tried = amount && amount <= MAX_PAYMENT_AMOUNT ? amount : undefined;
  const titleOf = (list: PriceList): string =>
    lists.length === 1 && branches.length > 1
      ? t.everyBranch
      : list.branches.map(({ name }) => name).join(', ');

  const content = (
    <>
      <View style={styles.calculator}>
        <AmountField
          label={t.tryAmount}
          value={typed}
          onChangeText={setTyped}
          error={typed && !tried ? filters.notAnAmount : undefined}
        />
      </View>
      {lists.map((list) => (
        <PriceListSection key={list.branches[0]?.id} list={list} title={titleOf(list)} amount={tried} />
      ))}
      <Note style={styles.note}>{t.howCharged}</Note>
      <RepricingsCard scope={scope} onSelect={selection.select} />
    </>
  );
  const empty = <EmptyState icon="pricetag-outline" title={t.emptyTitle} hint={t.emptyHint} />;
  return (
    <ListDetail selection={selection} detail={(id) => <RepricingPane id={id} />}>
      <Screen title={screens.fees} subtitle={t.subtitle} query={rules}>
        <FilterBar filters={[{ kind: 'scope' }]} />
        <Loaded query={{ ...rules, data: rules.hasNextPage ? undefined : rules.data }}>
          {() => (rules.items.length > 0 ? content : empty)}
        </Loaded>
      </Screen>
    </ListDetail>
  );
}

const styles = StyleSheet.create({
  calculator: { maxWidth: size.form / 2 + space.xxl },
  section: { gap: space.md, marginTop: space.xs },
  note: { maxWidth: size.form },
});
