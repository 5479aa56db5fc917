import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidth } from '@/lib/layout';
import { colors, space } from '@/themes';
import { Counts } from './Counts';
import { DayStrip } from './DayStrip';
import { OpenElsewhere } from './OpenElsewhere';
import { openCountOf } from './verdict';
import { VerdictBanner } from './VerdictBanner';

interface Props {
  recon: Recon;
  scope: string | undefined;
}

/** Four amounts of twelve digits fit side by side from here. */
const ROOMY_WIDTH = 540;

export function Summary({ recon, scope }: Props): ReactElement {
  const [width, onLayout] = useWidth();
  const roomy = width >= ROOMY_WIDTH;
  const hasDaysToCompare = recon.byDay.length > 1 && recon.byDay.some((day) => day.state !== 'empty');
  return (
    <View onLayout={onLayout}>
      <VerdictBanner recon={recon} roomy={roomy} />
      <OpenElsewhere scope={scope} openHere={openCountOf(recon)} />
      <View style={[styles.section, styles.counts]}>
        <Counts recon={recon} columns={roomy ? 4 : 2} />
      </View>
      {hasDaysToCompare && (
        <View style={styles.section}>
          <DayStrip days={recon.byDay} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderBottomWidth: 1, borderColor: colors.line },
  counts: { padding: space.lg },
});
