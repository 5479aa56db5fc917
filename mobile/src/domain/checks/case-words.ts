import { dayOf, periodLength } from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import { discrepancyTexts } from '@/constants/texts/discrepancies';
import { useTexts } from '@/lib/texts';
import { useToday } from '@/lib/today';
import type { Tone } from '@/themes';

interface CaseWords {
  /** Whose turn it is while it is open, and then how it was closed or ended. */
  state(discrepancy: Discrepancy): { label: string; tone: Tone };
  age(discrepancy: Discrepancy): string;
}

export function useCaseWords(): CaseWords {
  const t = useTexts(discrepancyTexts);
  const today = useToday();
  return {
    state: ({ state, ending, closedAt, turn, commentCount }) => {
      if (ending) return { label: ending === 'corrected' ? t.corrected : t.resolvedItself, tone: 'positive' };
      if (state === 'accepted') return { label: closedAt ? t.closedByProvider : t.accepted, tone: 'neutral' };
      if (turn === 'provider') return { label: t.withProvider, tone: 'warning' };
      return { label: commentCount > 0 ? t.answered : t.yourTurn, tone: 'negative' };
    },
    age: ({ detectedAt }) => t.age(periodLength({ from: dayOf(detectedAt), to: today }) - 1),
  };
}
