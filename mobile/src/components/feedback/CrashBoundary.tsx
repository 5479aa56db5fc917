import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonTexts } from '@/constants/texts/common';
import { go } from '@/lib/address';
import { queryClient } from '@/lib/api/query-client';
import { useTexts } from '@/lib/texts';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';

interface Props {
  /** The screen is tried again when this changes. */
  resetKey?: unknown;
  onRetry?(): void;
  children: ReactNode;
}

function WayBack({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <EmptyState icon="construct-outline" tone="warning" title={t.crashTitle} hint={t.crashHint}>
      <Button icon="refresh" label={t.retry} onPress={() => resetErrorBoundary()} />
      <Button kind="plain" label={t.toDashboard} onPress={() => go('dashboard')} />
    </EmptyState>
  );
}

export function CrashBoundary({ resetKey, onRetry, children }: Props): ReactElement {
  const forgetCause = (): void => {
    // A cached reply that crashed the screen would only crash it again.
    queryClient.removeQueries({ type: 'inactive' });
    onRetry?.();
  };
  return (
    <ErrorBoundary FallbackComponent={WayBack} resetKeys={[resetKey]} onReset={forgetCause}>
      {children}
    </ErrorBoundary>
  );
}
