import { getInitialURL } from 'expo-linking';

/** What the session needs of the platform. A phone has no tabs or address bar, and hears input through its views. */
export const host = {
  address: async (): Promise<string> => (await getInitialURL()) ?? '',
  forgetAddress: (): void => undefined,
  onInput: (_listener: () => void): void => undefined,
  onOtherTabWrite: (_listener: (key: string | null) => void): void => undefined,
};
