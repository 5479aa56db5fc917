import type { ReactElement } from 'react';
import { Button, CentredCard, Text } from '@/components';
import { securityTexts } from '@/constants/texts/security';
import { SignOutButton } from '@/domain/accounts/SignOutButton';
import { useCall } from '@/lib/api/hooks';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { TwoStepSetup } from './TwoStepSetup';

interface Props {
  isSettingUp: boolean;
  onSettingUp(isSettingUp: boolean): void;
}

/** All that a user sees while their unit requires two-step sign-in and they have none. */
export function RequiredTwoStep({ isSettingUp, onSettingUp }: Props): ReactElement {
  const t = useTexts(securityTexts);
  const { email } = useUser();
  // Its reply tells the whole app when the need has passed.
  useCall('GET /me', {}, { background: true });
  return (
    <CentredCard title={t.setUpTwoStep} subtitle={email}>
      <Text>{t.requiredIntro}</Text>
      <Button icon="shield-checkmark-outline" label={t.setUp} onPress={() => onSettingUp(true)} />
      <SignOutButton />
      {isSettingUp && <TwoStepSetup onClose={() => onSettingUp(false)} />}
    </CentredCard>
  );
}
