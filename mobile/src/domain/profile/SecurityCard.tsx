import type { Account } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Card, type Loadable, Loaded, Row, SkeletonRows, StatusBadge } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { profileTexts } from '@/constants/texts/profile';
import { termTexts } from '@/constants/texts/terms';
import { useTexts } from '@/lib/texts';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { TwoStepOffSheet } from './TwoStepOffSheet';
import { TwoStepSetup } from './TwoStepSetup';

export function SecurityCard({ account }: { account: Loadable<Account> }): ReactElement {
  const t = useTexts(profileTexts);
  const common = useTexts(commonTexts);
  const terms = useTexts(termTexts);
  const [open, setOpen] = useState<'password' | 'setup' | 'off'>();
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
        {({ twoStepEnabled: isOn }) => (
          <Row
            icon="shield-checkmark-outline"
            title={terms.twoStep}
            subtitle={t.twoStepHint}
            value={<StatusBadge label={isOn ? common.on : common.off} tone={isOn ? 'positive' : 'neutral'} />}
            onPress={() => setOpen(isOn ? 'off' : 'setup')}
          />
        )}
      </Loaded>
      {/* Mounted only while open, so that no password outlives its sheet. */}
      {open === 'password' && <ChangePasswordSheet onClose={close} />}
      {open === 'setup' && <TwoStepSetup onClose={close} />}
      {open === 'off' && <TwoStepOffSheet onClose={close} />}
    </Card>
  );
}
