import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Grid, Note, Row, Skeleton, Text } from '@/components';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useRoom } from '@/lib/room';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';
import { useChargebacksMatter } from './use-chargebacks';
import {
  type Matter,
  useApprovalsMatter,
  useBankCheck,
  useHeldPayouts,
  useStuckRefunds,
} from './use-matters';
import type { DashboardView } from './view';

const MATTER_WIDTH = 320;

const isUrgent = (matter?: Matter): boolean => matter?.tone === 'negative' || matter?.tone === 'warning';

function MatterRow({ matter }: { matter: Matter | undefined }): ReactElement {
  if (!matter) {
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
  return (
    <Row
      {...matter}
      dense
      title={<Text weight={isUrgent(matter) ? 'bold' : 'regular'}>{matter.title}</Text>}
      subtitle={<Note>{matter.subtitle}</Note>}
    />
  );
}

/** Always the same three lines in the same order, so that a glance is enough. Chargebacks and approvals follow while any wait. */
export function AttentionCard({ view }: { view: DashboardView }): ReactElement {
  const t = useTexts(dashboardTexts);
  const columns = Math.min(3, Math.max(1, Math.floor(useRoom() / MATTER_WIDTH)));
  const { scope } = view;
  const matters = [useBankCheck(scope), useHeldPayouts(scope), useStuckRefunds(scope)];
  matters.push(...[useChargebacksMatter(view), useApprovalsMatter()].filter(Boolean));
  return (
    <Card flush title={matters.some(isUrgent) ? t.attention : t.watchList} style={styles.card}>
      <Grid columns={columns} gap={0}>
        {matters.map((matter, index) => (
          <MatterRow key={index} matter={matter} />
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm } });
