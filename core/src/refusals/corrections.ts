import { formatNumber } from '../money';
import { refusal } from './refusal';

export const correctionsRefusals = {
  still_pending: refusal(
    409,
    'This payment is still pending. Report its result, or wait until it is cancelled.',
    'Giao dịch này vẫn đang chờ. Hãy báo kết quả hoặc chờ đến khi giao dịch bị hủy.',
  ),
  not_captured: refusal(
    409,
    'This payment is not captured. If the bank did settle it, first correct its status to success.',
    'Giao dịch này chưa thành công. Nếu ngân hàng đã quyết toán, hãy đính chính trạng thái thành công trước.',
  ),
  reversal_ordered: refusal(
    409,
    'The bank was ordered to give this payment back to the customer, so it cannot be captured.',
    'Ngân hàng đã nhận lệnh trả lại tiền cho khách nên không thể ghi nhận giao dịch này là thành công.',
  ),
  nothing_to_correct: refusal(
    409,
    'The payment already has this amount and status.',
    'Giao dịch đã có đúng số tiền và trạng thái này.',
  ),
  below_given_back: refusal<{ givenBack: number }>(
    409,
    ({ givenBack }) =>
      `${formatNumber(givenBack, 'en')} of this payment is refunded, being refunded or charged back, so it cannot be voided or made less than that.`,
    ({ givenBack }) =>
      `Giao dịch có ${formatNumber(givenBack, 'vi')} đã hoàn, đang hoàn hoặc bị đòi bồi hoàn nên không thể hủy hay giảm xuống dưới số này.`,
  ),
  repricing_in_progress: refusal(
    409,
    'Payments of this branch and method are still being repriced. Try again when that has finished.',
    'Giao dịch của chi nhánh và phương thức này đang được tính lại phí. Hãy thử lại sau khi hoàn tất.',
  ),
  not_returnable: refusal(
    409,
    'Only a refund that has succeeded can be returned.',
    'Chỉ khoản hoàn đã thành công mới có thể bị trả lại.',
  ),
  exceeds_payment: refusal<{ left: number }>(
    409,
    ({ left }) =>
      `The amount exceeds the ${formatNumber(left, 'en')} of this payment that is not charged back.`,
    ({ left }) => `Số tiền vượt quá ${formatNumber(left, 'vi')} chưa bị đòi bồi hoàn của giao dịch này.`,
  ),
  under_dispute: refusal(
    409,
    'This payment has a chargeback that is not decided yet, so it cannot be refunded.',
    'Giao dịch đang bị đòi bồi hoàn và chưa có kết quả nên không thể hoàn tiền.',
  ),
  chargeback_decided: refusal(
    409,
    'The bank has already decided this chargeback.',
    'Ngân hàng đã có kết quả cho khoản đòi bồi hoàn này.',
  ),
  chargeback_answered: refusal(
    409,
    'This chargeback has already been answered.',
    'Khoản đòi bồi hoàn này đã được phản hồi.',
  ),
  chargeback_overdue: refusal(
    409,
    'The last day for answering this chargeback has passed.',
    'Đã quá hạn phản hồi khoản đòi bồi hoàn này.',
  ),
  too_much_evidence: refusal<{ most: number }>(
    409,
    ({ most }) => `A chargeback takes at most ${most} files. Remove one first.`,
    ({ most }) => `Mỗi khoản đòi bồi hoàn nhận tối đa ${most} tệp. Hãy gỡ bớt một tệp.`,
  ),
  evidence_changed: refusal(
    409,
    'A colleague has just added or removed a file. Check the files, and send again.',
    'Một đồng nghiệp vừa thêm hoặc gỡ tệp. Hãy kiểm tra các tệp rồi gửi lại.',
  ),
};
