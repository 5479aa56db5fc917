import { type ReactElement, useState } from 'react';
import { Card, EmptyState, FilterBar, Loaded, Screen } from '@/components';
import { branchTexts } from '@/constants/texts/branches';
import { navigationTexts } from '@/constants/texts/navigation';
import { useAddress } from '@/lib/address';
import { useCall, useWholeList } from '@/lib/api/hooks';
import { periodIn } from '@/lib/filters';
import { useTexts } from '@/lib/texts';
import { BranchSheet } from './BranchSheet';
import { BranchTable } from './BranchTable';
import { PayoutModeCard } from './PayoutModeCard';

const DEFAULT_DAYS = 30;

export default function BranchesScreen(): ReactElement {
  const t = useTexts(branchTexts);
  const { screens } = useTexts(navigationTexts);
  const [params] = useAddress();
  const period = periodIn(params, DEFAULT_DAYS);
  const revenue = useCall('GET /dashboard', { query: period });
  const list = useWholeList('GET /branches');
  const branches = list.items;
  const [openedId, setOpenedId] = useState<string>();
  const opened = branches.find(({ id }) => id === openedId);
  return (
    <Screen title={screens.branches} subtitle={t.subtitle} query={revenue}>
      <FilterBar filters={[{ kind: 'period', defaultDays: DEFAULT_DAYS }]} />
      <Card flush>
        <Loaded query={list}>
          {() =>
            branches.length === 0 ? (
              <EmptyState icon="storefront-outline" title={t.emptyTitle} hint={t.emptyHint} />
            ) : (
              <Loaded query={revenue}>
                {(data) => (
                  <BranchTable
                    withState
                    byBranch={data.byBranch}
                    pressOf={({ id }) => ({ testID: 'list-row', onPress: () => setOpenedId(id) })}
                  />
                )}
              </Loaded>
            )
          }
        </Loaded>
      </Card>
      <PayoutModeCard />
      {opened && <BranchSheet branch={opened} period={period} onClose={() => setOpenedId(undefined)} />}
    </Screen>
  );
}
