import { LOCKOUT_MS } from '../accounts';
import { MINUTE_MS } from '../days';
import { refusal } from './refusal';

const LOCK_MINUTES = LOCKOUT_MS / MINUTE_MS;

export const accountsRefusals = {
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
  wrong_password: refusal<{ attemptsLeft: number }>(
    403,
    ({ attemptsLeft }) =>
      attemptsLeft === 0
        ? `The password is wrong. Your account is now locked for ${LOCK_MINUTES} minutes.`
        : `The password is wrong. ${attemptsLeft} more wrong ${attemptsLeft === 1 ? 'try locks' : 'tries lock'} your account for ${LOCK_MINUTES} minutes.`,
    ({ attemptsLeft }) =>
      attemptsLeft === 0
        ? `Mật khẩu không đúng. Tài khoản của bạn đã bị tạm khóa ${LOCK_MINUTES} phút.`
        : `Mật khẩu không đúng. Nhập sai thêm ${attemptsLeft} lần, tài khoản sẽ bị tạm khóa ${LOCK_MINUTES} phút.`,
  ),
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
};
