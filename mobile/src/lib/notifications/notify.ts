import { useSession } from '../session';
import { userStorage } from '../user-storage';
import { type Alert, device } from './device';

/** Each kind is also the menu item that carries its badge. */
export const NOTIFICATION_KINDS = ['refunds', 'chat'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const keyOf = (kind: NotificationKind): string => `notify-${kind}`;

/** The user's switch on this device. It is on until they turn it off, but the device's permission comes first. */
export async function isSwitchedOn(userId: string, kind: NotificationKind): Promise<boolean> {
  return (await userStorage(userId, 'settings').getItem(keyOf(kind))) !== 'off';
}

export function setSwitch(userId: string, kind: NotificationKind, isOn: boolean): Promise<void> {
  return userStorage(userId, 'settings').setItem(keyOf(kind), isOn ? 'on' : 'off');
}

/** Shows a notification if the user wants this kind and the device allows it. False if none was shown. */
export async function notify(kind: NotificationKind, alert: Alert): Promise<boolean> {
  const { user } = useSession.getState();
  try {
    if (!user || !(await isSwitchedOn(user.id, kind)) || (await device.permission()) !== 'granted')
      return false;
    await device.show(alert);
    return true;
  } catch {
    // Chrome on Android grants the permission, and then refuses a page's own notifications.
    return false;
  }
}
