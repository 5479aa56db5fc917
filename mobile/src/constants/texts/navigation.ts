import type { MenuKey } from '@merchant-payments/core';
import type { InnerScreen } from '@/lib/address';
import { defineTexts } from '@/lib/texts';

export const navigationTexts = defineTexts({
  en: {
    screens: {
      dashboard: 'Dashboard',
      transactions: 'Transactions',
      payouts: 'Payouts',
      reconciliation: 'Reconciliation',
      chat: 'Live chat',
      refunds: 'Refunds',
      chargebacks: 'Chargebacks',
      'daily-summary': 'Daily summary',
      fees: 'Fee rules',
      branches: 'Branches',
      users: 'Users',
      activity: 'Activity log',
      menu: 'Menu settings',
      profile: 'Profile',
    } satisfies Record<MenuKey | InnerScreen, string>,
    /** Where a name is too long for a tab. */
    short: {
      reconciliation: 'Reconcile',
      chat: 'Chat',
      'daily-summary': 'Daily',
      activity: 'Activity',
      menu: 'Menu',
    },
    mainMenu: 'Main menu',
    more: 'More',
    openPanel: 'Account and more',
    waiting: (count: number) => `${count} waiting`,
    signOut: 'Sign out',
  },
  vi: {
    screens: {
      dashboard: 'Tổng quan',
      transactions: 'Giao dịch',
      payouts: 'Quyết toán',
      reconciliation: 'Đối soát',
      chat: 'Hỗ trợ trực tuyến',
      refunds: 'Hoàn tiền',
      chargebacks: 'Đòi bồi hoàn',
      'daily-summary': 'Tổng hợp ngày',
      fees: 'Biểu phí',
      branches: 'Chi nhánh',
      users: 'Người dùng',
      activity: 'Nhật ký hoạt động',
      menu: 'Cài đặt menu',
      profile: 'Tài khoản',
    },
    short: {
      reconciliation: 'Đối soát',
      chat: 'Hỗ trợ',
      'daily-summary': 'Theo ngày',
      activity: 'Nhật ký',
      menu: 'Menu',
    },
    mainMenu: 'Menu chính',
    more: 'Thêm',
    openPanel: 'Tài khoản và mục khác',
    waiting: (count) => `${count} mục đang chờ`,
    signOut: 'Đăng xuất',
  },
});
