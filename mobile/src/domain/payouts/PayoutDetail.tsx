import { nextCloseDay } from '@merchant-payments/core';
import type { SettlementDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, DetailPane, Figure, KeyValue, Loaded, Notice, StatusBadge, Text } from '@/components';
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
import { colors, space } from '@/themes';
import { HeldExplanation } from './HeldExplanation';
import { usePayoutWords } from './payout-rows';
import { PayoutItems, PayoutItemsPreview } from './PayoutItems';
import { PayoutSum } from './PayoutSum';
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
            {payout.partOfAggregate && <PartOfAggregate />}
            <PayoutSum payout={payout} onOpen={items.select} />
            {payout.scope === 'hq' && !payout.partOfAggregate && <Lines payout={payout} />}
            <PayoutItemsPreview payout={payout} scope={scope} onShowAll={() => items.select(ALL)} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

/** What to look for on the bank statement: the amount, the account, the reference and the time. */
function Headline({ payout }: Part): ReactElement {
  const t = useTexts(payoutTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { branchName } = useBranches();
  const { status, tone, owner } = usePayoutWords()(payout);
  const { amountDue, final, periodDate, bankAccountMasked, bankRef, paidAt } = payout;
  const waiting = payout.status === 'expected' ? t.expectedHint : undefined;
  const hint = final ? waiting : t.runningHint(format.shortDay(nextCloseDay(periodDate, new Date())));
  return (
    <Card testID="payout-headline">
      <View style={styles.head}>
        <Text weight="medium" color={colors.grey} style={styles.owner}>
          {payout.partOfAggregate ? branchName(payout.lines[0]?.branchId) : owner}
        </Text>
        <StatusBadge label={status} tone={tone} />
      </View>
      <Figure variant="title" color={amountDue < 0 ? colors.red : colors.ink}>
        {format.money(amountDue)}
      </Figure>
      {!!hint && <Text color={colors.grey}>{hint}</Text>}
      {!!bankAccountMasked && payout.status !== 'held' && (
        <KeyValue label={t.account}>{bankAccountMasked}</KeyValue>
      )}
      {!!paidAt && <KeyValue label={t.paidAt}>{format.dateTime(paidAt)}</KeyValue>}
      {!!bankRef && (
        <KeyValue label={terms.bankRef} copyable>
          {bankRef}
        </KeyValue>
      )}
    </Card>
  );
}

function PartOfAggregate(): ReactElement {
  const t = useTexts(payoutTexts);
  const [params] = useAddress();
  const seesWhole = useUser().branchId === null;
  return (
    <Notice title={t.partOfAggregate} text={t.partHint}>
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

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  owner: { flex: 1 },
});
