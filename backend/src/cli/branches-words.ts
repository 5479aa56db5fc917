import { LANGUAGES, type Method, METHODS, WORDS } from '@merchant-payments/core';
import { wordKey } from '@/lib/file-reader/cells';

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

function meanings<Meaning extends string>(words: [Meaning, string[]][]): Map<string, Meaning> {
  return new Map(words.flatMap(([meaning, list]) => list.map((word) => [wordKey(word), meaning])));
}

export const ALL_METHODS = 'all';

/** Not the brands that a payments file may name, since a price for Visa alone is no price for every card. */
export const METHOD_OF_WORD = meanings<Method | typeof ALL_METHODS>([
  ...METHODS.map((method): [Method, string[]] => [
    method,
    [method, ...LANGUAGES.map((language) => WORDS[language].methods[method])],
  ]),
  ['atm_domestic', ['ATM', 'ATM nội địa', 'Thẻ nội địa']],
  [ALL_METHODS, ['All', 'All methods', 'Tất cả']],
]);

export const HEAD_OFFICE_WORDS = meanings([
  ['yes', ['Yes', 'Y', 'True', '1', 'X', 'Có']],
  ['no', ['No', 'N', 'False', '0', 'Không']],
]);
