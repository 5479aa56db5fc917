import type { Device } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { navigationTexts } from '@/constants/texts/navigation';
import { profileTexts } from '@/constants/texts/profile';
import { isRefusal } from '@/lib/api/errors';
import { useAction } from '@/lib/api/hooks';
import { invalidate } from '@/lib/api/query-client';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { PasswordSheet } from './PasswordSheet';

interface Props {
  device: Device;
  onClose(): void;
}

export function SignOutDeviceSheet({ device, onClose }: Props): ReactElement {
  const t = useTexts(profileTexts);
  const navigation = useTexts(navigationTexts);
  const signOut = useAction('POST /me/sessions/:id/sign-out');
  const onSettled = async (_: unknown, error: Error | null): Promise<void> => {
    // Not found means that the session has ended by itself meanwhile.
    if (error && !isRefusal(error, 'not_found')) return;
    await invalidate('GET /me/sessions');
    onClose();
    toast.success(t.deviceSignedOut);
  };
  return (
    <PasswordSheet
      danger
      title={device.device ?? t.unknownDevice}
      intro={t.signOutDeviceIntro}
      confirmLabel={navigation.signOut}
      action={signOut}
      onConfirm={(password) =>
        signOut.mutate({ params: { id: device.id }, body: { password } }, { onSettled })
      }
      onClose={onClose}
    />
  );
}
