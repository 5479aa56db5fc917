import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Grid, Row, Skeleton, Text } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { termTexts } from '@/constants/texts/terms';
import { useAddress } from '@/lib/address';
import { useCall } from '@/lib/api/hooks';
import { periodIn } from '@/lib/filters';
import { useFormat } from '@/lib/format';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { useMatters } from './use-matters';
import { type DashboardView, POLL_MS } from './view';

const MATTER_WIDTH = 320;
const MOST_COLUMNS = 3;

function Loading(): ReactElement {
  return (
    <View aria-busy>
      <Row
        dense
        leading={<Skeleton height={43} width={40} round />}
        title={<Skeleton height={16} width="60%" />}
      />
    </View>
  );
}

/** Says how far the check has come, because a day that is not checked yet has no discrepancies either. */
function NothingWaits({ scope }: Pick<DashboardView, 'scope'>): ReactElement {
  const t = useTexts(dashboardTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [{ countedFrom }] = useAddress();
  const query = { ...periodIn({ countedFrom }, 1), scope, limit: 1 };
  const recon = useCall('GET /recon', { query }, { pollMs: POLL_MS }).data;
  const through = recon?.checkedThrough;
  return (
    <Row
      dense
      icon="checkmark"
      tone={through ? 'positive' : 'neutral'}
      title={t.nothingWaits}
      subtitle={recon && (through ? terms.checkedThrough(format.shortDay(through)) : terms.neverChecked)}
      to={{ screen: 'reconciliation', params: { scope } }}
    />
  );
}

function Frame({ children }: { children: ReactNode }): ReactElement {
  const t = useTexts(dashboardTexts);
  return (
    <Card flush title={t.attention} testID="attention" style={styles.card}>
      {children}
    </Card>
  );
}

/** Holds the card's place, and asks the server for nothing. */
export function AttentionPlace(): ReactElement {
  return (
    <Frame>
      <Loading />
    </Frame>
  );
}

export function AttentionCard({ view }: { view: DashboardView }): ReactElement {
  const t = useTexts(dashboardTexts);
  const { matters, state } = useMatters(view);
  const columns = Math.min(MOST_COLUMNS, matters.length, Math.floor(useRoom() / MATTER_WIDTH));
  return (
    <Frame>
      <Grid columns={Math.max(1, columns)} gap={0}>
        {matters.map((matter) => (
          <Row key={matter.icon} {...matter} dense title={<Text weight="bold">{matter.title}</Text>} />
        ))}
      </Grid>
      {matters.length === 0 && state === 'loading' && <Loading />}
      {matters.length === 0 && state === 'complete' && <NothingWaits scope={view.scope} />}
      {state === 'incomplete' && (
        <Row dense icon="help" tone="neutral" title={t.incomplete} subtitle={t.incompleteHint} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
