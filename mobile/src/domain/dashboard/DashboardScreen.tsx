import { hasActivity } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, FilterBar, Loaded, Screen, useShownData } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { navigationTexts } from '@/constants/texts/navigation';
import { termTexts } from '@/constants/texts/terms';
import { useMenu } from '@/domain/menu/use-menu';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { useBranches } from '@/lib/branches';
import { useOnline } from '@/lib/connection';
import { periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useLayout } from '@/lib/layout';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { AttentionCard } from './AttentionCard';
import { BranchesCard } from './BranchesCard';
import { ChargebacksCard } from './ChargebacksCard';
import { HeroCard } from './HeroCard';
import { MethodsCard } from './MethodsCard';
import { OutcomesCard } from './OutcomesCard';
import { RevenueCard } from './RevenueCard';
import { Shortcuts } from './Shortcuts';
import { TotalTiles } from './TotalTiles';
import { POLL_MS } from './view';

const DEFAULT_DAYS = 30;
const FILTERS = [{ kind: 'period', defaultDays: DEFAULT_DAYS }, { kind: 'scope' }] as const;

export default function DashboardScreen(): ReactElement {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const { screens } = useTexts(navigationTexts);
  const format = useFormat();
  const { split, wide } = useLayout();
  const { branchName } = useBranches();
  const { branchId } = useUser();
  const [params] = useAddress();
  const view = { ...periodIn(params, DEFAULT_DAYS), scope: params.scope };
  const query = useCall('GET /dashboard', { query: view }, { pollMs: POLL_MS });
  const unit = useCall('GET /unit');
  const report = useShownData(query);
  const hasPins = useMenu().some((item) => item.pinned);
  const online = useOnline();
  const unavailable = !report && (!online || query.isError);
  const subtitle = [branchId ? branchName(branchId) : unit.data?.name, format.period(view)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen title={screens.dashboard} subtitle={subtitle} query={query}>
      <View style={styles.top}>
        <View style={styles.filters}>
          <FilterBar filters={FILTERS} />
        </View>
        {hasPins && <Shortcuts />}
      </View>
      {unavailable ? (
        <Loaded query={query}>{() => null}</Loaded>
      ) : (
        <View aria-busy={!report} style={styles.cards}>
          <View style={[styles.cards, wide && styles.pair]}>
            <View style={wide && styles.major}>
              <HeroCard view={view} report={report} />
            </View>
            <View style={wide && styles.minor}>
              <TotalTiles view={view} report={report} columns={split && !wide ? 4 : 2} />
            </View>
          </View>
          <AttentionCard view={view} />
          {report && !hasActivity(report.totals) ? (
            <Card>
              <EmptyState icon="receipt-outline" title={terms.noTransactions} hint={t.emptyHint} />
            </Card>
          ) : (
            <View style={[styles.cards, wide && styles.pair]}>
              <View style={wide && styles.major}>
                <RevenueCard view={view} days={report?.byDay} />
              </View>
              <View style={wide && styles.minor}>
                <MethodsCard view={view} methods={report?.byMethod} />
              </View>
            </View>
          )}
          <OutcomesCard view={view} totals={report?.totals} />
          <ChargebacksCard view={view} />
          {report && report.totals.gross > 0 && report.byBranch.length > 1 && (
            <BranchesCard view={view} branches={report.byBranch} />
          )}
          {!hasPins && <Shortcuts />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  filters: { flexGrow: 1, maxWidth: '100%' },
  cards: { gap: space.md },
  pair: { flexDirection: 'row' },
  major: { flex: 14 },
  minor: { flex: 11 },
});
