import { type AdjustmentKind, formatNumber } from '@merchant-payments/core';
import type { TimelineEvent } from '@merchant-payments/core/api';
import { counted, defineTexts } from '@/lib/texts';

export const correctionTexts = defineTexts({
  en: {
    /** As the lines of a payout's sum. */
    kinds: {
      manual: 'Adjustments',
      correction: 'Corrected payments',
      repricing: 'Repricing',
      refund_returned: 'Returned refunds',
      chargeback: 'Chargebacks',
      chargeback_fee: 'Chargeback fees',
      chargeback_won: 'Chargebacks won',
    } satisfies Record<AdjustmentKind, string>,
    events: {
      amount_corrected: 'Amount corrected',
      voided: 'Voided by the provider',
      captured: 'Corrected to successful',
      repriced: 'Fee repriced',
      refund_returned: 'Refund returned by the bank',
      charged_back: 'Charged back',
      chargeback_won: 'Chargeback won',
      chargeback_lost: 'Chargeback lost',
    } satisfies Record<TimelineEvent, string>,
    before: 'Before',
    after: 'After',
    price: 'Price',
    vat: 'VAT in the fee',
    difference: 'Difference in net',
    added: 'The difference is added to this payout.',
    taken: 'The difference is taken from this payout.',
    unmoved: 'What you are paid does not change.',
    reportsOnly: 'This payment is from before your payouts began in this system, so only the reports change.',
    notBookedYet: 'Payments are still being repriced. The difference joins a payout at the end.',
    restatedSince: 'This payout keeps the figures that were first reported.',

    repricing: 'Repricing',
    repricings: 'Repricings',
    allRepriced: 'All the repriced payments',
    moreRepricings: 'Show earlier ones',
    newPrice: 'New price',
    from: 'For payments from',
    repriced: (count: number) => `${counted(count, 'payment', 'payments')} repriced`,
    historyDifference: (amount: string) =>
      `Payments from before your payouts began in this system differ by another ${amount}, in the reports only.`,
    feeWasIs: (amount: string, before: string, after: string) =>
      `${amount} · fee was ${before}, now ${after}`,
    nothingRepriced: 'No payment has been repriced yet',

    returned: 'Returned',
    returnedBecause: (reason: string) => `Returned: ${reason}`,
    returnedMeaning:
      'The customer’s bank sent this refund back, so the customer does not have the money. It has been added to your payout again, and can be refunded again.',
    returnedHint: 'The refund was given back to you in this payout.',
  },
  vi: {
    kinds: {
      manual: 'Điều chỉnh',
      correction: 'Giao dịch được đính chính',
      repricing: 'Tính lại phí',
      refund_returned: 'Khoản hoàn bị trả lại',
      chargeback: 'Đòi bồi hoàn',
      chargeback_fee: 'Phí đòi bồi hoàn',
      chargeback_won: 'Thắng đòi bồi hoàn',
    },
    events: {
      amount_corrected: 'Đã đính chính số tiền',
      voided: 'Nhà cung cấp đã hủy giao dịch',
      captured: 'Đã đính chính là thành công',
      repriced: 'Đã tính lại phí',
      refund_returned: 'Ngân hàng trả lại khoản hoàn',
      charged_back: 'Bị đòi bồi hoàn',
      chargeback_won: 'Thắng đòi bồi hoàn',
      chargeback_lost: 'Thua đòi bồi hoàn',
    },
    before: 'Trước',
    after: 'Sau',
    price: 'Mức phí',
    vat: 'Thuế GTGT trong phí',
    difference: 'Chênh lệch thực nhận',
    added: 'Phần chênh lệch được cộng vào kỳ quyết toán này.',
    taken: 'Phần chênh lệch được trừ vào kỳ quyết toán này.',
    unmoved: 'Số tiền đơn vị nhận không thay đổi.',
    reportsOnly: 'Giao dịch có trước khi bắt đầu quyết toán tại đây nên chỉ báo cáo thay đổi.',
    notBookedYet: 'Các giao dịch vẫn đang được tính lại phí. Phần chênh lệch sẽ vào quyết toán khi hoàn tất.',
    restatedSince: 'Kỳ quyết toán này giữ số liệu được báo ban đầu.',

    repricing: 'Tính lại phí',
    repricings: 'Các lần tính lại phí',
    allRepriced: 'Tất cả giao dịch được tính lại phí',
    moreRepricings: 'Xem các lần trước',
    newPrice: 'Mức phí mới',
    from: 'Cho giao dịch từ',
    repriced: (count) => `${formatNumber(count, 'vi')} giao dịch được tính lại phí`,
    historyDifference: (amount) =>
      `Các giao dịch có trước khi bắt đầu quyết toán tại đây chênh thêm ${amount}, chỉ trên báo cáo.`,
    feeWasIs: (amount, before, after) => `${amount} · phí cũ ${before}, phí mới ${after}`,
    nothingRepriced: 'Chưa có giao dịch nào được tính lại phí',

    returned: 'Bị trả lại',
    returnedBecause: (reason) => `Bị trả lại: ${reason}`,
    returnedMeaning:
      'Ngân hàng của khách đã trả lại khoản hoàn này nên khách chưa nhận được tiền. Số tiền đã được cộng lại vào kỳ quyết toán và có thể hoàn lại lần nữa.',
    returnedHint: 'Khoản hoàn được cộng lại cho đơn vị trong kỳ quyết toán này.',
  },
});
