import type { IconName } from '@/constants/icons';

export function deviceIcon(device: string | null): IconName {
  if (!device) return 'help-outline';
  if (device.includes('iPad')) return 'tablet-portrait-outline';
  return /Android|iOS/.test(device) ? 'phone-portrait-outline' : 'desktop-outline';
}
