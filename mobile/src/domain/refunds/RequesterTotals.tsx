import type { RefundTotals } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import {
  Card,
  DetailPane,
  EmptyState,
  KeyValue,
  type Loadable,
  Loaded,
  Money,
  Note,
  Row,
} from '@/components';
import { MENU_ICONS } from '@/constants/icons';
import { refundListTexts } from '@/constants/texts/refund-list';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

type Sums = Omit<RefundTotals, 'requesters'>;

interface Props {
  query: Loadable<RefundTotals>;
  onChoose(requesterId: string): void;
}

/** "12 refunds · 3,400,000 ₫ refunded · 200,000 ₫ in progress" */
export function useSumsSentence(): (sums: Pick<Sums, 'count' | 'inProgress'> & Partial<Sums>) => string {
  const t = useTexts(refundListTexts);
  const format = useFormat();
  return ({ count, refunded, inProgress }) =>
    [
      t.count(count),
      refunded !== undefined && t.refunded(format.money(refunded)),
      inProgress > 0 && t.inProgress(format.money(inProgress)),
    ]
      .filter(Boolean)
      .join(' · ');
}

export function RequesterTotals({ query, onChoose }: Props): ReactElement {
  const t = useTexts(refundListTexts);
  const sentenceOf = useSumsSentence();
  return (
    <DetailPane title={t.byRequester} query={query}>
      <Loaded query={query}>
        {(totals) =>
          totals.count === 0 ? (
            <EmptyState
              icon={MENU_ICONS.refunds.outline}
              title={t.emptyFiltered}
              hint={t.emptyFilteredHint}
            />
          ) : (
            <>
              <Card>
                <KeyValue label={t.total}>
                  <Money amount={totals.refunded} />
                </KeyValue>
                <Note>{t.byRequesterHint}</Note>
              </Card>
              <Card flush>
                {totals.requesters.map(({ id, name, refunded, ...sums }) => (
                  <Row
                    key={id}
                    title={name}
                    subtitle={<Note>{sentenceOf(sums)}</Note>}
                    value={<Money amount={refunded} />}
                    onPress={() => onChoose(id)}
                  />
                ))}
              </Card>
            </>
          )
        }
      </Loaded>
    </DetailPane>
  );
}
