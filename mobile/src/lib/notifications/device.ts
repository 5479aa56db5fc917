import type { NotificationPermissionsStatus } from 'expo-notifications';
import { notificationTexts } from '@/constants/texts/notifications';
import { type Address, go } from '../address';
import { textsNow } from '../texts';

export type Permission = 'granted' | 'denied' | 'unasked';

export interface Alert {
  title: string;
  body: string;
  /** Where a press on it leads. */
  to: Address;
}

type Library = typeof import('expo-notifications');

/** Android shows a notification only in a channel, and asks for the permission only once there is one. */
const CHANNEL = 'alerts';

let loaded: Promise<Library> | undefined;

function library(): Promise<Library> {
  loaded ??= import('expo-notifications').then(async (notifications) => {
    const channel = {
      name: textsNow(notificationTexts).title,
      importance: notifications.AndroidImportance.HIGH,
    };
    await notifications.setNotificationChannelAsync(CHANNEL, channel);
    notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    notifications.addNotificationResponseReceivedListener(({ notification }) => {
      const { screen, params } = notification.request.content.data?.to as Address;
      go(screen, params);
    });
    return notifications;
  });
  return loaded;
}

function permissionOf({ granted, canAskAgain }: NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** The phone's own notifications. They are made on the device, so none arrives while the app is closed. */
export const device = {
  permission: async (): Promise<Permission> => permissionOf(await (await library()).getPermissionsAsync()),
  ask: async (): Promise<Permission> => permissionOf(await (await library()).requestPermissionsAsync()),
  async show({ title, body, to }: Alert): Promise<void> {
    await (
      await library()
    ).scheduleNotificationAsync({ content: { title, body, data: { to } }, trigger: { channelId: CHANNEL } });
  },
};
