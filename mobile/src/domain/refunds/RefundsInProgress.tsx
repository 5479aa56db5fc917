import type { Refund } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Card, DetailPane, EmptyState, type Loadable, Loaded, Row } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { useRefundRow } from './refund-rows';

interface InProgress {
  query: Loadable;
  refunds: Refund[];
}

/** The refunds that still wait for the bank, whatever the list's period and status. */
export function useRefundsInProgress(scope: string | undefined): InProgress {
  const unsent = useCall('GET /refunds', { query: { scope, status: 'requested' } });
  const atBank = useCall('GET /refunds', { query: { scope, status: 'processing' } });
  const both = [...(unsent.data?.items ?? []), ...(atBank.data?.items ?? [])];
  return {
    query: unsent.data ? atBank : unsent,
    // One that reached the bank between the two replies is in both.
    refunds: [...new Map(both.map((refund) => [refund.id, refund])).values()],
  };
}

export function RefundsInProgress({
  query,
  refunds,
  onSelect,
}: InProgress & { onSelect(id: string): void }): ReactElement {
  const t = useTexts(refundTexts);
  const rowOf = useRefundRow();
  return (
    <DetailPane title={t.overview} query={query}>
      <Loaded query={query}>
        {() =>
          refunds.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t.nothingInProgress}
              hint={t.nothingInProgressHint}
            />
          ) : (
            <Card flush>
              {refunds.map((refund) => (
                <Row
                  key={refund.id}
                  {...rowOf(refund)}
                  icon={undefined}
                  note={undefined}
                  onPress={() => onSelect(refund.id)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </DetailPane>
  );
}
