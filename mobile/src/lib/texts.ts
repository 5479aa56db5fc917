import { formatNumber, type Language } from '@merchant-payments/core';
import { currentLanguage, useLanguage } from './language';

export type Texts<Words> = Record<Language, Words>;

/** English gives the shape, so a text that Vietnamese lacks is a type error. */
export function defineTexts<Words>(texts: { en: Words; vi: NoInfer<Words> }): Texts<Words> {
  return texts;
}

export function useTexts<Words>(texts: Texts<Words>): Words {
  return texts[useLanguage()];
}

/** For code outside components, such as a toast or a notification. */
export function textsNow<Words>(texts: Texts<Words>): Words {
  return texts[currentLanguage()];
}

/** "1 payment" or "1,200 payments". Vietnamese has no plural. */
export function counted(count: number, one: string, many: string): string {
  return `${formatNumber(count, 'en')} ${count === 1 ? one : many}`;
}
