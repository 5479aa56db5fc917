import type { Language } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { optionsOf } from '@/lib/filters';
import { setLanguage, useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { ChoiceChips } from './ChoiceChips';

// Each in its own words, so that it can be found from the other.
const OPTIONS = optionsOf({ vi: 'Tiếng Việt', en: 'English' });

/** Without them, it chooses the app's own language. */
interface Props {
  label?: string;
  value?: Language;
  onChange?(language: Language): void;
}

export function LanguagePicker({ label, value, onChange = setLanguage }: Props): ReactElement {
  const t = useTexts(commonTexts);
  const ofApp = useLanguage();
  return (
    <ChoiceChips label={label ?? t.language} options={OPTIONS} value={value ?? ofApp} onChange={onChange} />
  );
}
