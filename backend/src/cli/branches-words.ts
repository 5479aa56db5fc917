import { LANGUAGES, type Method, WORDS } from '@merchant-payments/core';
import { meaningAmong } from '@/lib/file-reader/language/spelling';
import { FLAGS } from '@/lib/file-reader/language/vocabulary';

/** What each column may go by besides its own name. Case, accents and signs such as % do not matter. */
export const BRANCH_HEADINGS = {
  mid: ['Merchant ID', 'Mã MID', 'Mã merchant'],
  name: ['Branch', 'Branch name', 'Tên', 'Chi nhánh', 'Tên chi nhánh', 'Tên cửa hàng'],
  head_office: ['Is head office', 'Trụ sở', 'Trụ sở chính'],
  bank: ['Bank name', 'Ngân hàng', 'Tên ngân hàng'],
  bank_account: ['Account', 'Account number', 'Tài khoản', 'Số tài khoản', 'Số TK', 'STK'],
  account_holder: ['Holder', 'Account name', 'Chủ tài khoản', 'Tên tài khoản', 'Người thụ hưởng'],
  method: ['Payment method', 'Phương thức', 'Phương thức thanh toán'],
  rate: ['rate_permille', 'rate_percent', 'Fee rate', 'Tỷ lệ', 'Tỉ lệ', 'Tỷ lệ phí', 'Tỉ lệ phí'],
  fixed_fee: ['Fixed', 'Fixed fee (VND)', 'Phí cố định', 'Phí cố định (VND)', 'Phí cố định (đ)'],
  vat: ['vat_percent', 'VAT rate', 'Thuế', 'Thuế suất', 'Thuế GTGT', 'Thuế VAT', 'Thuế suất GTGT'],
  valid_from: ['From', 'Start date', 'Từ ngày', 'Ngày áp dụng', 'Áp dụng từ', 'Ngày hiệu lực'],
};
export type BranchColumn = keyof typeof BRANCH_HEADINGS;

export const ALL_METHODS = 'all';

const namesOf = (method: Method): string[] => LANGUAGES.map((language) => WORDS[language].methods[method]);

/** Not the brands that a payments file may name, since a price for Visa alone is no price for every card. */
export const methodOf = meaningAmong<Method | typeof ALL_METHODS>({
  card_intl: namesOf('card_intl'),
  atm_domestic: [...namesOf('atm_domestic'), 'ATM', 'ATM nội địa', 'Thẻ nội địa'],
  qr: namesOf('qr'),
  ewallet: namesOf('ewallet'),
  [ALL_METHODS]: ['All methods', 'Tất cả'],
});

export const flagOf = meaningAmong(FLAGS);
