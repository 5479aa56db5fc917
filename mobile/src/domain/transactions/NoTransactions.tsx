import type { ReactElement } from 'react';
import { Button, EmptyState } from '@/components';
import { filterTexts } from '@/constants/texts/filters';
import { transactionTexts } from '@/constants/texts/transactions';
import { useTexts } from '@/lib/texts';
import type { ListQuery } from './list-query';

interface Props {
  query: ListQuery;
}

export function NoTransactions({ query: { q, ...filters } }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const { clearAll } = useTexts(filterTexts);
  const filtered = Object.values(filters).some(Boolean);
  if (!q && !filtered) return <EmptyState icon="receipt-outline" title={t.emptyTitle} hint={t.emptyHint} />;
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t.noMatchTitle}
      hint={q ? t.noSearchMatchHint : t.noMatchHint}
    >
      {filtered && (
        <Button
          kind="outline"
          label={q ? t.searchEverywhere : clearAll}
          to={{ screen: 'transactions', params: { q } }}
        />
      )}
    </EmptyState>
  );
}
