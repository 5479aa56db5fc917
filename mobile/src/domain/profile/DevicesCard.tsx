import type { Device } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, Card, Loaded, Row, SkeletonRows, StatusBadge } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { profileTexts } from '@/constants/texts/profile';
import { usePagedCall } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { deviceIcon } from './device-icon';
import { SignOutDeviceSheet } from './SignOutDeviceSheet';

export function DevicesCard(): ReactElement {
  const t = useTexts(profileTexts);
  const devices = usePagedCall('GET /me/sessions', { query: { limit: 10 } });
  const [leaving, setLeaving] = useState<Device>();
  return (
    <Card flush title={t.devices}>
      <Loaded query={devices} skeleton={<SkeletonRows count={1} />}>
        {() =>
          devices.items.map((device) => (
            <DeviceRow key={device.id} device={device} onSignOut={() => setLeaving(device)} />
          ))
        }
      </Loaded>
      {devices.hasNextPage && (
        <Button
          kind="plain"
          label={t.showMore}
          busy={devices.isFetchingNextPage}
          onPress={() => void devices.fetchNextPage()}
        />
      )}
      {leaving && <SignOutDeviceSheet device={leaving} onClose={() => setLeaving(undefined)} />}
    </Card>
  );
}

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut(): void }): ReactElement {
  const t = useTexts(profileTexts);
  const navigation = useTexts(navigationTexts);
  const format = useFormat();
  const name = device.device ?? t.unknownDevice;
  return (
    <Row
      icon={deviceIcon(device.device)}
      tone={device.current ? 'positive' : 'neutral'}
      title={name}
      subtitle={
        device.current
          ? device.address
          : `${t.lastActive(format.when(device.lastActiveAt))} · ${device.address}`
      }
      value={
        device.current ? (
          <StatusBadge label={t.thisDevice} tone="positive" />
        ) : (
          <Button
            kind="plain"
            label={navigation.signOut}
            aria-label={t.signOutDevice(name)}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
