import type { ReactElement } from 'react';
import { profileTexts } from '@/constants/texts/profile';
import { securityTexts } from '@/constants/texts/security';
import { termTexts } from '@/constants/texts/terms';
import { useAction } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { PasswordSheet } from './PasswordSheet';

export function TwoStepOffSheet({
  isRequired,
  onClose,
}: {
  isRequired: boolean;
  onClose(): void;
}): ReactElement {
  const t = useTexts(profileTexts);
  const security = useTexts(securityTexts);
  const terms = useTexts(termTexts);
  const disable = useAction('POST /me/two-step/disable', ['GET /me', 'GET /me/sessions']);
  const onSuccess = (): void => {
    onClose();
    toast.success(t.turnedOff);
  };
  return (
    <PasswordSheet
      danger
      title={terms.twoStep}
      intro={isRequired ? security.turnOffRequiredIntro : t.turnOffIntro}
      confirmLabel={t.turnOff}
      action={disable}
      onConfirm={(password) => disable.mutate({ body: { password } }, { onSuccess })}
      onClose={onClose}
    />
  );
}
