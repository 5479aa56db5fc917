import { formatNumber } from '@merchant-payments/core';
import { counted, defineTexts } from '@/lib/texts';

/** The few that the dashboard needs, so that it does not load the rest. */
export const chargebackFigureTexts = defineTexts({
  en: {
    toAnswer: (count: number) => `${counted(count, 'chargeback', 'chargebacks')} to answer`,
    toAnswerHint: (amount: string, day: string, count: number) =>
      `${amount} · ${count > 1 ? 'answer the first by' : 'answer by'} ${day}`,
    inPeriod: (count: number) => `${counted(count, 'chargeback', 'chargebacks')} in this period`,
    apart: 'Taken from payouts, and not counted in the figures above.',
    parts: (amount: string, fees: string, won: string) =>
      `Disputed ${amount} · fees ${fees} · won back ${won}`,
  },
  vi: {
    toAnswer: (count) => `${formatNumber(count, 'vi')} khoản đòi bồi hoàn cần phản hồi`,
    toAnswerHint: (amount, day, count) => `${amount} · ${count > 1 ? 'hạn gần nhất' : 'hạn'} ${day}`,
    inPeriod: (count) => `${formatNumber(count, 'vi')} khoản đòi bồi hoàn trong kỳ`,
    apart: 'Được trừ vào quyết toán, không tính trong các số liệu ở trên.',
    parts: (amount, fees, won) => `Bị đòi ${amount} · phí ${fees} · đã thắng lại ${won}`,
  },
});
