import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Card, Note, Notice, SwitchField } from '@/components';
import { notificationTexts } from '@/constants/texts/notifications';
import { device, type Permission } from '@/lib/notifications/device';
import {
  isSwitchedOn,
  NOTIFICATION_KINDS,
  type NotificationKind,
  setSwitch,
} from '@/lib/notifications/notify';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';

interface Settings {
  permission: Permission;
  /** The kinds that will really be shown. */
  shown: NotificationKind[];
}

async function readSettings(userId: string): Promise<Settings> {
  const permission = await device.permission();
  const switches = await Promise.all(NOTIFICATION_KINDS.map((kind) => isSwitchedOn(userId, kind)));
  return {
    permission,
    shown: NOTIFICATION_KINDS.filter((_, index) => permission === 'granted' && switches[index]),
  };
}

/** Profile's card of switches. The device is asked for permission when the first is turned on. */
export function NotificationSettings(): ReactElement {
  const t = useTexts(notificationTexts);
  const userId = useUser().id;
  const [{ permission, shown }, setSettings] = useState<Settings>({ permission: 'unasked', shown: [] });

  // The permission may be changed in the device's settings while the app is behind them.
  useEffect(() => {
    const read = (): void => void readSettings(userId).then(setSettings);
    read();
    const subscription = AppState.addEventListener('change', read);
    return () => subscription.remove();
  }, [userId]);

  const turn = async (kind: NotificationKind, isOn: boolean): Promise<void> => {
    if (isOn) await device.ask();
    // Every switch is saved as it shows, so that granting the permission turns on only the one that was pressed.
    for (const each of NOTIFICATION_KINDS)
      await setSwitch(userId, each, each === kind ? isOn : shown.includes(each));
    setSettings(await readSettings(userId));
  };

  return (
    <Card title={t.title}>
      {NOTIFICATION_KINDS.map((kind) => (
        <SwitchField
          key={kind}
          label={t.kinds[kind]}
          hint={t.hints[kind]}
          value={shown.includes(kind)}
          disabled={permission === 'denied'}
          onChange={(isOn) => void turn(kind, isOn)}
        />
      ))}
      {permission === 'denied' ? <Notice text={t.blocked} /> : <Note>{t.whileOpen}</Note>}
    </Card>
  );
}
