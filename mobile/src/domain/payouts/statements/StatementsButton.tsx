import type { ReactElement } from 'react';
import { HeaderAction } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { useCall } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { useMayAnswer } from './AnswerButtons';

/** It marks the latest statement alone, so that months that were signed on paper do not pile up. */
export function StatementsButton({ onPress }: { onPress(): void }): ReactElement {
  const t = useTexts(statementTexts);
  const { data } = useCall(
    'GET /statements',
    { query: { limit: 1 } },
    { enabled: useMayAnswer(), background: true },
  );
  const waiting = data?.items.filter(({ status }) => status === 'issued' || status === 'answered');
  return (
    <HeaderAction
      icon="document-text-outline"
      label={t.statements}
      count={waiting?.length}
      onPress={onPress}
    />
  );
}
