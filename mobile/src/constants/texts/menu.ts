import { defineTexts } from '@/lib/texts';

export const menuTexts = defineTexts({
  en: {
    subtitle: (pinned: number, most: number) => `${pinned} of ${most} pinned to the dashboard`,
    hint: 'Drag an item, or use its arrows. On a phone, the first five are the tabs.',
    offline: 'The menu can be changed when the connection is back.',
    pin: (name: string) => `Pin ${name}`,
    moveUp: (name: string) => `Move ${name} up`,
    moveDown: (name: string) => `Move ${name} down`,
    notSaved: (cause: string) => `The change was not saved. ${cause}`,
  },
  vi: {
    subtitle: (pinned, most) => `Đã ghim ${pinned}/${most} mục vào Tổng quan`,
    hint: 'Kéo một mục, hoặc dùng nút mũi tên. Trên điện thoại, năm mục đầu nằm ở thanh dưới.',
    offline: 'Bạn có thể thay đổi menu khi có mạng trở lại.',
    pin: (name) => `Ghim ${name}`,
    moveUp: (name) => `Chuyển ${name} lên`,
    moveDown: (name) => `Chuyển ${name} xuống`,
    notSaved: (cause) => `Chưa lưu được thay đổi. ${cause}`,
  },
});
