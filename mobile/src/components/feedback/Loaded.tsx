import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { isRefusal } from '@/lib/api/errors';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

/** What `useCall` and `usePagedCall` give. */
export type Loadable<Data = unknown> = Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  data: Data | undefined;
  refetch(): unknown;
};

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Undefined if there is nothing to show, as when the server no longer lets this user see it. */
export function useShownData<Data>(query: Loadable<Data> | undefined): Data | undefined {
  return isRefusal(query?.error, 'not_found', 'forbidden') ? undefined : query?.data;
}

/** The data, or else the loading, offline or error state. */
export function Loaded<Data>({ query, skeleton = <SkeletonRows />, children }: Props<Data>): ReactElement {
  const t = useTexts(commonTexts);
  const format = useFormat();
  const online = useOnline();
  const data = useShownData(query);
  if (data !== undefined) return <>{children(data)}</>;
  if (!online)
    return (
      <EmptyState icon="cloud-offline-outline" tone="neutral" title={t.offlineTitle} hint={t.offlineHint} />
    );
  if (!query.error) return <>{skeleton}</>;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={t.loadFailed}
      hint={format.error(query.error)}
    >
      <Button icon="refresh" label={t.retry} busy={query.isFetching} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
