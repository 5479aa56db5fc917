import type { StatementStatus } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { useTexts } from '@/lib/texts';
import type { Tone } from '@/themes';

const TONES: Record<StatementStatus, Tone> = {
  issued: 'warning',
  answered: 'warning',
  disputed: 'negative',
  confirmed: 'positive',
};

export function StatementBadge({ status }: { status: StatementStatus }): ReactElement {
  return <StatusBadge label={useTexts(statementTexts).statuses[status]} tone={TONES[status]} />;
}
