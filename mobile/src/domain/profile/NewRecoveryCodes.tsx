import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components';
import { profileTexts } from '@/constants/texts/profile';
import { securityTexts } from '@/constants/texts/security';
import { isTransient } from '@/lib/api/errors';
import { useAction } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { RecoveryCodesSheet } from './RecoveryCodesSheet';

export function NewRecoveryCodes({ onClose }: { onClose(): void }): ReactElement {
  const t = useTexts(profileTexts);
  const security = useTexts(securityTexts);
  const format = useFormat();
  const replace = useAction('POST /me/two-step/recovery-codes');
  const { data, error } = replace;
  if (data) return <RecoveryCodesSheet codes={data.recoveryCodes} onClose={onClose} />;
  return (
    <ConfirmSheet
      open
      title={t.recoveryCodes}
      confirmLabel={security.makeCodes}
      busy={replace.isPending}
      error={error ? (isTransient(error) ? security.codesUnknown : format.error(error)) : undefined}
      onConfirm={() => replace.mutate({})}
      onClose={onClose}
    >
      {security.makeCodesIntro}
    </ConfirmSheet>
  );
}
