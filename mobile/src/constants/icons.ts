import type Ionicons from '@expo/vector-icons/Ionicons';
import type { MenuKey, Method, PaymentStatus } from '@merchant-payments/core';
import type { Tone } from '@/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

/** The outline, and the filled icon that marks the chosen item. */
export const MENU_ICONS: Record<MenuKey, { outline: IconName; filled: IconName }> = {
  dashboard: { outline: 'grid-outline', filled: 'grid' },
  transactions: { outline: 'receipt-outline', filled: 'receipt' },
  payouts: { outline: 'wallet-outline', filled: 'wallet' },
  reconciliation: { outline: 'shield-checkmark-outline', filled: 'shield-checkmark' },
  chat: { outline: 'chatbubbles-outline', filled: 'chatbubbles' },
  refunds: { outline: 'arrow-undo-outline', filled: 'arrow-undo' },
  'daily-summary': { outline: 'calendar-outline', filled: 'calendar' },
  fees: { outline: 'pricetag-outline', filled: 'pricetag' },
  branches: { outline: 'storefront-outline', filled: 'storefront' },
  users: { outline: 'people-outline', filled: 'people' },
  activity: { outline: 'time-outline', filled: 'time' },
  menu: { outline: 'options-outline', filled: 'options' },
  profile: { outline: 'person-circle-outline', filled: 'person-circle' },
};

export const CHARGEBACK_ICON: IconName = 'flag-outline';

export const METHOD_ICONS: Record<Method, IconName> = {
  card_intl: 'globe-outline',
  atm_domestic: 'card-outline',
  qr: 'qr-code-outline',
  ewallet: 'phone-portrait-outline',
};

export const PAYMENT_STATUS_TONES: Record<PaymentStatus, Tone> = {
  pending: 'warning',
  success: 'positive',
  failed: 'negative',
  cancelled: 'neutral',
  partially_refunded: 'warning',
  refunded: 'neutral',
};
