import type { Account } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Card, type Loadable, Loaded, Row, SkeletonRows, StatusBadge } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { profileTexts } from '@/constants/texts/profile';
import { securityTexts } from '@/constants/texts/security';
import { termTexts } from '@/constants/texts/terms';
import { useTexts } from '@/lib/texts';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { NewRecoveryCodes } from './NewRecoveryCodes';
import { TwoStepOffSheet } from './TwoStepOffSheet';
import { TwoStepSetup } from './TwoStepSetup';

export function SecurityCard({ account }: { account: Loadable<Account> }): ReactElement {
  const t = useTexts(profileTexts);
  const security = useTexts(securityTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const [open, setOpen] = useState<'password' | 'setup' | 'off' | 'codes'>();
  const close = (): void => setOpen(undefined);
  return (
    <Card flush title={t.security}>
      <Row
        icon="key-outline"
        title={t.changePassword}
        subtitle={t.changePasswordHint}
        onPress={() => setOpen('password')}
      />
      <Loaded query={account} skeleton={<SkeletonRows count={1} />}>
        {({ twoStepEnabled: isOn, twoStepRequired, recoveryCodesLeft }) => (
          <>
            <Row
              icon="shield-checkmark-outline"
              title={terms.twoStep}
              subtitle={twoStepRequired ? security.requiredHint : t.twoStepHint}
              value={
                <StatusBadge label={isOn ? common.on : common.off} tone={isOn ? 'positive' : 'neutral'} />
              }
              onPress={() => setOpen(isOn ? 'off' : 'setup')}
            />
            {isOn && (
              <Row
                icon="document-text-outline"
                title={t.recoveryCodes}
                subtitle={security.codesLeft(recoveryCodesLeft)}
                onPress={() => setOpen('codes')}
              />
            )}
          </>
        )}
      </Loaded>
      {/* Mounted only while open, so that no password outlives its sheet. */}
      {open === 'password' && <ChangePasswordSheet onClose={close} />}
      {open === 'setup' && <TwoStepSetup onClose={close} />}
      {open === 'off' && <TwoStepOffSheet isRequired={!!account.data?.twoStepRequired} onClose={close} />}
      {open === 'codes' && <NewRecoveryCodes onClose={close} />}
    </Card>
  );
}
