import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/lib/layout';
import { useRoom } from '@/lib/room';
import { useSelection } from '@/lib/selection';
import { colors, space } from '@/themes';
import { Counts } from './Counts';
import { DayStrip } from './DayStrip';
import { OpenElsewhere } from './OpenElsewhere';
import { openCountOf } from './standing';
import { VerdictBanner } from './VerdictBanner';

interface Props {
  recon: Recon;
  scope: string | undefined;
}

/** Five amounts of twelve digits fit side by side from here. */
const ROOMY_WIDTH = 600;

/** And from here beside the verdict, which leaves the height to the list. */
const WIDE_WIDTH = 960;

export function Summary({ recon, scope }: Props): ReactElement {
  const room = useRoom();
  const [roomy, wide] = [room >= ROOMY_WIDTH, room >= WIDE_WIDTH];
  const { split } = useLayout();
  const { selected } = useSelection();
  // Beside a detail, the height goes to the rows that are being worked through.
  if (split && selected) return <VerdictBanner recon={recon} roomy={false} />;

  const hasDaysToCompare = recon.byDay.length > 1 && recon.byDay.some((day) => day.state !== 'empty');
  return (
    <>
      <View style={[styles.section, wide && styles.beside]}>
        <View style={wide && styles.smaller}>
          <VerdictBanner recon={recon} roomy={roomy && !wide} />
        </View>
        <View style={[styles.counts, wide && styles.larger]}>
          <Counts recon={recon} roomy={roomy} />
        </View>
      </View>
      <OpenElsewhere scope={scope} openHere={openCountOf(recon)} />
      {hasDaysToCompare && (
        <View style={styles.section}>
          <DayStrip days={recon.byDay} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { borderBottomWidth: 1, borderColor: colors.line },
  beside: { flexDirection: 'row' },
  smaller: { flex: 1 },
  larger: { flex: 2 },
  counts: { justifyContent: 'center', padding: space.lg },
});
