import { ACTIVITY_TERMS, type EntryKind, sumOfTerms, WORDS } from '@merchant-payments/core';
import type { SettlementDetail, SettlementItem } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  DataList,
  DetailPane,
  EmptyState,
  Loaded,
  Money,
  Note,
  type RowContent,
  Text,
} from '@/components';
import { correctionTexts } from '@/constants/texts/corrections';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { ExportAction } from '@/domain/files/ExportAction';
import { go, type ScreenName } from '@/lib/address';
import { useCall, usePagedCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { SumLine } from './SumLine';
import { isKind, ITEMS_OF_TERM, signedTerms, type SumPart } from './terms';

interface Props {
  payout: SettlementDetail;
  scope: string | undefined;
}

const PREVIEW_ROWS = 5;

interface ItemLine {
  label: string;
  note: string;
  /** The item's share of the term, or with no term of the payout, so that the column adds up. */
  amount: number;
  signed: boolean;
}

function useItemLine(term?: SumPart): (item: SettlementItem) => ItemLine {
  const t = useTexts(payoutTexts);
  const { adjustmentKinds } = useTexts(WORDS);
  const format = useFormat();
  return ({ type, kind, orderId, reason, at, amount, fee, net, late }) => {
    const label = { payment: orderId, refund: t.refundOf(orderId ?? ''), adjustment: reason }[type];
    const facts = [
      kind && kind !== 'refund' && adjustmentKinds[kind],
      type === 'adjustment' && orderId,
      late && t.late,
      format.when(at),
      type === 'payment' && !term && t.fee(format.money(fee)),
      term === 'fees' && t.feeOn(format.money(amount)),
    ];
    return {
      label: label ?? '',
      note: facts.filter(Boolean).join(' · '),
      amount: term === 'gross' ? amount : term === 'fees' ? -fee : net,
      signed: type === 'adjustment',
    };
  };
}

function rowOf({ label, note, amount, signed }: ItemLine): RowContent {
  return {
    title: <Text weight="medium">{label}</Text>,
    subtitle: <Note>{note}</Note>,
    value: <Money amount={amount} signed={signed} />,
  };
}

/** Where each kind's cause is shown. A correction is shown on its payment, and a manual adjustment has no cause. */
const SCREEN_OF_CAUSE: Record<EntryKind, ScreenName | undefined> = {
  refund: 'refunds',
  refund_returned: 'refunds',
  repricing: 'fees',
  chargeback: 'chargebacks',
  chargeback_fee: 'chargebacks',
  chargeback_won: 'chargebacks',
  correction: undefined,
  manual: undefined,
};

function openItem({ kind, causeId, transactionId }: SettlementItem): void {
  const screen = kind && SCREEN_OF_CAUSE[kind];
  if (screen && causeId) go(screen, { id: causeId });
  else if (transactionId) go('transactions', { id: transactionId });
}

function totalOf(payout: SettlementDetail, part?: SumPart): number {
  if (!part) return sumOfTerms(payout, ACTIVITY_TERMS);
  if (!isKind(part)) return signedTerms(payout)[part];
  return payout.adjustmentsByKind.find(({ kind }) => kind === part)?.amount ?? 0;
}

/** The latest few items, on the payout's own page. */
export function PayoutItemsPreview({
  payout,
  scope,
  onShowAll,
}: Props & { onShowAll(): void }): ReactElement | null {
  const t = useTexts(payoutTexts);
  const lineOf = useItemLine();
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
              <SumLine
                key={item.id}
                {...lineOf(item)}
                onPress={item.kind !== 'manual' ? () => openItem(item) : undefined}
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
}: Props & { term?: SumPart; onBack(): void }): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const lineOf = useItemLine(term);
  const format = useFormat();
  const filters =
    term && (isKind(term) ? ({ type: 'adjustment', kind: term } as const) : { type: ITEMS_OF_TERM[term] });
  const input = { params: { id: payout.id }, query: { scope, ...filters } };
  const list = usePagedCall('GET /settlements/:id/items', input);
  const count = useCall('GET /settlements/:id/items/totals', input).data?.count;
  const note = [terms.payoutOf(format.day(payout.periodDate)), count && t.itemCount(count)]
    .filter(Boolean)
    .join(' · ');
  const exportAction = (
    <ExportAction
      listing={{ list: 'payout_items', filters: { settlementId: payout.id, ...filters } }}
      scope={scope}
      summary={`${note} · ${format.money(totalOf(payout, term))}`}
    />
  );
  const titles = { ...terms, ...useTexts(correctionTexts).kinds };
  return (
    <DetailPane
      fixed
      title={term ? titles[term] : t.items}
      onBack={onBack}
      query={list}
      actions={exportAction}
    >
      <Card flush>
        <SumLine label={t.total} note={note} amount={totalOf(payout, term)} result="total" />
      </Card>
      <DataList
        query={list}
        items={list.items}
        keyOf={(item) => item.id}
        row={(item) => rowOf(lineOf(item))}
        onPress={term === 'manual' ? undefined : openItem}
        empty={<EmptyState icon="receipt-outline" tone="neutral" title={t.noItems} />}
      />
    </DetailPane>
  );
}
