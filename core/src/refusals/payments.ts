import { refusal } from './refusal';

export const paymentsRefusals = {
  unknown_mid: refusal<{ mid: string }>(
    422,
    ({ mid }) => `No branch has the merchant ID ${mid}.`,
    ({ mid }) => `Không có chi nhánh nào mang mã MID ${mid}.`,
  ),
  no_fee_rule: refusal<{ mid: string; method: string; day: string }>(
    422,
    ({ mid, method, day }) =>
      `${mid} has no fee rule for ${method} on ${day}. Add one and send the payment again.`,
    ({ mid, method, day }) =>
      `${mid} chưa có biểu phí cho ${method} ngày ${day}. Hãy thêm biểu phí rồi gửi lại.`,
  ),
  conflicting_payment: refusal<{ field: string }>(
    409,
    ({ field }) => `This reference is already known with another ${field}.`,
    ({ field }) => `Mã giao dịch này đã được ghi nhận với ${field} khác.`,
  ),
  unknown_mapping: refusal<{ name: string }>(
    422,
    ({ name }) => `No mapping is saved as ${name}.`,
    ({ name }) => `Chưa lưu cách đọc tệp nào tên là ${name}.`,
  ),
  not_reversible: refusal(
    409,
    'Only a failed or cancelled payment can be reversed.',
    'Chỉ có thể đảo giao dịch thất bại hoặc đã hủy.',
  ),
};
