import { defineTexts } from '@/lib/texts';

export const securityTexts = defineTexts({
  en: {
    confirmIdentity: 'Confirm that it is you',
    confirmIdentityIntro: (email: string, minutes: number) =>
      `This change needs the password of ${email}. After that, you can make such changes for ${minutes} minutes without entering it again.`,
    requiredHint: 'Required by your unit',
    setUpTwoStep: 'Set up two-step sign-in',
    requiredIntro:
      'Your unit requires a code from your phone as well as your password. You need an authenticator app, such as Google Authenticator or Microsoft Authenticator.',
    setUp: 'Set it up',
    codesLeft: (count: number) => (count === 0 ? 'None left. Make new ones' : `${count} left`),
    makeCodes: 'Make new codes',
    makeCodesIntro: 'You get ten new codes, and those that you have now stop working.',
    codesUnknown: 'No answer came, so your earlier codes may have stopped working. Make new ones again.',
    turnOffRequiredIntro:
      'Your unit requires it, so you will set it up again at once, for example on a new phone. Your recovery codes will stop working.',
    withRecoveryCode: 'With a recovery code',
  },
  vi: {
    confirmIdentity: 'Xác nhận đúng là bạn',
    confirmIdentityIntro: (email, minutes) =>
      `Thay đổi này cần mật khẩu của ${email}. Sau khi nhập, bạn có thể thực hiện các thay đổi tương tự trong ${minutes} phút.`,
    requiredHint: 'Đơn vị của bạn bắt buộc dùng',
    setUpTwoStep: 'Thiết lập xác thực hai bước',
    requiredIntro:
      'Ngoài mật khẩu, đơn vị của bạn yêu cầu thêm mã từ điện thoại khi đăng nhập. Bạn cần một ứng dụng xác thực, như Google Authenticator hoặc Microsoft Authenticator.',
    setUp: 'Thiết lập',
    codesLeft: (count) => (count === 0 ? 'Đã hết mã. Hãy tạo mã mới' : `Còn ${count} mã`),
    makeCodes: 'Tạo mã mới',
    makeCodesIntro: 'Bạn sẽ nhận mười mã mới, và các mã hiện có sẽ hết hiệu lực.',
    codesUnknown: 'Không nhận được phản hồi, nên các mã cũ có thể đã hết hiệu lực. Hãy tạo lại mã mới.',
    turnOffRequiredIntro:
      'Đơn vị của bạn bắt buộc xác thực hai bước, nên bạn sẽ thiết lập lại ngay, chẳng hạn trên điện thoại mới. Các mã khôi phục sẽ hết hiệu lực.',
    withRecoveryCode: 'Bằng mã khôi phục',
  },
});
