import { DAY_MS, LINK_LIFETIME_MS } from '@merchant-payments/core';
import { type Mail, paragraphs } from '@/lib/mail/queue';

// Each mail is in both languages, since its reader may never have opened the app to choose one.
// They are plain text and hold nothing that a merchant typed, so none can be made to carry another's message.

export function invitationMail(url: string, unitName: string): Mail {
  return {
    subject: 'Lời mời dùng Merchant Payments / Your invitation to Merchant Payments',
    text: paragraphs(
      'Mở liên kết này để đặt mật khẩu cho tài khoản của bạn:\nOpen this link to choose the password of your account:',
      url,
      `${unitName} mời bạn dùng Merchant Payments để theo dõi giao dịch, hoàn tiền và quyết toán. Liên kết dùng được một lần, trong 7 ngày.`,
      `${unitName} invites you to Merchant Payments, to follow payments, refunds and payouts. The link works once, for 7 days.`,
    ),
    usefulForMs: LINK_LIFETIME_MS.invitation,
  };
}

export function resetMail(url: string): Mail {
  return {
    subject: 'Đặt lại mật khẩu Merchant Payments / Reset your Merchant Payments password',
    text: paragraphs(
      'Mở liên kết này để đặt mật khẩu mới:\nOpen this link to choose a new password:',
      url,
      'Liên kết dùng được một lần, trong 1 giờ. Nếu bạn không yêu cầu, hãy bỏ qua thư này: mật khẩu của bạn không thay đổi.',
      'The link works once, for 1 hour. If you did not ask for it, ignore this mail: your password stays as it is.',
    ),
    usefulForMs: LINK_LIFETIME_MS.reset,
  };
}

const NOTICES = {
  password_changed: ['Mật khẩu của bạn đã được đổi', 'Your password was changed'],
  email_changed: ['Email đăng nhập của bạn đã được đổi', 'Your sign-in email was changed'],
  two_step_enabled: ['Xác thực hai bước đã được bật', 'Two-step sign-in was turned on'],
  two_step_disabled: ['Xác thực hai bước đã được tắt', 'Two-step sign-in was turned off'],
} as const;

export function noticeMail(event: keyof typeof NOTICES): Mail {
  const [vi, en] = NOTICES[event];
  return {
    subject: `${vi} / ${en}`,
    text: paragraphs(
      `${vi} trên Merchant Payments. Nếu bạn không biết về thay đổi này, hãy báo ngay cho quản trị viên của đơn vị.`,
      `${en} in Merchant Payments. If you did not expect this, tell your unit’s admin at once.`,
    ),
    usefulForMs: DAY_MS,
  };
}
