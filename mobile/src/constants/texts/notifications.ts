import { defineTexts } from '@/lib/texts';

export const notificationTexts = defineTexts({
  en: {
    title: 'Notifications',
    chatReply: 'Support has replied',
    kinds: { refunds: 'Refund results', chat: 'Chat replies' },
    hints: {
      refunds: 'When a refund needs your approval, or one of yours is decided or answered by the bank',
      chat: 'When support writes to you',
    },
    whileOpen: 'They arrive on this device only, and only while the app is open.',
    blocked: 'Notifications are blocked in this device’s settings, so the menu shows a badge instead.',
  },
  vi: {
    title: 'Thông báo',
    chatReply: 'Bộ phận hỗ trợ đã trả lời',
    kinds: { refunds: 'Kết quả hoàn tiền', chat: 'Tin nhắn hỗ trợ' },
    hints: {
      refunds: 'Khi có khoản hoàn chờ bạn duyệt, hoặc yêu cầu hoàn tiền của bạn có kết quả',
      chat: 'Khi bộ phận hỗ trợ nhắn cho bạn',
    },
    whileOpen: 'Thông báo chỉ đến trên thiết bị này, và chỉ khi ứng dụng đang mở.',
    blocked: 'Thông báo đang bị chặn trong cài đặt của thiết bị, nên menu sẽ hiện số đếm thay thế.',
  },
});
