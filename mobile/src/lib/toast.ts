import { Toast } from 'toastify-react-native';

const READ_MS = 4000;
const ACT_MS = 8000;

/** Drawn by components/feedback/ToastHost. */
export const toast = {
  success: (text: string): void => Toast.show({ type: 'success', text1: text, visibilityTime: READ_MS }),
  info: (text: string): void => Toast.show({ type: 'info', text1: text, visibilityTime: READ_MS }),
  error: (text: string): void => Toast.show({ type: 'error', text1: text, visibilityTime: ACT_MS }),
  retry: (text: string, onRetry: () => unknown): void =>
    Toast.show({ type: 'error', text1: text, visibilityTime: ACT_MS, props: { onRetry } }),
  hide: (): void => Toast.hide(),
};
