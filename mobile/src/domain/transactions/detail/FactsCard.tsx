import type { TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, KeyValue, Text } from '@/components';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { useBranches } from '@/lib/branches';
import { useTexts } from '@/lib/texts';

interface Props {
  payment: TransactionDetail;
}

export function FactsCard({ payment }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const branch = useBranches().branchOf(payment.branchId);
  return (
    <Card title={t.details}>
      <KeyValue label={terms.method}>{terms.methods[payment.method]}</KeyValue>
      {!!payment.cardMasked && (
        <KeyValue label={t.card}>
          <Text tabular selectable>
            {payment.cardMasked}
          </Text>
        </KeyValue>
      )}
      {!!payment.failureCode && <KeyValue label={t.failureCode}>{payment.failureCode}</KeyValue>}
      {branch && (
        <>
          <KeyValue label={terms.branch}>{branch.name}</KeyValue>
          <KeyValue copyable label={terms.mid}>
            {branch.mid}
          </KeyValue>
        </>
      )}
    </Card>
  );
}
