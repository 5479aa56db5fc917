import type { BankRefusalCode } from '@merchant-payments/core';
import { defineTexts } from '@/lib/texts';

export const bankRefusalTexts = defineTexts<Record<BankRefusalCode, string>>({
  en: {
    card_closed: 'Card closed',
    card_expired: 'Card expired',
    card_blocked: 'Card blocked',
    account_closed: 'The customer’s account is closed',
    account_not_found: 'The bank cannot find the customer’s account',
    payment_not_found: 'The bank cannot find the payment',
    payment_not_settled: 'The bank has not settled the payment yet',
    payment_too_old: 'The payment is too old for the bank to refund',
    already_refunded: 'The bank has already refunded the payment',
    amount_too_large: 'The amount is more than the bank allows',
    under_dispute: 'The customer has disputed the payment',
    insufficient_funds: 'The account that pays refunds has too little in it',
    not_supported: 'The bank does not offer this kind of refund',
    suspected_fraud: 'The bank suspects fraud',
  },
  vi: {
    card_closed: 'Thẻ đã đóng',
    card_expired: 'Thẻ đã hết hạn',
    card_blocked: 'Thẻ đang bị khóa',
    account_closed: 'Tài khoản của khách đã đóng',
    account_not_found: 'Ngân hàng không tìm thấy tài khoản của khách',
    payment_not_found: 'Ngân hàng không tìm thấy giao dịch',
    payment_not_settled: 'Ngân hàng chưa quyết toán giao dịch',
    payment_too_old: 'Giao dịch đã quá hạn hoàn tiền của ngân hàng',
    already_refunded: 'Ngân hàng đã hoàn giao dịch này rồi',
    amount_too_large: 'Số tiền vượt mức ngân hàng cho phép',
    under_dispute: 'Khách đang khiếu nại giao dịch',
    insufficient_funds: 'Tài khoản chi hoàn tiền không đủ số dư',
    not_supported: 'Ngân hàng không hỗ trợ kiểu hoàn tiền này',
    suspected_fraud: 'Ngân hàng nghi ngờ gian lận',
  },
});
