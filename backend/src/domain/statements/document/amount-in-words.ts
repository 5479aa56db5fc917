import type { Language } from '@merchant-payments/core';
import { toCardinal } from 'n2words/en-GB';
import { doReadNumber, ReadingConfig } from 'read-vietnamese-number';

const AS_ON_VOUCHERS = Object.assign(new ReadingConfig(), {
  unit: ['đồng'],
  units: [[], ['nghìn'], ['triệu'], ['tỷ']],
});

// n2words has Vietnamese too, but leaves out the "không trăm" that vouchers need, and misreads sums past 1,000 tỷ.
const READERS: Record<Language, (amount: number) => string> = {
  en: (amount) => `${toCardinal(amount)} Vietnamese dong`,
  vi: (amount) => doReadNumber(String(amount), AS_ON_VOUCHERS),
};

export function amountInWords(amount: number, language: Language): string {
  return READERS[language](amount).replace(/^./, (first) => first.toUpperCase());
}
