import type { DiscrepancyKind } from './checks';
import type { Language } from './language';
import type { Method, PaymentStatus } from './payments';
import type { PayoutStatus } from './payouts';

interface Words {
  methods: Record<Method, string>;
  paymentStatuses: Record<PaymentStatus, string>;
  payoutStatuses: Record<PayoutStatus, string>;
  discrepancyKinds: Record<DiscrepancyKind, string>;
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
    payoutStatuses: { expected: 'Expected', paid: 'Paid', held: 'Held' },
    discrepancyKinds: {
      amount_mismatch: 'Amount mismatch',
      status_mismatch: 'Status mismatch',
      missing_in_bank: 'Missing at the bank',
      missing_in_unit: 'Missing in our records',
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
    payoutStatuses: { expected: 'Chờ nhận', paid: 'Đã nhận', held: 'Tạm giữ' },
    discrepancyKinds: {
      amount_mismatch: 'Lệch số tiền',
      status_mismatch: 'Lệch trạng thái',
      missing_in_bank: 'Thiếu ở ngân hàng',
      missing_in_unit: 'Thiếu ở hệ thống',
    },
  },
};
