import { ACCESS_TOKEN_MS, MINUTE_MS } from '@merchant-payments/core';
import type { Session } from '@merchant-payments/core/api';
import { tokenVault } from './token-vault';

const RENEW_AHEAD_MS = 10 * MINUTE_MS;

let accessToken: string | undefined;
/** Counted from the token's arrival, because the device's clock may not agree with the server's. */
let renewAtMs = 0;

export const tokens = {
  access: (): string | undefined => accessToken,
  refresh: tokenVault.read,
  needRenewal: (): boolean => accessToken === undefined || Date.now() >= renewAtMs,

  async save(session: Session): Promise<void> {
    accessToken = session.accessToken;
    renewAtMs = Date.now() + ACCESS_TOKEN_MS - RENEW_AHEAD_MS;
    if (session.refreshToken) await tokenVault.write(session.refreshToken);
  },

  clear(): Promise<void> {
    accessToken = undefined;
    return tokenVault.erase();
  },
};
