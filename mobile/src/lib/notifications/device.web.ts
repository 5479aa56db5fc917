import { go } from '../address';
import type { Permission, device as phone } from './device';

const shown: Notification[] = [];

async function permission(): Promise<Permission> {
  // Safari on an iPhone has no notifications.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const device: typeof phone = {
  permission,
  async ask() {
    if ((await permission()) === 'unasked') await Notification.requestPermission();
    return permission();
  },
  async show({ title, body, to }) {
    const notification = new Notification(title, { body });
    shown.push(notification);
    notification.onclick = () => {
      window.focus();
      go(to.screen, to.params);
      notification.close();
    };
  },
  async dismissAll() {
    for (const notification of shown.splice(0)) notification.close();
  },
};
