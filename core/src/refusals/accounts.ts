import { LOCKOUT_MS } from '../accounts';
import { MINUTE_MS } from '../days';
import { refusal } from './refusal';

const LOCK_MINUTES = LOCKOUT_MS / MINUTE_MS;

/** The refusal of a guess, which tells of the lock once that is this many guesses away or fewer. */
function wrongGuess(status: number, warnedFrom: number, en: string, vi: string) {
  return refusal<{ attemptsLeft: number }>(
    status,
    ({ attemptsLeft }) => {
      if (attemptsLeft > warnedFrom) return en;
      return attemptsLeft === 0
        ? `${en} Your account is now locked for ${LOCK_MINUTES} minutes.`
        : `${en} ${attemptsLeft} more wrong ${attemptsLeft === 1 ? 'try locks' : 'tries lock'} your account for ${LOCK_MINUTES} minutes.`;
    },
    ({ attemptsLeft }) => {
      if (attemptsLeft > warnedFrom) return vi;
      return attemptsLeft === 0
        ? `${vi} Tài khoản của bạn đã bị tạm khóa ${LOCK_MINUTES} phút.`
        : `${vi} Nhập sai thêm ${attemptsLeft} lần, tài khoản sẽ bị tạm khóa ${LOCK_MINUTES} phút.`;
    },
  );
}

export const accountsRefusals = {
  wrong_credentials: wrongGuess(401, 2, 'The email or password is wrong.', 'Email hoặc mật khẩu không đúng.'),
  code_required: refusal(
    401,
    'Enter the code from your authenticator app.',
    'Nhập mã từ ứng dụng xác thực của bạn.',
  ),
  wrong_code: wrongGuess(
    401,
    2,
    'The code is wrong or was already used.',
    'Mã không đúng hoặc đã được dùng.',
  ),
  wrong_setup_code: refusal(
    422,
    'The code is wrong. Enter the one that the authenticator app shows now.',
    'Mã không đúng. Hãy nhập mã đang hiện trong ứng dụng xác thực.',
  ),
  wrong_password: wrongGuess(403, Infinity, 'The password is wrong.', 'Mật khẩu không đúng.'),
  password_needed: refusal(
    403,
    'Enter your password to make this change.',
    'Hãy nhập mật khẩu để thực hiện thay đổi này.',
  ),
  same_password: refusal(
    400,
    'Choose a password other than your current one.',
    'Hãy chọn mật khẩu khác mật khẩu hiện tại.',
  ),
  password_already_changed: refusal(
    403,
    'You have already changed this password. Your current one is the one that you chose then.',
    'Bạn đã đổi mật khẩu này rồi. Mật khẩu hiện tại là mật khẩu bạn đã chọn khi đó.',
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
  two_step_off: refusal(422, 'Two-step sign-in is off.', 'Xác thực hai bước đang tắt.'),
  two_step_needed: refusal(
    403,
    'Set up two-step sign-in first. Your unit requires it.',
    'Đơn vị của bạn yêu cầu thiết lập xác thực hai bước trước.',
  ),
  last_admin: refusal(
    409,
    'The unit must keep one active admin who has set a password.',
    'Đơn vị phải còn ít nhất một quản trị trụ sở đang hoạt động và đã đặt mật khẩu.',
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
