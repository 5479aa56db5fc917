import { dayOf, sumMoney } from '@merchant-payments/core';
import type { TransferDetail as Detail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, DetailPane, KeyValue, Loaded, Notice, Text } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { transferTexts } from '@/constants/texts/transfers';
import { isRefusal } from '@/lib/api/errors';
import { useCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { AmountCard } from '../AmountCard';
import { SumLine } from '../SumLine';
import { useTransferWords } from './transfer-rows';

interface Props {
  id: string;
  scope: string | undefined;
}

type Part = { transfer: Detail };

export function TransferDetail({ id, scope }: Props): ReactElement {
  const t = useTexts(transferTexts);
  const format = useFormat();
  const query = useCall('GET /transfers/:id', { params: { id }, query: { scope } });
  // The list has been narrowed to another branch since this transfer was chosen.
  if (scope && isRefusal(query.error, 'not_found')) return <TransferDetail id={id} scope={undefined} />;
  return (
    <DetailPane title={t.transfer} query={query}>
      <Loaded query={query}>
        {(transfer) => (
          <>
            <Facts transfer={transfer} />
            {!!transfer.returnedAt && (
              <Notice
                tone="warning"
                title={t.returnedOn(format.day(dayOf(transfer.returnedAt)))}
                text={transfer.returnReason ?? undefined}
              >
                <Text>{transfer.paidOn ? t.cameBack : t.neverArrived}</Text>
              </Notice>
            )}
            {transfer.partOfAggregate && (
              <Notice text={t.partHint}>{transfer.amount < 0 && <Text>{t.negativePart}</Text>}</Notice>
            )}
            {transfer.correctedReferences.map(({ oldRef, newRef, reason, createdAt }) => (
              <Notice
                key={createdAt}
                title={t.corrected(format.day(dayOf(createdAt)))}
                text={t.correction(oldRef, newRef, reason)}
              />
            ))}
            {transfer.correctedPaidOn.map(({ oldDay, newDay, reason, createdAt }) => (
              <Notice
                key={createdAt}
                title={t.correctedPaidOn(format.day(dayOf(createdAt)))}
                text={t.correction(format.day(oldDay), format.day(newDay), reason)}
              />
            ))}
            <Payouts transfer={transfer} scope={scope} />
          </>
        )}
      </Loaded>
    </DetailPane>
  );
}

/** What to look for on the bank statement. */
function Facts({ transfer }: Part): ReactElement {
  const t = useTexts(transferTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const { account, ...words } = useTransferWords()(transfer);
  const { amount, status, paidOn, bankRef, memo, accountHolder, createdAt } = transfer;
  return (
    <AmountCard
      {...words}
      testID="transfer-facts"
      amount={amount}
      hint={status === 'in_transit' ? t.inTransitHint : undefined}
    >
      {paidOn ? (
        <KeyValue label={t.paidOn}>{format.day(paidOn)}</KeyValue>
      ) : (
        <KeyValue label={t.orderedAt}>{format.dateTime(createdAt)}</KeyValue>
      )}
      {!!account && <KeyValue label={t.account}>{account}</KeyValue>}
      {!!accountHolder && <KeyValue label={t.holder}>{accountHolder}</KeyValue>}
      {!!bankRef && (
        <KeyValue label={terms.bankRef} copyable>
          {bankRef}
        </KeyValue>
      )}
      {!!memo && <KeyValue label={t.memo}>{memo}</KeyValue>}
    </AmountCard>
  );
}

function Payouts({ transfer: { amount, settlements }, scope }: Part & Pick<Props, 'scope'>): ReactElement {
  const t = useTexts(transferTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const difference = sumMoney([amount, ...settlements.map(({ amountDue }) => -amountDue)]);
  return (
    <Card flush title={t.payouts} testID="transfer-payouts">
      {settlements.map(({ id, periodDate, amountDue }) => (
        <SumLine
          key={id}
          label={terms.payoutOf(format.shortDay(periodDate))}
          note={format.weekday(periodDate)}
          amount={amountDue}
          to={{ screen: 'payouts', params: { scope, id } }}
        />
      ))}
      {difference !== 0 && (
        <SumLine signed label={t.difference} note={t.differenceHint} amount={difference} />
      )}
      <SumLine label={t.total} amount={amount} result="total" />
    </Card>
  );
}
