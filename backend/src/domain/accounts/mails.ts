import { DAY_MS, LINK_LIFETIME_MS, vietnamTime } from '@merchant-payments/core';
import { type Mail, paragraphs } from '@/lib/mail/queue';
import type { Client } from './client';

// Each mail is in both languages, since its reader may never have opened the app to choose one.
// They are plain text and hold nothing that a merchant typed but email addresses, so none can be made to carry another's message.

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
  recovery_codes_replaced: ['Mã khôi phục mới đã được tạo', 'New recovery codes were made'],
} as const;

export function noticeMail(event: keyof typeof NOTICES): Mail {
  const [vi, en] = NOTICES[event];
  return {
    subject: `${vi} / ${en}`,
    text: paragraphs(
      `${vi} trên Merchant Payments. Nếu bạn không biết về thay đổi này, hãy báo ngay cho quản trị trụ sở của đơn vị.`,
      `${en} in Merchant Payments. If you did not expect this, tell your unit’s admin at once.`,
    ),
    usefulForMs: DAY_MS,
  };
}

export function newAddressMail(publicUrl: string): Mail {
  return {
    subject: 'Địa chỉ này giờ là email đăng nhập của bạn / This address is now your sign-in email',
    text: paragraphs(
      'Quản trị trụ sở của đơn vị đã đổi email đăng nhập Merchant Payments của bạn sang địa chỉ này. Mật khẩu không đổi. Nếu chưa biết mật khẩu, hãy chọn “Quên mật khẩu” ở trang đăng nhập.',
      'Your unit’s admin made this address your sign-in email for Merchant Payments. The password has not changed. If you do not know it, choose “Forgot password” on the sign-in page.',
      publicUrl,
    ),
    usefulForMs: DAY_MS,
  };
}

/** `byEmail` is undefined where the provider did it. */
export function newAdminMail(email: string, byEmail: string | undefined): Mail {
  return {
    subject: 'Đơn vị của bạn có quản trị trụ sở mới / Your unit has a new admin',
    text: paragraphs(
      `${byEmail ?? 'Nhà cung cấp'} đã cấp quyền quản trị trụ sở trên Merchant Payments cho ${email}. Quản trị trụ sở có thể hoàn tiền và quản lý người dùng. Nếu bạn không biết về việc này, hãy vô hiệu hóa tài khoản đó ngay trong mục Người dùng.`,
      `${byEmail ?? 'The payment provider'} made ${email} an admin in Merchant Payments. An admin can refund and manage users. If you did not expect this, deactivate that account in Users at once.`,
    ),
    usefulForMs: DAY_MS,
  };
}

export function newDeviceMail({ device, address }: Client, at: Date): Mail {
  const time = `${vietnamTime(at)} (UTC+7)`;
  return {
    subject: 'Đăng nhập trên thiết bị mới / A sign-in on a new device',
    text: paragraphs(
      'Tài khoản Merchant Payments của bạn vừa đăng nhập trên một thiết bị mới:\nYour Merchant Payments account was signed in on a new device:',
      [device, address, time].filter(Boolean).join('\n'),
      'Nếu không phải bạn, hãy đổi mật khẩu ngay trong mục Tài khoản. Khi đó mọi thiết bị khác sẽ bị đăng xuất.',
      'If this was not you, change your password in Profile at once. That signs every other device out.',
    ),
    usefulForMs: DAY_MS,
  };
}
