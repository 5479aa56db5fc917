import type { ReactElement } from 'react';
import { Card, DetailPane, EmptyState, Loaded, Row } from '@/components';
import { refundTexts } from '@/constants/texts/refunds';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { useRefundRow } from './refund-rows';

interface Props {
  scope: string | undefined;
  onSelect(id: string): void;
}

/** Beside the list: the refunds that still wait for the bank, whatever the list's period and status. */
export function RefundsInProgress({ scope, onSelect }: Props): ReactElement {
  const t = useTexts(refundTexts);
  const rowOf = useRefundRow();
  const unsent = useCall('GET /refunds', { query: { scope, status: 'requested' } });
  const atBank = useCall('GET /refunds', { query: { scope, status: 'processing' } });
  const refunds = [...(unsent.data?.items ?? []), ...(atBank.data?.items ?? [])];
  // One that reached the bank between the two replies is in both.
  const waiting = [...new Map(refunds.map((refund) => [refund.id, refund])).values()];
  return (
    <DetailPane title={t.overview}>
      <Loaded query={unsent.data ? atBank : unsent}>
        {() =>
          waiting.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t.nothingInProgress}
              hint={t.nothingInProgressHint}
            />
          ) : (
            <Card flush>
              {waiting.map((refund) => (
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
