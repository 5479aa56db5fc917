import { hasActivity } from '@merchant-payments/core';
import type { Dashboard } from '@merchant-payments/core/api';
import { memo, type ReactElement, useMemo } from 'react';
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
import { useRoom } from '@/lib/room';
import { useSecondTurn } from '@/lib/second-turn';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { AttentionCard, AttentionPlace } from './AttentionCard';
import { BranchesCard } from './BranchesCard';
import { ChargebacksCard } from './ChargebacksCard';
import { HeroCard } from './HeroCard';
import { MethodsCard } from './MethodsCard';
import { OutcomesCard } from './OutcomesCard';
import { RevenueCard } from './RevenueCard';
import { Shortcuts } from './Shortcuts';
import { TotalTiles } from './TotalTiles';
import { type DashboardView, POLL_MS } from './view';

const DEFAULT_DAYS = 30;
const FILTERS = [{ kind: 'period', defaultDays: DEFAULT_DAYS }, { kind: 'scope' }] as const;

/** The part of a wide window's width that the hero and the chart take. */
const MAJOR_SHARE = 0.56;

interface CardsProps {
  view: DashboardView;
  report: Dashboard | undefined;
  hasPins: boolean;
}

const Top = memo(function Top({ hasPins }: { hasPins: boolean }): ReactElement {
  return (
    <View style={styles.top}>
      <View style={styles.filters}>
        <FilterBar filters={FILTERS} />
      </View>
      {hasPins && <Shortcuts />}
    </View>
  );
});

/** The figures and the chart come first. The other cards, and the requests that they make, follow in the next frame. */
const Cards = memo(function Cards({ view, report, hasPins }: CardsProps): ReactElement {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const { split, wide } = useLayout();
  const room = useRoom();
  const width = wide ? (room - space.md) * MAJOR_SHARE : room;
  const showsAll = useSecondTurn(report !== undefined);
  return (
    <View aria-busy={!report || !showsAll} style={styles.cards}>
      <View style={[styles.cards, wide && styles.pair]}>
        <View style={wide && { width }}>
          <HeroCard view={view} report={report} />
        </View>
        <View style={wide && styles.minor}>
          <TotalTiles view={view} report={report} columns={split && !wide ? 4 : 2} />
        </View>
      </View>
      {showsAll ? <AttentionCard view={view} /> : <AttentionPlace />}
      {report && !hasActivity(report.totals) ? (
        <Card>
          <EmptyState icon="receipt-outline" title={terms.noTransactions} hint={t.emptyHint} />
        </Card>
      ) : (
        <View style={[styles.cards, wide && styles.pair]}>
          <View style={wide && { width }}>
            <RevenueCard view={view} days={report?.byDay} width={width} />
          </View>
          {(wide || showsAll) && (
            <View style={wide && styles.minor}>
              <MethodsCard view={view} methods={showsAll ? report?.byMethod : undefined} />
            </View>
          )}
        </View>
      )}
      {showsAll && (
        <>
          <OutcomesCard view={view} totals={report?.totals} />
          <ChargebacksCard view={view} />
          {report && report.totals.gross > 0 && report.byBranch.length > 1 && (
            <BranchesCard view={view} branches={report.byBranch} />
          )}
          {!hasPins && <Shortcuts />}
        </>
      )}
    </View>
  );
});

export default function DashboardScreen(): ReactElement {
  const { screens } = useTexts(navigationTexts);
  const format = useFormat();
  const [params] = useAddress();
  const view = useMemo(() => ({ ...periodIn(params, DEFAULT_DAYS), scope: params.scope }), [params]);
  const query = useCall('GET /dashboard', { query: view }, { pollMs: POLL_MS });
  const unit = useCall('GET /unit');
  const { branchName } = useBranches();
  const { branchId } = useUser();
  const report = useShownData(query);
  const hasPins = useMenu().some((item) => item.pinned);
  const online = useOnline();
  const unavailable = !report && (!online || query.isError);
  const subtitle = [branchId ? branchName(branchId) : unit.data?.name, format.period(view)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Screen title={screens.dashboard} subtitle={subtitle} query={query}>
      <Top hasPins={hasPins} />
      {unavailable ? (
        <Loaded query={query}>{() => null}</Loaded>
      ) : (
        <Cards view={view} report={report} hasPins={hasPins} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  filters: { flexGrow: 1, maxWidth: '100%' },
  cards: { gap: space.md },
  pair: { flexDirection: 'row' },
  minor: { flex: 1 },
});
