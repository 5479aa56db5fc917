import { defineTexts } from '@/lib/texts';

export const receiptTexts = defineTexts({
  en: {
    receipt: 'Receipt',
    heading: 'Payment receipt',
    taxCode: (code: string) => `Tax code ${code}`,
    refundedOn: (day: string) => `Refunded ${day}`,
    paidAfterRefunds: 'Paid after refunds',
    correctedOn: (day: string) => `Corrected ${day}`,
    was: (amount: string) => `was ${amount}`,
    chargedBackOn: (day: string) => `Charged back ${day}`,
    paidInTheEnd: 'Paid in the end',
    smallPrint: 'Times are Vietnam’s (UTC+7). This is not a VAT invoice.',
    print: 'Print',
    copied: 'Receipt copied. Paste it into a message.',
    failed: 'The receipt could not be sent. Try again.',
  },
  vi: {
    receipt: 'Biên lai',
    heading: 'Biên lai thanh toán',
    taxCode: (code) => `Mã số thuế ${code}`,
    refundedOn: (day) => `Hoàn tiền ${day}`,
    paidAfterRefunds: 'Đã trả sau hoàn tiền',
    correctedOn: (day) => `Đính chính ${day}`,
    was: (amount) => `trước đó ${amount}`,
    chargedBackOn: (day) => `Bồi hoàn ${day}`,
    paidInTheEnd: 'Thực trả',
    smallPrint: 'Giờ Việt Nam (UTC+7). Biên lai này không thay cho hóa đơn GTGT.',
    print: 'In',
    copied: 'Đã sao chép biên lai. Hãy dán vào tin nhắn.',
    failed: 'Không gửi được biên lai. Hãy thử lại.',
  },
});
