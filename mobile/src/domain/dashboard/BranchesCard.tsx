import type { Dashboard } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Money, ShareBar, Text, Touchable } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useBranches } from '@/lib/branches';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { type DashboardView, paymentsOf } from './view';

interface Props {
  view: DashboardView;
  branches: Dashboard['byBranch'];
}

const MAX_SHOWN = 5;

export function BranchesCard({ view, branches }: Props): ReactElement {
  const t = useTexts(dashboardTexts);
  const { branchName } = useBranches();
  const top = [...branches].sort((one, other) => other.gross - one.gross).slice(0, MAX_SHOWN);
  const best = top[0]?.gross || 1;
  return (
    <Card flush title={t.byBranch} style={styles.card}>
      {top.map(({ branchId, gross }) => (
        <Touchable
          key={branchId}
          to={paymentsOf(view, { scope: branchId, status: 'captured' })}
          style={styles.branch}
        >
          <View style={styles.line}>
            <Text weight="medium" numberOfLines={2} style={styles.name}>
              {branchName(branchId)}
            </Text>
            <Money amount={gross} />
          </View>
          <ShareBar share={gross / best} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: space.sm },
  branch: { gap: space.xs + space.xxs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
