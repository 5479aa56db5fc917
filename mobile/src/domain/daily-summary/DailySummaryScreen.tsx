import type { ReactElement } from 'react';
import { Screen } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { useTexts } from '@/lib/texts';

export default function DailySummaryScreen(): ReactElement {
  return <Screen title={useTexts(navigationTexts).screens['daily-summary']}>{null}</Screen>;
}
