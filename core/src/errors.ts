import type { Language } from './language';
import { MAX_PINNED } from './menu';
import { formatNumber } from './money';
import { MAX_QUEUED_FILES } from './recon-files';

type Wording<Details> = string | ((details: Details) => string);

function refusal<Details extends object = object>(
  status: number,
  en: Wording<Details>,
  vi: Wording<Details>,
) {
  return { status, en, vi };
}

/** Every refusal of the API with its HTTP status and words, so that the server and the app say the same. */
export const ERRORS = {
  invalid_request: refusal<{ field: string; problem: string }>(
    400,
    ({ field, problem }) => `${field}: ${problem}`,
    ({ field }) => `Giá trị của “${field}” không hợp lệ.`,
  ),
  unauthorized: refusal(401, 'Sign in to continue.', 'Vui lòng đăng nhập để tiếp tục.'),
  forbidden: refusal(403, 'Your role does not allow this.', 'Vai trò của bạn không được phép làm việc này.'),
  not_found: refusal(404, 'This was not found.', 'Không tìm thấy nội dung này.'),
  too_large: refusal<{ problem?: string }>(
    413,
    ({ problem }) => problem ?? 'This is too large to accept.',
    'Nội dung quá lớn.',
  ),
  sum_too_large: refusal(
    422,
    'A total is too large to state exactly. Choose a shorter period or one branch.',
    'Tổng số tiền quá lớn để hiển thị chính xác. Hãy chọn khoảng thời gian ngắn hơn hoặc một chi nhánh.',
  ),
  rate_limited: refusal(
    429,
    'Too many requests. Try again shortly.',
    'Quá nhiều yêu cầu. Vui lòng thử lại sau.',
  ),
  internal: refusal(500, 'Something went wrong on the server.', 'Máy chủ gặp lỗi.'),
  unavailable: refusal(
    503,
    'The service is busy or down. Try again shortly.',
    'Hệ thống đang bận. Vui lòng thử lại sau.',
  ),
  idempotency_key_reused: refusal(
    422,
    'This Idempotency-Key was already used with other values.',
    'Khóa Idempotency-Key này đã được dùng với giá trị khác.',
  ),

  // Accounts
  wrong_credentials: refusal(401, 'The email or password is wrong.', 'Email hoặc mật khẩu không đúng.'),
  code_required: refusal(
    401,
    'Enter the code from your authenticator app.',
    'Nhập mã từ ứng dụng xác thực của bạn.',
  ),
  wrong_code: refusal(401, 'The code is wrong or was already used.', 'Mã không đúng hoặc đã được dùng.'),
  wrong_setup_code: refusal(
    422,
    'The code is wrong. Enter the one that the app shows now.',
    'Mã không đúng. Hãy nhập mã đang hiện trong ứng dụng.',
  ),
  wrong_password: refusal(403, 'The password is wrong.', 'Mật khẩu không đúng.'),
  locked: refusal<{ lockedUntil: string; secondsLeft: number }>(
    423,
    ({ secondsLeft }) =>
      `Locked after too many failed attempts. Try again in ${Math.ceil(secondsLeft / 60)} min.`,
    ({ secondsLeft }) =>
      `Tài khoản tạm khóa do nhập sai nhiều lần. Thử lại sau ${Math.ceil(secondsLeft / 60)} phút.`,
  ),
  invalid_link: refusal(
    400,
    'This link has expired or was already used.',
    'Liên kết này đã hết hạn hoặc đã được dùng.',
  ),
  weak_password: refusal(
    400,
    'This password is too common. Try a few unrelated words.',
    'Mật khẩu này quá phổ biến. Hãy thử vài từ không liên quan đến nhau.',
  ),
  two_step_already_on: refusal(409, 'Two-step sign-in is already on.', 'Xác thực hai bước đã được bật.'),
  last_admin: refusal(
    409,
    'The unit must keep one active admin who has set a password.',
    'Đơn vị phải còn ít nhất một quản trị viên đang hoạt động và đã đặt mật khẩu.',
  ),
  not_invitable: refusal(
    409,
    'Only an active user who has not set a password can be invited again.',
    'Chỉ có thể mời lại người dùng đang hoạt động và chưa đặt mật khẩu.',
  ),
  email_taken: refusal(
    409,
    'This email address already has an account.',
    'Địa chỉ email này đã có tài khoản.',
  ),

  // Units and fees
  mid_taken: refusal(409, 'Another branch has this merchant ID.', 'Mã MID này đã thuộc về chi nhánh khác.'),
  head_office_taken: refusal(409, 'The unit already has a head office.', 'Đơn vị đã có trụ sở chính.'),
  fee_rule_backdated: refusal(
    409,
    'This rule would have priced a payment that is already captured. Start it later, and correct past fees with an adjustment.',
    'Biểu phí này áp dụng cho giao dịch đã thành công. Hãy chọn ngày hiệu lực muộn hơn và điều chỉnh phí đã thu.',
  ),

  // Payments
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
  not_reversible: refusal(
    409,
    'Only a failed or cancelled payment can be reversed.',
    'Chỉ có thể đảo giao dịch thất bại hoặc đã hủy.',
  ),

  // Refunds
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
  refund_final: refusal(409, 'This refund already has its outcome.', 'Yêu cầu hoàn tiền này đã có kết quả.'),
  exceeds_refundable: refusal<{ refundable: number }>(
    422,
    ({ refundable }) => `The amount exceeds ${formatNumber(refundable, 'en')} refundable.`,
    ({ refundable }) => `Số tiền vượt quá ${formatNumber(refundable, 'vi')} có thể hoàn.`,
  ),

  // Payouts
  not_payable: refusal(
    409,
    'Only a final, expected payout can be marked paid.',
    'Chỉ kỳ quyết toán đã chốt và đang chờ chi mới có thể ghi nhận đã chi.',
  ),

  // Files and the automatic check
  too_many_queued_files: refusal(
    429,
    `${MAX_QUEUED_FILES} files are already queued. Request this one when one of them is ready.`,
    `Đã có ${MAX_QUEUED_FILES} tệp đang chờ tạo. Hãy yêu cầu lại khi có tệp hoàn tất.`,
  ),
  file_expired: refusal(
    410,
    'This file has expired. Request it again.',
    'Tệp này đã hết hạn. Hãy yêu cầu lại.',
  ),
  already_resolved: refusal(409, 'This discrepancy is already resolved.', 'Sai lệch này đã được xử lý.'),
  unreadable_file: refusal<{ problem: string; row?: number; column?: string }>(
    422,
    ({ problem, row, column }) =>
      `${row ? `Row ${row}${column ? `, column "${column}"` : ''}: ` : ''}${problem}`,
    ({ row }) => `Không đọc được tệp${row ? ` ở dòng ${row}` : ''}.`,
  ),

  // Chat and menus
  too_many_pinned: refusal(
    422,
    `Maximum ${MAX_PINNED} pinned. Unpin another item first.`,
    `Chỉ ghim được tối đa ${MAX_PINNED} mục. Hãy bỏ ghim một mục khác trước.`,
  ),
};

export type ErrorCode = keyof typeof ERRORS;
export type ErrorDetails<Code extends ErrorCode> =
  (typeof ERRORS)[Code]['en'] extends Wording<infer Details> ? Details : never;

/** The `error` of a reply: a code, its English message, and the details that the message was made from. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  [detail: string]: unknown;
}

export function errorMessage(error: { code: ErrorCode }, language: Language): string {
  const wording = ERRORS[error.code][language] as Wording<object>;
  return typeof wording === 'string' ? wording : wording(error);
}

/** Details are required where the wording needs them. */
export type DetailsArgument<Code extends ErrorCode> =
  object extends ErrorDetails<Code> ? [details?: object] : [details: ErrorDetails<Code>];

export function errorBody<Code extends ErrorCode>(
  code: Code,
  ...[details]: DetailsArgument<Code>
): ErrorBody {
  const error = { code, ...(details as object) };
  return { ...error, message: errorMessage(error, 'en') };
}
