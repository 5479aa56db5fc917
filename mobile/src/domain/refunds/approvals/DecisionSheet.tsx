import type { ReactElement, ReactNode } from 'react';
import { Button, Notice, Sheet } from '@/components';
import { useOnline } from '@/lib/connection';
import type { Decision } from './use-decision';

interface Props {
  title: string;
  /** Stays in sight with the button and any failure, however long the rest is. */
  field?: ReactNode;
  label: string;
  danger?: boolean;
  decision: Decision;
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

export function DecisionSheet({ field, label, danger, decision, onConfirm, ...sheet }: Props): ReactElement {
  const online = useOnline();
  const footer = (
    <>
      {field}
      {!!decision.failure && <Notice tone="negative" text={decision.failure} />}
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={label}
        busy={decision.isSending}
        disabled={!online}
        onPress={onConfirm}
      />
    </>
  );
  return <Sheet {...sheet} open footer={footer} />;
}
