import { lightFormat } from 'date-fns/lightFormat';
import { defineTexts } from '@/lib/texts';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const dayAndMonth = (date: Date): string => `${date.getDate()}\u00a0${MONTHS[date.getMonth()]}`;

export const calendarTexts = defineTexts({
  en: {
    time: 'Time',
    decimalMark: '.',
    shortDay: dayAndMonth,
    day: (date: Date) => `${dayAndMonth(date)}\u00a0${date.getFullYear()}`,
    weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  },
  vi: {
    time: 'Giờ',
    decimalMark: ',',
    shortDay: (date) => lightFormat(date, 'dd/MM'),
    day: (date) => lightFormat(date, 'dd/MM/yyyy'),
    weekdays: ['Chủ nhật', 'Thứ Hai', 'Thứ Ba', 'Thứ Tư', 'Thứ Năm', 'Thứ Sáu', 'Thứ Bảy'],
  },
});
