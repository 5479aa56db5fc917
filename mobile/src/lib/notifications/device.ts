import * as Notifications from 'expo-notifications';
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

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

Notifications.addNotificationResponseReceivedListener(({ notification }) => {
  const { screen, params } = notification.request.content.data?.to as Address;
  go(screen, params);
});

/** Android shows a notification only in a channel, and asks for the permission only once there is one. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: textsNow(notificationTexts).title,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** The phone's own notifications. They are made on the device, so none arrives while the app is closed. */
export const device = {
  permission: async (): Promise<Permission> => permissionOf(await Notifications.getPermissionsAsync()),
  async ask(): Promise<Permission> {
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async show({ title, body, to }: Alert): Promise<void> {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { to } },
      trigger: { channelId: CHANNEL },
    });
  },
  dismissAll: (): Promise<void> => Notifications.dismissAllNotificationsAsync(),
};
