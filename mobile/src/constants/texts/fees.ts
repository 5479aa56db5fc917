import { defineTexts } from '@/lib/texts';

export const feeTexts = defineTexts({
  en: {
    subtitle: 'What the provider charges for each payment',
    everyBranch: 'The same at every branch',
    tryAmount: 'Try an amount',
    howCharged:
      'A fee is the amount × the rate, rounded to the nearest dong, plus the fixed part. It is set by the rule of the payment’s day, and a refund does not give it back.',
    standings: { coming: 'Coming', past: 'Past' },
    since: (day: string) => `In force since ${day}`,
    from: (day: string) => `From ${day}`,
    noRule: 'No price is in force, so payments by this method are not accepted.',
    youReceive: (amount: string) => `You receive ${amount}`,
    includesVat: (percent: string) => `Includes ${percent}% VAT`,
    vatWithin: (percent: string, amount: string) => `The fee includes ${amount} of VAT at ${percent}%`,
    showPast: (count: number) => `Show past prices (${count})`,
    hidePast: 'Hide past prices',
    emptyTitle: 'No fee rules yet',
    emptyHint: 'The provider sets your prices before the first payment. Ask in the live chat.',
  },
  vi: {
    subtitle: 'Mức phí tính trên từng giao dịch',
    everyBranch: 'Áp dụng cho mọi chi nhánh',
    tryAmount: 'Tính thử với số tiền',
    howCharged:
      'Phí bằng số tiền × tỷ lệ, làm tròn đến đồng, cộng phí cố định. Phí theo biểu phí của ngày giao dịch và không được trả lại khi hoàn tiền.',
    standings: { coming: 'Sắp áp dụng', past: 'Hết hiệu lực' },
    since: (day) => `Áp dụng từ ${day}`,
    from: (day) => `Từ ${day}`,
    noRule: 'Chưa có mức phí, nên phương thức này chưa nhận được thanh toán.',
    youReceive: (amount) => `Thực nhận ${amount}`,
    includesVat: (percent) => `Đã gồm thuế GTGT ${percent}%`,
    vatWithin: (percent, amount) => `Trong phí có ${amount} thuế GTGT ${percent}%`,
    showPast: (count) => `Xem mức phí cũ (${count})`,
    hidePast: 'Ẩn mức phí cũ',
    emptyTitle: 'Chưa có biểu phí',
    emptyHint: 'Nhà cung cấp sẽ đặt biểu phí trước giao dịch đầu tiên. Hãy hỏi qua hỗ trợ trực tuyến.',
  },
});
