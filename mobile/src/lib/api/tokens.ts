import type { Session } from '@merchant-payments/core/api';
import { tokenVault } from './token-vault';

let accessToken: string | undefined;

export const tokens = {
  access: (): string | undefined => accessToken,
  refresh: tokenVault.read,

  save(session: Session): Promise<void> {
    accessToken = session.accessToken;
    return tokenVault.write(session.refreshToken);
  },

  clear(): Promise<void> {
    accessToken = undefined;
    return tokenVault.erase();
  },
};
