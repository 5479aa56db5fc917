import { formatMoney, formatNumber } from '../money';
import { refusal } from './refusal';

export const refundsRefusals = {
  not_refundable: refusal(
    422,
    'Only a successful payment with money left on it can be refunded.',
    'Chỉ có thể hoàn giao dịch thành công và còn số tiền chưa hoàn.',
  ),
  too_old: refusal(
    422,
    'A payment can be refunded for 180 days, and this one is older.',
    'Giao dịch chỉ được hoàn trong 180 ngày và giao dịch này đã quá hạn.',
  ),
  refund_in_progress: refusal(
    409,
    'A refund of this payment is in progress. Wait for its result.',
    'Giao dịch đang có một yêu cầu hoàn tiền. Vui lòng chờ kết quả.',
  ),
  payment_changed: refusal<{ refundedAmount: number }>(
    409,
    ({ refundedAmount }) =>
      `The payment has changed since it was reviewed: ${formatMoney(refundedAmount, 'en')} of it is now refunded.`,
    ({ refundedAmount }) =>
      `Giao dịch đã thay đổi sau khi được xem lại: số tiền đã hoàn hiện là ${formatMoney(refundedAmount, 'vi')}.`,
  ),
  request_withdrawn: refusal(
    409,
    'This request was withdrawn, and can no longer make a refund.',
    'Yêu cầu này đã được rút lại và không thể tạo khoản hoàn nữa.',
  ),
  refund_final: refusal(409, 'This refund already has its outcome.', 'Yêu cầu hoàn tiền này đã có kết quả.'),
  exceeds_refundable: refusal<{ refundable: number }>(
    422,
    ({ refundable }) => `The amount exceeds ${formatNumber(refundable, 'en')} refundable.`,
    ({ refundable }) => `Giao dịch này chỉ còn ${formatMoney(refundable, 'vi')} có thể hoàn.`,
  ),
};
