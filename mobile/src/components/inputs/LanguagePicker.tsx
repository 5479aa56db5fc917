import type { ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { optionsOf } from '@/lib/filters';
import { setLanguage, useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { ChoiceChips } from './ChoiceChips';

// Each in its own words, so that it can be found from the other.
const OPTIONS = optionsOf({ vi: 'Tiếng Việt', en: 'English' });

export function LanguagePicker(): ReactElement {
  const t = useTexts(commonTexts);
  return <ChoiceChips label={t.language} options={OPTIONS} value={useLanguage()} onChange={setLanguage} />;
}
