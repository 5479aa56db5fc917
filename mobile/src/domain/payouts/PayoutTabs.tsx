import type { ReactElement } from 'react';
import { ViewTabs } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { transferTexts } from '@/constants/texts/transfers';
import { useAddress } from '@/lib/address';
import { useTexts } from '@/lib/texts';
import { transfersAddress } from './transfers/address';

export function PayoutTabs({ current }: { current: 'payouts' | 'transfers' }): ReactElement {
  const { screens } = useTexts(navigationTexts);
  const { title } = useTexts(transferTexts);
  const [{ scope, period, from, to }] = useAddress();
  const params = { scope, period, from, to };
  return (
    <ViewTabs
      current={current}
      tabs={[
        { key: 'payouts', label: screens.payouts, to: { screen: 'payouts', params } },
        { key: 'transfers', label: title, to: transfersAddress(params) },
      ]}
    />
  );
}
