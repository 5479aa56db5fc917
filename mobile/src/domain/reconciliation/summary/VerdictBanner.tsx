import { sumMoney } from '@merchant-payments/core';
import type { Recon } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Note, StatusBadge, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { reconTexts } from '@/constants/texts/reconciliation';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { space, type Tone, tones } from '@/themes';
import { openCountOf, type Verdict, verdictOf } from './verdict';

interface Props {
  recon: Recon;
  roomy: boolean;
}

const LOOKS: Record<Verdict, { tone: Tone; icon: IconName }> = {
  problems: { tone: 'negative', icon: 'alert-circle' },
  clean: { tone: 'positive', icon: 'checkmark-circle' },
  clean_so_far: { tone: 'positive', icon: 'checkmark-circle' },
  partly_checked: { tone: 'warning', icon: 'hourglass-outline' },
  not_checked: { tone: 'warning', icon: 'hourglass-outline' },
  empty: { tone: 'neutral', icon: 'remove-circle-outline' },
};

function useWords(recon: Recon): Record<Verdict, [headline: string, detail: string]> {
  const t = useTexts(reconTexts);
  const format = useFormat();
  const { matched, unchecked, resolved, checkedThrough } = recon;
  // A discrepancy that a person resolved is explained, but the two sides still differ.
  const good = resolved > 0 ? t.nothingOpen : t.booksMatch;
  const soFar = [matched > 0 && t.agree(matched), resolved > 0 && t.wereResolved(resolved)]
    .filter(Boolean)
    .join(' ');
  const atStake = format.money(sumMoney([recon.mismatchedAmount, recon.missingAmount]));
  return {
    problems: [t.needAttention(openCountOf(recon)), t.atStake(atStake)],
    clean: [good, soFar],
    clean_so_far: [checkedThrough ? t.through(good, format.shortDay(checkedThrough)) : good, soFar],
    partly_checked: [t.partlyChecked, `${t.stillWaiting(unchecked)} ${soFar}`],
    not_checked: [t.notChecked, t.waitForBank(unchecked)],
    empty: [t.nothingToCheck, t.noPayments],
  };
}

export function VerdictBanner({ recon, roomy }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const verdict = verdictOf(recon);
  const [headline, detail] = useWords(recon)[verdict];
  const { tone, icon } = LOOKS[verdict];
  const coverage = [
    recon.checkedThrough ? terms.checkedThrough(format.day(recon.checkedThrough)) : terms.neverChecked,
    recon.lastRunAt && t.lastRun(format.when(recon.lastRunAt)),
  ];
  return (
    <View testID="verdict" role="status" style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={roomy ? 32 : 24} color={tones[tone].text} />
      <View style={styles.words}>
        <Text variant={roomy ? 'heading' : 'subheading'} heading={2} color={tones[tone].text}>
          {headline}
        </Text>
        <Text>{detail}</Text>
        {verdict === 'clean_so_far' && (
          <StatusBadge tone="warning" icon="hourglass-outline" label={t.stillWaiting(recon.unchecked)} />
        )}
        <Note>{coverage.filter(Boolean).join(' · ')}</Note>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
});
