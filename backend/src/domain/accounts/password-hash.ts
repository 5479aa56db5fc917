import { canonicalPassword } from '@merchant-payments/core';
import { hash, verify } from '@node-rs/argon2';

/** OWASP's setting for Argon2id, which is the library's default algorithm. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(canonicalPassword(password), COST);
}

/** Takes as long without a stored hash as with one, so that timing does not tell which names exist. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, canonicalPassword(password));
  await hashPassword(password);
  return false;
}
