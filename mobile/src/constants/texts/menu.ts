import { defineTexts } from '@/lib/texts';

export const menuTexts = defineTexts({
  en: {
    subtitle: (pinned: number, most: number) => `${pinned} of ${most} pinned to the dashboard`,
    hint: 'Drag an item, or use its arrows, to move it. The first five are always in sight, on a phone too. The star pins an item to the dashboard.',
    offline: 'The menu can be changed when the connection is back.',
    pin: (name: string) => `Pin ${name}`,
    moveUp: (name: string) => `Move ${name} up`,
    moveDown: (name: string) => `Move ${name} down`,
    notSaved: (cause: string) => `The change was not saved. ${cause}`,
  },
  vi: {
    subtitle: (pinned, most) => `Đã ghim ${pinned}/${most} mục vào Tổng quan`,
    hint: 'Kéo hoặc dùng mũi tên để sắp xếp. Năm mục đầu luôn hiện sẵn, kể cả trên điện thoại. Nhấn ngôi sao để ghim một mục vào Tổng quan.',
    offline: 'Bạn có thể thay đổi menu khi có mạng trở lại.',
    pin: (name) => `Ghim ${name}`,
    moveUp: (name) => `Chuyển ${name} lên`,
    moveDown: (name) => `Chuyển ${name} xuống`,
    notSaved: (cause) => `Chưa lưu được thay đổi. ${cause}`,
  },
});
