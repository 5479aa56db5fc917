import type { Device } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Button, Card, Loaded, Row, SkeletonRows, StatusBadge } from '@/components';
import { navigationTexts } from '@/constants/texts/navigation';
import { profileTexts } from '@/constants/texts/profile';
import { isRefusal } from '@/lib/api/errors';
import { useAction, usePagedCall } from '@/lib/api/hooks';
import { invalidate } from '@/lib/api/query-client';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { deviceIcon } from './device-icon';

export function DevicesCard(): ReactElement {
  const t = useTexts(profileTexts);
  const devices = usePagedCall('GET /me/sessions', { query: { limit: 10 } });
  return (
    <Card flush title={t.devices}>
      <Loaded query={devices} skeleton={<SkeletonRows count={1} />}>
        {() => devices.items.map((device) => <DeviceRow key={device.id} device={device} />)}
      </Loaded>
      {devices.hasNextPage && (
        <Button
          kind="plain"
          label={t.showMore}
          busy={devices.isFetchingNextPage}
          onPress={() => void devices.fetchNextPage()}
        />
      )}
    </Card>
  );
}

function DeviceRow({ device }: { device: Device }): ReactElement {
  const t = useTexts(profileTexts);
  const navigation = useTexts(navigationTexts);
  const format = useFormat();
  const signOut = useAction('DELETE /me/sessions/:id', ['GET /me/sessions']);
  const name = device.device ?? t.unknownDevice;
  const press = (): void =>
    void signOut.mutateAsync({ params: { id: device.id } }).then(
      () => toast.success(t.deviceSignedOut),
      (error: unknown) =>
        isRefusal(error, 'not_found') ? invalidate('GET /me/sessions') : toast.error(format.error(error)),
    );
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
            busy={signOut.isPending}
            onPress={press}
          />
        )
      }
    />
  );
}
