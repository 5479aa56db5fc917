import { timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@merchant-payments/core';
import { type Context, perServer } from '../context';

const KEYS = {
  provider: ['PROVIDER_KEY'],
  sandbox: ['PROVIDER_KEY'],
  gateway: ['PROVIDER_KEY', 'GATEWAY_KEY'],
  support: ['PROVIDER_KEY', 'SUPPORT_KEY'],
} as const;

export type KeyAccess = keyof typeof KEYS;

const lastWarnedMs = perServer(() => new Map<string, number>());

/** While a key is being replaced, the previous one works too. */
export function keyAllows(context: Context, access: KeyAccess, token: string): boolean {
  const { config } = context;
  if (KEYS[access].some((name) => isKey(token, config[name]))) return true;
  const replaced = KEYS[access].find((name) => isKey(token, config[`${name}_PREVIOUS`]));
  if (replaced) warnOfPreviousKey(context, replaced);
  return replaced !== undefined;
}

function isKey(token: string, key: string | undefined): boolean {
  if (key === undefined) return false;
  const [given, wanted] = [Buffer.from(token), Buffer.from(key)];
  return given.length === wanted.length && timingSafeEqual(given, wanted);
}

/** Once a minute, so that the operator can see when the last caller has moved to the new key. */
function warnOfPreviousKey(context: Context, name: string): void {
  const [warned, nowMs] = [lastWarnedMs(context), context.clock.now().getTime()];
  if (nowMs - (warned.get(name) ?? 0) < MINUTE_MS) return;
  warned.set(name, nowMs);
  context.log.warn(`${name}_PREVIOUS is still in use`);
}
