import { sumMoney } from '@merchant-payments/core';
import type { Settlement, SettlementItem } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  DataList,
  DetailPane,
  EmptyState,
  Loaded,
  Money,
  Row,
  type RowContent,
  Text,
} from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { go } from '@/lib/address';
import { useCall, usePagedCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { SumLine } from './SumLine';
import { ITEMS_OF_TERM, signedTerms, type Term } from './terms';

interface Props {
  payout: Settlement;
  scope: string | undefined;
}

const PREVIEW_ROWS = 5;

/** The figure at the right is the item's share of the term, or with no term of the payout, so the column adds up. */
function useItemRow(term?: Term): (item: SettlementItem) => RowContent {
  const t = useTexts(payoutTexts);
  const format = useFormat();
  return ({ type, orderId, reason, at, amount, fee, net, late }) => {
    const time = format.when(at);
    if (type === 'adjustment')
      return {
        title: <Text>{reason}</Text>,
        subtitle: `${t.adjustment} · ${time}`,
        value: <Money amount={net} signed />,
      };
    if (type === 'refund')
      return { title: t.refundOf(orderId ?? ''), subtitle: time, value: <Money amount={net} /> };
    const payment = { title: orderId, subtitle: late ? `${t.late} · ${time}` : time };
    if (term === 'fees')
      return { ...payment, value: <Money amount={-fee} />, note: t.feeOn(format.money(amount)) };
    return {
      ...payment,
      value: <Money amount={term ? amount : net} />,
      note: term ? undefined : t.fee(format.money(fee)),
    };
  };
}

function openItem({ type, id, transactionId }: SettlementItem): void {
  if (type === 'refund') go('refunds', { id });
  else if (transactionId) go('transactions', { id: transactionId });
}

/** The latest few items, on the payout's own page. */
export function PayoutItemsPreview({
  payout,
  scope,
  onShowAll,
}: Props & { onShowAll(): void }): ReactElement | null {
  const t = useTexts(payoutTexts);
  const rowOf = useItemRow();
  const query = useCall('GET /settlements/:id/items', {
    params: { id: payout.id },
    query: { scope, limit: PREVIEW_ROWS },
  });
  if (query.data?.items.length === 0) return null;
  return (
    <Card flush title={t.items}>
      <Loaded query={query}>
        {({ items, nextCursor }) => (
          <>
            {items.map((item) => (
              <Row
                key={item.id}
                {...rowOf(item)}
                onPress={item.transactionId ? () => openItem(item) : undefined}
              />
            ))}
            {!!nextCursor && <Button kind="plain" label={t.allItems} onPress={onShowAll} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}

/** Every item behind one term of the sum, or with no term all of them, under the figure that they add up to. */
export function PayoutItems({
  payout,
  scope,
  term,
  onBack,
}: Props & { term?: Term; onBack(): void }): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const list = usePagedCall('GET /settlements/:id/items', {
    params: { id: payout.id },
    query: { scope, type: term && ITEMS_OF_TERM[term] },
  });
  const total = term ? signedTerms(payout)[term] : sumMoney([payout.netPayable, payout.adjustments]);
  return (
    <DetailPane fixed title={term ? t.terms[term] : t.items} onBack={onBack} query={list}>
      <Card flush>
        <SumLine
          label={term ? t.terms[term] : terms.net}
          note={t.payoutOf(format.day(payout.periodDate))}
          amount={total}
          result="total"
        />
      </Card>
      <DataList
        query={list}
        items={list.items}
        keyOf={(item) => item.id}
        row={useItemRow(term)}
        onPress={term === 'adjustments' ? undefined : openItem}
        empty={<EmptyState icon="receipt-outline" tone="neutral" title={t.noItems} />}
      />
    </DetailPane>
  );
}
