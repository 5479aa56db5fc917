import type { ReactNode } from 'react';
import { Notice } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';

interface Props {
  error: Error | null;
}

/** Why a file cannot be queued, or was not. */
export function RequestProblem({ error }: Props): ReactNode {
  const t = useTexts(fileTexts);
  const format = useFormat();
  if (!useOnline()) return <Notice icon="cloud-offline-outline" text={t.needsConnection} />;
  return error && <Notice tone="negative" text={format.error(error)} />;
}
