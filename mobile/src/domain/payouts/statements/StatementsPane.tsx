import type { ReactElement } from 'react';
import { DataList, DetailPane, EmptyState, Money, Note } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { usePagedCall } from '@/lib/api/hooks';
import { useSelection } from '@/lib/selection';
import { useTexts } from '@/lib/texts';
import { keyOfStatement } from './address';
import { StatementBadge } from './StatementBadge';

export function StatementsPane({ scope }: { scope: string | undefined }): ReactElement {
  const t = useTexts(statementTexts);
  const selection = useSelection();
  const list = usePagedCall('GET /statements', { query: { scope } });
  return (
    <DetailPane fixed title={t.statements} query={list}>
      {list.items.length > 0 && <Note>{t.listHint}</Note>}
      <DataList
        query={list}
        items={list.items}
        keyOf={({ id }) => keyOfStatement(id)}
        selection={selection}
        row={({ month, reference, closingBalance, status }) => ({
          title: t.month(month),
          subtitle: t.number(reference),
          value: <Money amount={closingBalance} />,
          note: <StatementBadge status={status} />,
        })}
        empty={<EmptyState icon="reader-outline" title={t.emptyTitle} hint={t.emptyHint} />}
      />
    </DetailPane>
  );
}
