import { defineTexts } from '@/lib/texts';

export const accountTexts = defineTexts({
  en: {
    signIn: 'Sign in',
    signInHint: 'Use the account that your payment provider gave you.',
    email: 'Email',
    password: 'Password',
    forgotPassword: 'Forgot password?',
  },
  vi: {
    signIn: 'Đăng nhập',
    signInHint: 'Dùng tài khoản do cổng thanh toán cấp cho bạn.',
    email: 'Email',
    password: 'Mật khẩu',
    forgotPassword: 'Quên mật khẩu?',
  },
});
