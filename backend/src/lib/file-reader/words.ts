import type { Method, ReportedStatus } from '@merchant-payments/core';
import { wordKey } from './cells';

const MAX_REMEMBERED_SPELLINGS = 1000;

/** The values of a column, each under its own name and its Vietnamese one. */
export class Words<Value extends string> {
  readonly choices: string;
  readonly #byKey = new Map<string, Value>();
  readonly #bySpelling = new Map<string, Value>();

  constructor(vietnamese: Record<Value, string>) {
    const entries = Object.entries(vietnamese) as [Value, string][];
    for (const [value, word] of entries) this.#byKey.set(wordKey(value), value).set(wordKey(word), value);
    this.choices = entries.flat().join(', ');
  }

  /** A file repeats a few spellings millions of times, so each is worked out once. */
  valueOf(text: string): Value | undefined {
    const remembered = this.#bySpelling.get(text);
    if (remembered) return remembered;
    const value = this.#byKey.get(wordKey(text));
    if (value && this.#bySpelling.size < MAX_REMEMBERED_SPELLINGS) this.#bySpelling.set(text, value);
    return value;
  }
}

const FINAL_STATUSES = { success: 'Thành công', failed: 'Thất bại' };

export const BANK_STATUS_WORDS = new Words(FINAL_STATUSES);
export const STATUS_WORDS = new Words<ReportedStatus>({ ...FINAL_STATUSES, pending: 'Đang xử lý' });
export const TYPE_WORDS = new Words({ payment: 'Thanh toán', refund: 'Hoàn tiền' });
export const METHOD_WORDS = new Words<Method>({
  card_intl: 'Thẻ quốc tế',
  atm_domestic: 'ATM nội địa',
  qr: 'Mã QR',
  ewallet: 'Ví điện tử',
});
