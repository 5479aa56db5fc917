import type { Method } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { DetailPane, Loaded, Note } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { termTexts } from '@/constants/texts/terms';
import { transactionTexts } from '@/constants/texts/transactions';
import { NetCard } from './totals/NetCard';
import { OutcomesCard } from './totals/OutcomesCard';
import { useAddress } from '@/lib/address';
import { useBranches } from '@/lib/branches';
import { today, useFormat } from '@/lib/format';
import { useLayout } from '@/lib/layout';
import { useTexts } from '@/lib/texts';
import type { ListTotals } from './use-list-totals';

interface Props {
  totals: ListTotals;
  method: Method | undefined;
}

export function ListOverview({ totals: { period, query }, method }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const terms = useTexts(termTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { wide } = useLayout();
  const { branchName } = useBranches();
  const [{ scope }] = useAddress();
  const rows = { ...period, scope, method };
  const label = [terms.net, branchName(scope), method && terms.methods[method]].filter(Boolean).join(' · ');
  return (
    <DetailPane
      title={period.from === today() && period.to === today() ? common.today : format.period(period)}
    >
      <Loaded query={query}>
        {(totals) => (
          <>
            <NetCard label={label} totals={totals} rows={rows} />
            <OutcomesCard totals={totals} rows={rows} />
          </>
        )}
      </Loaded>
      <Note align="center">{wide ? `${t.choose} ${common.keyboardHint}` : t.choose}</Note>
    </DetailPane>
  );
}
