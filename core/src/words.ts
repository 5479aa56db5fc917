import type { DiscrepancyCause, DiscrepancyKind } from './checks';
import type { AdjustmentKind } from './entries';
import type { Language } from './language';
import type { Method, PaymentSort, PaymentStatus } from './payments';
import type { PayoutStatus } from './payouts';
import type { RefundStatus } from './refunds';

interface Words {
  methods: Record<Method, string>;
  paymentStatuses: Record<PaymentStatus, string>;
  sorts: Record<PaymentSort, string>;
  refundStatuses: Record<RefundStatus, string>;
  payoutStatuses: Record<PayoutStatus, string>;
  adjustmentKinds: Record<AdjustmentKind, string>;
  discrepancyKinds: Record<DiscrepancyKind, string>;
  discrepancyCauses: Record<DiscrepancyCause, string>;
}

/** What the API's codes are called, both on screen and in the files that the server writes. */
export const WORDS: Record<Language, Words> = {
  en: {
    methods: { card_intl: 'International card', atm_domestic: 'Domestic ATM', qr: 'QR', ewallet: 'E-wallet' },
    paymentStatuses: {
      pending: 'Pending',
      success: 'Success',
      failed: 'Failed',
      cancelled: 'Cancelled',
      partially_refunded: 'Partly refunded',
      refunded: 'Refunded',
    },
    sorts: { newest: 'Newest first', largest: 'Largest first', smallest: 'Smallest first' },
    refundStatuses: {
      requested: 'Not yet sent',
      processing: 'At the bank',
      succeeded: 'Refunded',
      failed: 'Failed',
    },
    payoutStatuses: { expected: 'Expected', paid: 'Paid', held: 'Held' },
    adjustmentKinds: {
      manual: 'Adjustment',
      correction: 'Correction',
      repricing: 'Repricing',
      refund_returned: 'Returned refund',
      chargeback: 'Chargeback',
      chargeback_fee: 'Chargeback fee',
      chargeback_won: 'Chargeback won',
    },
    discrepancyKinds: {
      amount_mismatch: 'Amount mismatch',
      status_mismatch: 'Status mismatch',
      missing_in_bank: 'Missing at the bank',
      missing_in_unit: 'Missing in our records',
    },
    discrepancyCauses: {
      amount_differs: 'Amounts differ',
      settled_repeatedly: 'Listed more than once',
      refund_unpaired: 'Unknown refund',
      failed_at_bank: 'Failed at the bank',
      charged_at_bank: 'Customer was charged',
      gateway_conflict: 'Conflicting reports',
      payment_not_listed: 'Missing at the bank',
      refund_not_listed: 'Refund missing at the bank',
      refund_uncharged: 'Refunded but never charged',
      refund_differs: 'Refund amounts differ',
      refund_came_back: 'Refund came back',
      return_unpaired: 'Unknown returned refund',
      chargeback_unpaired: 'Unknown chargeback',
      chargeback_won_unpaired: 'Chargeback given back',
      unknown_payment: 'Missing in our records',
      unknown_refund: 'Refund of unknown payment',
    },
  },
  vi: {
    methods: {
      card_intl: 'Thẻ quốc tế',
      atm_domestic: 'Thẻ ATM nội địa',
      qr: 'Mã QR',
      ewallet: 'Ví điện tử',
    },
    paymentStatuses: {
      pending: 'Đang chờ',
      success: 'Thành công',
      failed: 'Thất bại',
      cancelled: 'Đã hủy',
      partially_refunded: 'Hoàn một phần',
      refunded: 'Đã hoàn tiền',
    },
    sorts: { newest: 'Mới nhất trước', largest: 'Lớn nhất trước', smallest: 'Nhỏ nhất trước' },
    refundStatuses: {
      requested: 'Chưa gửi',
      processing: 'Chờ ngân hàng',
      succeeded: 'Đã hoàn',
      failed: 'Thất bại',
    },
    payoutStatuses: { expected: 'Chờ nhận', paid: 'Đã nhận', held: 'Tạm giữ' },
    adjustmentKinds: {
      manual: 'Điều chỉnh',
      correction: 'Đính chính',
      repricing: 'Tính lại phí',
      refund_returned: 'Khoản hoàn bị trả lại',
      chargeback: 'Đòi bồi hoàn',
      chargeback_fee: 'Phí đòi bồi hoàn',
      chargeback_won: 'Thắng đòi bồi hoàn',
    },
    discrepancyKinds: {
      amount_mismatch: 'Lệch số tiền',
      status_mismatch: 'Lệch trạng thái',
      missing_in_bank: 'Thiếu ở ngân hàng',
      missing_in_unit: 'Thiếu ở hệ thống',
    },
    discrepancyCauses: {
      amount_differs: 'Lệch số tiền',
      settled_repeatedly: 'Ngân hàng ghi trùng',
      refund_unpaired: 'Khoản hoàn không rõ',
      failed_at_bank: 'Ngân hàng báo thất bại',
      charged_at_bank: 'Khách đã bị trừ tiền',
      gateway_conflict: 'Kết quả mâu thuẫn',
      payment_not_listed: 'Thiếu ở ngân hàng',
      refund_not_listed: 'Khoản hoàn thiếu ở ngân hàng',
      refund_uncharged: 'Hoàn khi chưa trừ tiền',
      refund_differs: 'Lệch số tiền hoàn',
      refund_came_back: 'Khoản hoàn bị trả lại',
      return_unpaired: 'Khoản trả lại không rõ',
      chargeback_unpaired: 'Đòi bồi hoàn không rõ',
      chargeback_won_unpaired: 'Đòi bồi hoàn được trả lại',
      unknown_payment: 'Thiếu ở hệ thống',
      unknown_refund: 'Hoàn cho giao dịch lạ',
    },
  },
};
