import { Platform, type View } from 'react-native';

/** A ref for content inside a library's modal. The libraries give it no name, which a browser's screen reader needs. */
export function namingDialog(name: string): (content: View | null) => void {
  return (content) => {
    if (Platform.OS !== 'web') return;
    (content as HTMLElement | null)?.closest('[aria-modal]')?.setAttribute('aria-label', name);
  };
}
