import { refusal } from './refusal';

export const generalRefusals = {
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
  storage_full: refusal(
    503,
    'The server has no room left for files, so this one was not stored. Try again later.',
    'Máy chủ đã hết dung lượng lưu tệp nên tệp này chưa được lưu. Vui lòng thử lại sau.',
  ),
  idempotency_key_reused: refusal(
    422,
    'This Idempotency-Key was already used with other values.',
    'Khóa Idempotency-Key này đã được dùng với giá trị khác.',
  ),
};
