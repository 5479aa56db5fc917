import { RESOLVING_ROLES } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components';
import { caseTexts } from '@/constants/texts/discrepancy-cases';
import { useOnline } from '@/lib/connection';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import type { RemarkPurpose } from './RemarkSheet';

interface Props {
  isResolved?: boolean;
  disabled?: boolean;
  onPress(purpose: RemarkPurpose): void;
}

export function useMayResolve(): boolean {
  return RESOLVING_ROLES.includes(useUser().role);
}

export function RemarkButtons({ isResolved, onPress, ...props }: Props): ReactElement {
  const t = useTexts(caseTexts);
  const mayResolve = useMayResolve();
  const disabled = !useOnline() || props.disabled;
  return (
    <ButtonRow>
      {!isResolved && mayResolve && (
        <Button kind="outline" label={t.resolve} disabled={disabled} onPress={() => onPress('resolve')} />
      )}
      <Button
        kind={isResolved ? 'outline' : 'primary'}
        label={isResolved ? t.addComment : t.send}
        disabled={disabled}
        onPress={() => onPress('comment')}
      />
    </ButtonRow>
  );
}
