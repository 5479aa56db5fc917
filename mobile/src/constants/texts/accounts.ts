import { defineTexts } from '@/lib/texts';

export const accountTexts = defineTexts({
  en: {
    signIn: 'Sign in',
    signInHint: 'No account yet? Ask your admin to invite you.',
    email: 'Email',
    emailNeeded: 'Enter your email address.',
    password: 'Password',
    passwordNeeded: 'Enter your password.',
    offline: 'You are offline. Signing in needs a connection.',
    locked: 'Locked after five failed attempts',
    lockedFor: (time: string) => `Try again in ${time} minutes, or reset your password.`,
    arrivals: {
      idle: 'You were signed out after 30 minutes without activity.',
      ended: 'Your session has ended. Sign in again to go on.',
      password_set: 'Your password is saved. Sign in with it now.',
    },

    code: '6-digit code',
    codeHint: 'Enter the code that your authenticator app shows.',
    codeNeeded: 'Enter the code.',
    recoveryCode: 'Recovery code',
    recoveryHint:
      'Enter one of the codes that you saved. If you have none, ask your admin to reset two-step sign-in.',
    useRecoveryCode: 'Use a recovery code',
    useAppCode: 'Use the authenticator app',

    forgotPassword: 'Forgot password?',
    forgotHint: 'Enter your email, and we will send a link to choose a new one.',
    sendLink: 'Send link',
    checkMail: 'Check your mail',
    checkMailHint: (most: number) =>
      `If nothing arrives in a few minutes, look in the spam folder. An address gets at most ${most} links an hour, and only the latest works.`,
    correctEmail: 'Correct the address',
    linkSent: (email: string) => `If ${email} has an account, a link is on its way. It works for 1 hour.`,
    sendAgain: 'Send again',
    sendAgainIn: (time: string) => `Send again in ${time}`,
    backToSignIn: 'Back to sign-in',

    links: {
      invitation: {
        title: 'Welcome',
        hint: (unit: string) => `Choose a password to join ${unit}.`,
        expiredHint: 'An invitation works once, for 7 days. We can mail you a new link.',
      },
      reset: {
        title: 'Reset password',
        hint: (unit: string) => `Choose a new password for ${unit}. This signs you out on every device.`,
        expiredHint: 'A reset link works once, for 1 hour, and only the latest one does.',
      },
    },
    linkExpired: 'This link has expired',
    getNewLink: 'Get a new link',
    newPassword: 'New password',
    passwordHint: (min: number) => `At least ${min} characters. A few unrelated words work well.`,
    tooShort: (min: number) => `Use at least ${min} characters.`,
    tooLong: (max: number) => `Use at most ${max} characters.`,
    savePassword: 'Save password',
  },
  vi: {
    signIn: 'Đăng nhập',
    signInHint: 'Chưa có tài khoản? Hãy nhờ quản trị trụ sở mời bạn.',
    email: 'Email',
    emailNeeded: 'Nhập địa chỉ email của bạn.',
    password: 'Mật khẩu',
    passwordNeeded: 'Nhập mật khẩu của bạn.',
    offline: 'Bạn đang ngoại tuyến. Cần có mạng để đăng nhập.',
    locked: 'Tạm khóa do nhập sai 5 lần',
    lockedFor: (time) => `Thử lại sau ${time} phút, hoặc đặt lại mật khẩu.`,
    arrivals: {
      idle: 'Bạn đã được đăng xuất sau 30 phút không hoạt động.',
      ended: 'Phiên làm việc đã kết thúc. Hãy đăng nhập lại để tiếp tục.',
      password_set: 'Đã lưu mật khẩu. Hãy đăng nhập bằng mật khẩu này.',
    },

    code: 'Mã 6 chữ số',
    codeHint: 'Nhập mã đang hiện trong ứng dụng xác thực của bạn.',
    codeNeeded: 'Hãy nhập mã.',
    recoveryCode: 'Mã khôi phục',
    recoveryHint:
      'Nhập một trong các mã bạn đã lưu. Nếu không còn mã nào, hãy nhờ quản trị trụ sở đặt lại xác thực hai bước.',
    useRecoveryCode: 'Dùng mã khôi phục',
    useAppCode: 'Dùng ứng dụng xác thực',

    forgotPassword: 'Quên mật khẩu?',
    forgotHint: 'Nhập email của bạn để nhận liên kết đặt mật khẩu mới.',
    sendLink: 'Gửi liên kết',
    checkMail: 'Kiểm tra hộp thư',
    checkMailHint: (most) =>
      `Nếu sau vài phút chưa thấy thư, hãy xem trong mục thư rác. Mỗi địa chỉ nhận tối đa ${most} liên kết mỗi giờ, và chỉ liên kết mới nhất dùng được.`,
    correctEmail: 'Sửa địa chỉ',
    linkSent: (email) => `Nếu ${email} có tài khoản, liên kết đang được gửi tới và dùng được trong 1 giờ.`,
    sendAgain: 'Gửi lại',
    sendAgainIn: (time) => `Gửi lại sau ${time}`,
    backToSignIn: 'Quay lại đăng nhập',

    links: {
      invitation: {
        title: 'Chào mừng bạn',
        hint: (unit) => `Đặt mật khẩu để tham gia ${unit}.`,
        expiredHint: 'Lời mời chỉ dùng được một lần, trong 7 ngày. Bạn có thể nhận liên kết mới qua email.',
      },
      reset: {
        title: 'Đặt lại mật khẩu',
        hint: (unit) =>
          `Đặt mật khẩu mới cho tài khoản tại ${unit}. Bạn sẽ được đăng xuất khỏi mọi thiết bị.`,
        expiredHint: 'Chỉ liên kết mới nhất dùng được, một lần và trong 1 giờ.',
      },
    },
    linkExpired: 'Liên kết đã hết hạn',
    getNewLink: 'Nhận liên kết mới',
    newPassword: 'Mật khẩu mới',
    passwordHint: (min) => `Ít nhất ${min} ký tự. Nên dùng vài từ không liên quan đến nhau.`,
    tooShort: (min) => `Cần ít nhất ${min} ký tự.`,
    tooLong: (max) => `Tối đa ${max} ký tự.`,
    savePassword: 'Lưu mật khẩu',
  },
});
