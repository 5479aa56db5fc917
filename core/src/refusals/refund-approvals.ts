import { formatMoney } from '../money';
import { APPROVAL_LIFE_HOURS } from '../refund-approvals';
import { refusal } from './refusal';

export const refundApprovalsRefusals = {
  approval_needed: refusal<{ left: number }>(
    422,
    ({ left }) => `This refund needs approval: ${formatMoney(left, 'en')} is left of your limit for today.`,
    ({ left }) => `Khoản hoàn này cần được duyệt: hạn mức hôm nay của bạn còn ${formatMoney(left, 'vi')}.`,
  ),
  own_request: refusal(
    403,
    'Someone else must decide on your own request.',
    'Yêu cầu của bạn phải do người khác duyệt.',
  ),
  above_own_limit: refusal(
    403,
    'The amount is above your own daily limit, so someone else must decide.',
    'Số tiền vượt hạn mức ngày của bạn, nên phải do người khác duyệt.',
  ),
  requester_not_allowed: refusal(
    403,
    'The person who asked may no longer refund this payment, so the request can only be declined.',
    'Người yêu cầu không còn quyền hoàn giao dịch này, nên chỉ có thể từ chối yêu cầu.',
  ),
  already_approved: refusal(
    409,
    'This request has been approved, and its refund is made.',
    'Yêu cầu này đã được duyệt và khoản hoàn đã được tạo.',
  ),
  request_declined: refusal(409, 'This request has been declined.', 'Yêu cầu này đã bị từ chối.'),
  request_lapsed: refusal(
    409,
    `This request lapsed after ${APPROVAL_LIFE_HOURS} hours without a decision.`,
    `Yêu cầu này đã hết hạn sau ${APPROVAL_LIFE_HOURS} giờ không được duyệt.`,
  ),
};
