import { defineTexts } from '@/lib/texts';

export const menuTexts = defineTexts({
  en: {
    subtitle: (pinned: number, most: number) => `${pinned} of ${most} pinned to the dashboard`,
    hint: 'Drag or use the arrows to reorder, and the star to pin. The first five are a phone’s tabs.',
    offline: 'The menu can be changed when the connection is back.',
    pin: (name: string) => `Pin ${name}`,
    moveUp: (name: string) => `Move ${name} up`,
    moveDown: (name: string) => `Move ${name} down`,
    notSaved: (cause: string) => `The change was not saved. ${cause}`,
  },
  vi: {
    subtitle: (pinned, most) => `Đã ghim ${pinned}/${most} mục vào Tổng quan`,
    hint: 'Kéo hoặc dùng mũi tên để sắp xếp, bấm ngôi sao để ghim. Năm mục đầu nằm ở thanh dưới của điện thoại.',
    offline: 'Bạn có thể thay đổi menu khi có mạng trở lại.',
    pin: (name) => `Ghim ${name}`,
    moveUp: (name) => `Chuyển ${name} lên`,
    moveDown: (name) => `Chuyển ${name} xuống`,
    notSaved: (cause) => `Chưa lưu được thay đổi. ${cause}`,
  },
});
