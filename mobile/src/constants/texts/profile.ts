import { defineTexts } from '@/lib/texts';

export const profileTexts = defineTexts({
  en: {
    subtitle: 'Your account, and how it is protected',
    unit: 'Unit',
    guide: 'User guide',
    guideHint: 'In Vietnamese, with pictures',

    security: 'Security',
    changePassword: 'Change password',
    changePasswordHint: 'Signs out your other devices',
    currentPassword: 'Current password',
    passwordChanged: 'Password changed. Your other devices are signed out.',

    twoStepHint: 'A code from your phone',
    twoStepIntro:
      'Signing in will take a code from an authenticator app as well as your password. Enter your password to begin.',
    next: 'Continue',
    scan: 'Scan this with an authenticator app, then enter the code that it shows.',
    qrCode: 'QR code for the authenticator app',
    orTypeKey: 'Or enter this key by hand',
    setupKey: 'Setup key',
    turnOn: 'Turn on',
    recoveryCodes: 'Recovery codes',
    recoveryIntro:
      'Two-step sign-in is on. If you lose your phone, each of these codes signs you in once. Keep them somewhere safe: they are not shown again.',
    copyCodes: 'Copy codes',
    saveCodesFirst: 'Save these codes first, then confirm below.',
    codesSaved: 'I have saved them',
    turnOffIntro: 'Your password alone will be enough to sign in, and your recovery codes will stop working.',
    turnOff: 'Turn off',
    turnedOff: 'Two-step sign-in is off.',

    devices: 'Signed-in devices',
    unknownDevice: 'Unknown device',
    thisDevice: 'This device',
    lastActive: (time: string) => `Active ${time}`,
    signOutDevice: (device: string) => `Sign out ${device}`,
    signOutDeviceIntro: 'Enter your password to end the session on that device.',
    deviceSignedOut: 'That device is signed out.',
    showMore: 'Show more',

    recentSignIns: 'Recent sign-ins',
    signInFailed: 'Failed',
    notYou: 'If one of these was not you, change your password.',
  },
  vi: {
    subtitle: 'Thông tin và bảo mật tài khoản của bạn',
    unit: 'Đơn vị',
    guide: 'Hướng dẫn sử dụng',
    guideHint: 'Cách làm từng việc, có hình minh họa',

    security: 'Bảo mật',
    changePassword: 'Đổi mật khẩu',
    changePasswordHint: 'Đăng xuất các thiết bị khác',
    currentPassword: 'Mật khẩu hiện tại',
    passwordChanged: 'Đã đổi mật khẩu. Các thiết bị khác đã được đăng xuất.',

    twoStepHint: 'Mã từ điện thoại',
    twoStepIntro:
      'Khi đăng nhập, ngoài mật khẩu bạn sẽ cần thêm mã từ ứng dụng xác thực. Nhập mật khẩu để bắt đầu.',
    next: 'Tiếp tục',
    scan: 'Quét mã này bằng ứng dụng xác thực, rồi nhập mã mà ứng dụng hiển thị.',
    qrCode: 'Mã QR cho ứng dụng xác thực',
    orTypeKey: 'Hoặc nhập khóa này',
    setupKey: 'Khóa thiết lập',
    turnOn: 'Bật',
    recoveryCodes: 'Mã khôi phục',
    recoveryIntro:
      'Đã bật xác thực hai bước. Nếu mất điện thoại, mỗi mã dưới đây dùng để đăng nhập được một lần. Hãy cất ở nơi an toàn vì mã sẽ không hiện lại.',
    copyCodes: 'Sao chép các mã',
    saveCodesFirst: 'Hãy lưu các mã này, rồi xác nhận bên dưới.',
    codesSaved: 'Tôi đã lưu các mã',
    turnOffIntro: 'Chỉ cần mật khẩu là đăng nhập được, và các mã khôi phục sẽ hết hiệu lực.',
    turnOff: 'Tắt xác thực hai bước',
    turnedOff: 'Đã tắt xác thực hai bước.',

    devices: 'Thiết bị đang đăng nhập',
    unknownDevice: 'Thiết bị không rõ',
    thisDevice: 'Máy này',
    lastActive: (time) => `Hoạt động ${time}`,
    signOutDevice: (device) => `Đăng xuất ${device}`,
    signOutDeviceIntro: 'Nhập mật khẩu để kết thúc phiên làm việc trên thiết bị đó.',
    deviceSignedOut: 'Đã đăng xuất thiết bị đó.',
    showMore: 'Xem thêm',

    recentSignIns: 'Đăng nhập gần đây',
    signInFailed: 'Thất bại',
    notYou: 'Nếu có lần nào không phải của bạn, hãy đổi mật khẩu.',
  },
});
