import { clearInitialURL, getLinkingURL } from 'expo-linking';

let addressOwnerId: string | undefined;

/**
 * What the session needs of the platform. A phone has no tabs, hears input through its views, and has the last link
 * opened for an address.
 */
export const host = {
  address: (): string => getLinkingURL() ?? '',
  forgetAddress: clearInitialURL,
  /** The address is this user's from now on. One that another user left behind is forgotten. */
  claimAddress(userId: string): void {
    if (addressOwnerId && addressOwnerId !== userId) clearInitialURL();
    addressOwnerId = userId;
  },
  onInput: (_listener: () => void): void => undefined,
  onOtherTabWrite: (_listener: (key: string | null) => void): void => undefined,
};
