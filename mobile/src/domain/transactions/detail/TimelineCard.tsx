import type { TimelineEntry, TimelineEvent, TransactionDetail } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CircledIcon, Note, Text } from '@/components';
import type { IconName } from '@/constants/icons';
import { correctionTexts } from '@/constants/texts/corrections';
import { outcomeTexts } from '@/constants/texts/payment-outcomes';
import { transactionTexts } from '@/constants/texts/transactions';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space, type Tone } from '@/themes';
import { causeOf, isReversed } from './outcome';

interface Props {
  payment: TransactionDetail;
}

interface Step {
  icon: IconName;
  tone: Tone;
  title: string;
  lines: (string | undefined)[];
}

const MARK_SIZE = 28;
const MARKS: Record<TimelineEntry['status'], Pick<Step, 'icon' | 'tone'>> = {
  pending: { icon: 'play', tone: 'neutral' },
  success: { icon: 'checkmark', tone: 'positive' },
  failed: { icon: 'close', tone: 'negative' },
  cancelled: { icon: 'ban', tone: 'neutral' },
  partially_refunded: { icon: 'arrow-undo', tone: 'warning' },
  refunded: { icon: 'arrow-undo', tone: 'neutral' },
  reversed: { icon: 'swap-horizontal', tone: 'positive' },
};

const EVENT_MARKS: Record<TimelineEvent, Pick<Step, 'icon' | 'tone'>> = {
  amount_corrected: { icon: 'create', tone: 'warning' },
  voided: { icon: 'ban', tone: 'negative' },
  captured: { icon: 'checkmark', tone: 'positive' },
  repriced: { icon: 'pricetag', tone: 'neutral' },
  refund_returned: { icon: 'arrow-redo', tone: 'warning' },
  charged_back: { icon: 'flag', tone: 'negative' },
  chargeback_won: { icon: 'trophy', tone: 'positive' },
  chargeback_lost: { icon: 'flag', tone: 'neutral' },
};

/** What has happened, and last what is still awaited. */
function useSteps(payment: TransactionDetail): Step[] {
  const t = useTexts(transactionTexts);
  const { causes } = useTexts(outcomeTexts);
  const { events } = useTexts(correctionTexts);
  const format = useFormat();
  const cause = causeOf(payment);
  const notes: Partial<Record<TimelineEntry['status'], string>> = {
    // A cause of "other" would only repeat the step's title.
    failed: payment.corrections.length === 0 && cause !== 'other' ? causes[cause] : undefined,
    reversed: t.reversalNote,
  };
  const steps = payment.timeline.map(({ status, at, amount, conflict, event, reason, difference }): Step => {
    const time = format.exactTime(at);
    if (event) {
      const money = difference && `${difference > 0 ? '+' : ''}${format.money(difference)}`;
      return {
        ...EVENT_MARKS[event],
        title: [events[event], money].filter(Boolean).join(' · '),
        lines: [reason, time],
      };
    }
    if (conflict) {
      const lines = [t.conflictNotes[status === 'success' ? 'success' : 'failed'], time];
      return { icon: 'warning', tone: 'warning', title: t.conflict, lines };
    }
    const title = amount ? `${t.events[status]} · ${format.money(amount)}` : t.events[status];
    return { ...MARKS[status], title, lines: [notes[status], time] };
  });
  const awaited = (title: string): Step[] => [...steps, { icon: 'time', tone: 'warning', title, lines: [] }];
  if (payment.status === 'pending') return awaited(t.awaitingResult);
  return payment.reversalOrderedAt && !isReversed(payment) ? awaited(t.awaitingReversal) : steps;
}

export function TimelineCard({ payment }: Props): ReactElement {
  const t = useTexts(transactionTexts);
  const steps = useSteps(payment);
  return (
    <Card title={t.timeline}>
      <View role="list">
        {steps.map(({ icon, tone, title, lines }, index) => {
          const last = index === steps.length - 1;
          return (
            <View role="listitem" key={index} style={styles.step}>
              <View style={styles.rail}>
                <CircledIcon name={icon} tone={tone} size={MARK_SIZE} />
                {!last && <View style={styles.line} />}
              </View>
              <View style={[styles.words, !last && styles.spaced]}>
                <Text weight="medium">{title}</Text>
                {lines.filter(Boolean).map((line) => (
                  <Note key={line}>{line}</Note>
                ))}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: space.xxs, backgroundColor: colors.line },
  words: { flex: 1, gap: space.xxs, paddingTop: space.xxs },
  spaced: { paddingBottom: space.lg },
});
