import { MINUTE_MS, RECENT_PASSWORD_MS } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { profileTexts } from '@/constants/texts/profile';
import { securityTexts } from '@/constants/texts/security';
import { answerPasswordRequests } from '@/domain/accounts/password-request';
import { useAction } from '@/lib/api/hooks';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { PasswordSheet } from './PasswordSheet';

/** Opens over any form whose change the server takes only with a recent password. */
export function PasswordAgainSheet(): ReactElement {
  const t = useTexts(profileTexts);
  const security = useTexts(securityTexts);
  const { email } = useUser();
  const confirm = useAction('POST /auth/confirm');
  return (
    <PasswordSheet
      title={security.confirmIdentity}
      intro={security.confirmIdentityIntro(email, RECENT_PASSWORD_MS / MINUTE_MS)}
      confirmLabel={t.next}
      action={confirm}
      onConfirm={(password) =>
        confirm.mutate({ body: { password } }, { onSuccess: () => answerPasswordRequests(true) })
      }
      onClose={() => answerPasswordRequests(false)}
    />
  );
}
