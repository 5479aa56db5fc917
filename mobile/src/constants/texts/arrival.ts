import { counted, defineTexts } from '@/lib/texts';

export const arrivalTexts = defineTexts({
  en: {
    day: (weekday: string, day: string) => `${weekday.slice(0, 3)}\u00a0${day}`,
    today: 'today',
    arrives: (day: string) => `Arrives ${day}`,
    arrived: (day: string) => `Arrived ${day}`,
    wasDue: (day: string) => `Was due ${day}`,
    running: (arrival: string) => `${arrival} · Adding\u00a0up`,
    overdue: 'Overdue',
    overduePayouts: (count: number) => `${counted(count, 'payout is', 'payouts are')} overdue`,
    nothingToPay: 'Nothing to pay',
  },
  vi: {
    day: (weekday, day) =>
      `${weekday.charAt(0).toLowerCase()}${weekday.slice(1)} ${day}`.replaceAll(' ', '\u00a0'),
    today: 'hôm nay',
    arrives: (day) => `Tiền về ${day}`,
    arrived: (day) => `Đã về ${day}`,
    wasDue: (day) => `Lẽ ra về ${day}`,
    running: (arrival) => `${arrival} · Tạm\u00a0tính`,
    overdue: 'Quá hạn',
    overduePayouts: (count) => `${count} kỳ quyết toán quá hạn`,
    nothingToPay: 'Không cần chuyển',
  },
});
