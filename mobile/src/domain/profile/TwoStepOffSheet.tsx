import type { ReactElement } from 'react';
import { accountTexts } from '@/constants/texts/accounts';
import { profileTexts } from '@/constants/texts/profile';
import { useAction } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { PasswordSheet } from './PasswordSheet';

export function TwoStepOffSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTexts(profileTexts);
  const { twoStep } = useTexts(accountTexts);
  const disable = useAction('POST /me/two-step/disable', ['GET /me', 'GET /me/sessions']);
  const onSuccess = (): void => {
    onClose();
    toast.success(t.turnedOff);
  };
  return (
    <PasswordSheet
      danger
      title={twoStep}
      intro={t.turnOffIntro}
      confirmLabel={t.turnOff}
      action={disable}
      onConfirm={(password) => disable.mutate({ body: { password } }, { onSuccess })}
      onClose={onClose}
    />
  );
}
