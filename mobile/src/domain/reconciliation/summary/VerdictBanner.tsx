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
import { acceptedCountOf, openCountOf, type PeriodStanding, standingOf } from './standing';

interface Props {
  recon: Recon;
  roomy: boolean;
}

const LOOKS: Record<PeriodStanding, { tone: Tone; icon: IconName }> = {
  problems: { tone: 'negative', icon: 'alert-circle' },
  clean: { tone: 'positive', icon: 'checkmark-circle' },
  clean_so_far: { tone: 'positive', icon: 'checkmark-circle' },
  accepted: { tone: 'neutral', icon: 'document-text-outline' },
  partly_checked: { tone: 'warning', icon: 'hourglass-outline' },
  not_checked: { tone: 'warning', icon: 'hourglass-outline' },
  empty: { tone: 'neutral', icon: 'remove-circle-outline' },
};

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

function useWords(recon: Recon): Record<PeriodStanding, [headline: string, detail: string]> {
  const t = useTexts(reconTexts);
  const format = useFormat();
  const { matched, unchecked, refunds, checkedThrough } = recon;
  const accepted = acceptedCountOf(recon);
  const soFar = sentences(
    accepted > 0 && t.wereAccepted(accepted),
    matched > 0 && t.agree(matched),
    refunds.matched > 0 && t.refundsAgree(refunds.matched),
  );
  const waiting = sentences(
    unchecked > 0 && t.stillWaiting(unchecked),
    refunds.unchecked > 0 && t.refundsWaiting(refunds.unchecked),
  );
  const atStake = format.money(sumMoney([recon.mismatchedAmount, recon.missingAmount]));
  return {
    problems: [t.needAttention(openCountOf(recon)), t.atStake(atStake)],
    clean: [t.booksMatch, soFar],
    clean_so_far: [
      checkedThrough ? t.through(t.booksMatch, format.shortDay(checkedThrough)) : t.nothingOpen,
      soFar,
    ],
    accepted: [t.nothingOpen, soFar],
    partly_checked: [t.partlyChecked, sentences(waiting, soFar)],
    not_checked: [
      t.notChecked,
      sentences(
        unchecked > 0 && t.waitForBank(unchecked),
        refunds.unchecked > 0 && t.refundsWaitForBank(refunds.unchecked),
      ),
    ],
    empty: [t.nothingToCheck, t.noPayments],
  };
}

export function VerdictBanner({ recon, roomy }: Props): ReactElement {
  const t = useTexts(reconTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const standing = standingOf(recon);
  const [headline, detail] = useWords(recon)[standing];
  const { tone, icon } = LOOKS[standing];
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
        {(standing === 'clean_so_far' || standing === 'accepted') && recon.unchecked > 0 && (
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
