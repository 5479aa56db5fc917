import type { tokenVault as phoneVault } from './token-vault';

/** A browser keeps the refresh token in an HttpOnly cookie, out of any script's reach, so nothing is stored here. */
export const tokenVault: typeof phoneVault = {
  read: async () => undefined,
  write: async () => undefined,
  erase: async () => undefined,
};
