import {
  type ChargebackStatus,
  chargebackStatus,
  isChargebackUrgent,
  periodLength,
} from '@merchant-payments/core';
import type { Chargeback } from '@merchant-payments/core/api';
import { CHARGEBACK_ICON, type IconName } from '@/constants/icons';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { useToday } from '@/lib/today';
import type { Tone } from '@/themes';

const LOOKS: Record<ChargebackStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: CHARGEBACK_ICON, tone: 'warning' },
  unanswered: { icon: 'time-outline', tone: 'negative' },
  contested: { icon: 'hourglass-outline', tone: 'neutral' },
  accepted: { icon: 'checkmark-outline', tone: 'neutral' },
  won: { icon: 'trophy-outline', tone: 'positive' },
  lost: { icon: 'close-circle-outline', tone: 'negative' },
};

export interface Standing {
  status: ChargebackStatus;
  icon: IconName;
  tone: Tone;
  label: string;
  /** While it is open: "Answer by 12 Jan", and "3 days left". */
  deadline?: { day: string; left: string };
}

/** Where a chargeback stands now. One that was read before midnight may have passed its deadline since. */
export function useStanding(): (chargeback: Chargeback) => Standing {
  const t = useTexts(chargebackTexts);
  const format = useFormat();
  const today = useToday();
  return (chargeback) => {
    const { respondBy } = chargeback;
    const status = chargeback.status === 'open' ? chargebackStatus(chargeback, today) : chargeback.status;
    const standing = { status, label: t.statuses[status], ...LOOKS[status] };
    if (status !== 'open') return standing;
    const left = t.daysLeft(periodLength({ from: today, to: respondBy }) - 1);
    const tone = isChargebackUrgent(respondBy, today) ? 'negative' : standing.tone;
    return { ...standing, tone, deadline: { day: t.answerByDay(format.shortDay(respondBy)), left } };
  };
}
