import type { Dashboard } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, Card } from '@/components';
import { branchTexts } from '@/constants/texts/branches';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { BranchTable } from '@/domain/branches/BranchTable';
import { useTexts } from '@/lib/texts';
import { type DashboardView, paymentsOf } from './view';

interface Props {
  view: DashboardView;
  branches: Dashboard['byBranch'];
}

const FIRST_FEW = 5;

/** The branches side by side, for everyone who sees more than one: the largest first, and the rest on request. */
export function BranchesCard({ view, branches }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const { showAll, showFewer } = useTexts(branchTexts);
  const [whole, setWhole] = useState(false);
  return (
    <Card flush testID="branches" title={t.byBranch}>
      <BranchTable
        byBranch={branches}
        limit={whole ? undefined : FIRST_FEW}
        pressOf={({ id }) => ({ to: paymentsOf(view, { scope: id, status: 'captured' }) })}
      />
      {branches.length > FIRST_FEW && (
        <Button
          kind="plain"
          label={whole ? showFewer : showAll(branches.length)}
          onPress={() => setWhole(!whole)}
        />
      )}
    </Card>
  );
}
