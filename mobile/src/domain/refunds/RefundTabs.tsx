import type { ReactElement } from 'react';
import { ViewTabs } from '@/components';
import { approvalTexts } from '@/constants/texts/approvals';
import { navigationTexts } from '@/constants/texts/navigation';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';

interface Props {
  current: 'refunds' | 'approvals' | 'chargebacks';
}

/** Approvals are offered only where someone has ever asked for one. */
export function RefundTabs({ current }: Props): ReactElement {
  const { screens } = useTexts(navigationTexts);
  const { title } = useTexts(approvalTexts);
  const [{ scope }] = useAddress();
  const { data } = useCall('GET /refund-approvals', { query: { limit: 1 } });
  const hasApprovals = current === 'approvals' || !!data?.items.length;
  const tabs = [
    { key: 'refunds', label: screens.refunds, to: { screen: 'refunds', params: { scope } } },
    { key: 'chargebacks', label: screens.chargebacks, to: { screen: 'chargebacks', params: { scope } } },
    { key: 'approvals', label: title, to: { screen: 'refunds', params: { view: 'approvals', scope } } },
  ] as const;
  return <ViewTabs current={current} tabs={tabs.filter(({ key }) => hasApprovals || key !== 'approvals')} />;
}
