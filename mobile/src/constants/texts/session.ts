import { defineTexts } from '@/lib/texts';

export const sessionTexts = defineTexts({
  en: {
    stillThere: 'Are you still there?',
    idleWarning: 'To keep this account safe while nobody is using it, you will be signed out in:',
    stay: 'Stay signed in',
    unsentWarning:
      'A message or refund on this device is not confirmed yet. Signing out discards the copy kept here.',
  },
  vi: {
    stillThere: 'Bạn còn ở đó không?',
    idleWarning: 'Để bảo vệ tài khoản khi không có ai sử dụng, bạn sẽ được đăng xuất sau:',
    stay: 'Tiếp tục làm việc',
    unsentWarning:
      'Thiết bị này có tin nhắn hoặc yêu cầu hoàn tiền chưa được xác nhận. Đăng xuất sẽ xóa bản lưu tại đây.',
  },
});
