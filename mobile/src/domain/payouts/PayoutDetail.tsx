import { nextCloseDay } from '@merchant-payments/core';
import type { SettlementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Button, Card, DetailPane, KeyValue, Loaded, Notice } from '@/components';
import { payoutTexts } from '@/constants/texts/payouts';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { isRefusal } from '@/lib/api/errors';
import { useCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { ALL, choiceIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useStep } from '@/lib/selection';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { AmountCard } from './AmountCard';
import { HeldExplanation } from './HeldExplanation';
import { type PayoutState, stateOf, usePayoutWords } from './payout-rows';
import { PayoutItems, PayoutItemsPreview } from './PayoutItems';
import { PayoutSum } from './PayoutSum';
import { PayoutTransfers } from './PayoutTransfers';
import { SumLine } from './SumLine';
import { TERMS } from './terms';

interface Props {
  id: string;
  scope: string | undefined;
}

type Part = { payout: SettlementDetail };

export function PayoutDetail({ id, scope }: Props): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const items = useStep('term');
  const query = useCall('GET /settlements/:id', { params: { id }, query: { scope } });
  const { data } = query;
  // The list has been narrowed to another branch since this payout was chosen.
  if (scope && isRefusal(query.error, 'not_found')) return <PayoutDetail id={id} scope={undefined} />;
  if (data && items.selected) {
    const term = choiceIn(items.selected, TERMS);
    return <PayoutItems payout={data} scope={scope} term={term} onBack={items.close} />;
  }
  return (
    <DetailPane title={data ? terms.payoutOf(format.day(data.periodDate)) : t.payout} query={query}>
      <Loaded query={query}>
        {(payout) => (
          <>
            <Headline payout={payout} />
            {payout.status === 'held' && <HeldExplanation payout={payout} />}
            {payout.partOfAggregate && <PartOfAggregate payout={payout} />}
            <PayoutTransfers payout={payout} />
            <PayoutSum payout={payout} onOpen={items.select} />
            {payout.scope === 'hq' && !payout.partOfAggregate && <Lines payout={payout} />}
            <PayoutItemsPreview payout={payout} scope={scope} onShowAll={() => items.select(ALL)} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

/** What to look for on the bank statement: the amount, the day, the account and the reference. */
function Headline({ payout }: Part): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branchName } = useBranches();
  const { status, tone, owner, arrival } = usePayoutWords()(payout);
  const { amountDue, final, periodDate, bankAccountMasked, bankRef, transferId } = payout;
  const hints: Partial<Record<PayoutState, string>> = {
    expected: transferId ? t.orderedHint : t.expectedHint,
    overdue: t.overdueHint,
    nothingToPay: t.nothingToPayHint,
  };
  const hint = final
    ? hints[stateOf(payout)]
    : t.runningHint(format.shortDay(nextCloseDay(periodDate, new Date())));
  return (
    <AmountCard
      testID="payout-headline"
      owner={payout.partOfAggregate ? branchName(payout.lines[0]?.branchId) : owner}
      {...{ status, tone, hint, arrival }}
      amount={amountDue}
    >
      {!!bankAccountMasked && !!arrival && <KeyValue label={t.account}>{bankAccountMasked}</KeyValue>}
      {!!bankRef && (
        <KeyValue label={terms.bankRef} copyable>
          {bankRef}
        </KeyValue>
      )}
    </AmountCard>
  );
}

function PartOfAggregate({ payout }: Part): ReactElement {
  const t = useTexts(payoutTexts);
  const format = useFormat();
  const [params] = useAddress();
  const seesWhole = useUser().branchId === null;
  return (
    <Notice
      title={t.partOfAggregate}
      text={stateOf(payout) === 'offset' ? t.offsetHint(format.money(-payout.amountDue)) : t.partHint}
    >
      {seesWhole && (
        <Button
          kind="outline"
          label={t.seeWhole}
          to={{ screen: 'payouts', params: { ...params, scope: undefined } }}
        />
      )}
    </Notice>
  );
}

/** A line opens as this same payout with its branch as the scope. */
function Lines({ payout }: Part): ReactElement {
  const t = useTexts(payoutTexts);
  const [params] = useAddress();
  const { branchName } = useBranches();
  const lines = [...payout.lines].sort((one, other) => other.amountDue - one.amountDue);
  return (
    <Card flush title={t.lines} testID="payout-lines">
      {lines.map(({ branchId, amountDue }) => (
        <SumLine
          key={branchId}
          label={branchName(branchId)}
          amount={amountDue}
          to={{ screen: 'payouts', params: { ...params, scope: branchId } }}
        />
      ))}
    </Card>
  );
}
