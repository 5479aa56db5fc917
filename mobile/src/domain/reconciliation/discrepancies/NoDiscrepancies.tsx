import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components';
import { reconTexts } from '@/constants/texts/reconciliation';
import { useTexts } from '@/lib/texts';
import { standingOf } from '../summary/standing';
import type { Props } from './DiscrepancyFilters';

/** An empty list earns a tick only when everything was checked. */
export function NoDiscrepancies({ recon, kind, turn, resolved }: Props & { recon: Recon }): ReactElement {
  const t = useTexts(reconTexts);
  if (kind || turn)
    return <EmptyState icon="funnel-outline" tone="neutral" title={t.noneOfKind} hint={t.noneOfKindHint} />;
  if (resolved) return <EmptyState icon="file-tray-outline" tone="neutral" title={t.noneResolved} />;
  if (recon.unchecked + recon.refunds.unchecked > 0) {
    return <EmptyState icon="hourglass-outline" tone="warning" title={t.noneYet} hint={t.noneYetHint} />;
  }
  const look =
    standingOf(recon) === 'clean'
      ? ({ icon: 'checkmark-done' } as const)
      : ({ icon: 'file-tray-outline', tone: 'neutral' } as const);
  return <EmptyState {...look} title={t.noneOpen} hint={t.noneOpenHint} />;
}
