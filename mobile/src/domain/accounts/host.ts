import { clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * What the session needs of the platform. A phone has no tabs, hears input through its views, and has the last link
 * opened for an address.
 */
export const host = {
  address: (): string => getLinkingURL() ?? '',
  forgetAddress: clearInitialURL,
  onInput: (_listener: () => void): void => undefined,
  onOtherTabWrite: (_listener: (key: string | null) => void): void => undefined,
};
