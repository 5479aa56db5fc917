import { availableParallelism } from 'node:os';
import { canonicalPassword } from '@merchant-payments/core';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** OWASP's setting for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Node.js has four threads for hashing and files. One of them, and one core, are left for other requests. */
export const HASHES_AT_ONCE = Math.max(1, Math.min(4, availableParallelism()) - 1);
const inTurn = pLimit(HASHES_AT_ONCE);

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(canonicalPassword(password), COST));
}

/** Takes as long without a stored hash as with one, so that timing does not tell which names exist. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (storedHash) return inTurn(() => verify(storedHash, canonicalPassword(password)));
  await hashPassword(password);
  return false;
}
