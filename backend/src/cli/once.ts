import { randomUUID } from 'node:crypto';
import { OperatorError } from '@/lib/config';
import { shellWord } from './output';
import { reworded } from './provider';

export const KEY_OPTION = [
  '--key <key>',
  'any text, such as a ticket number: the same key never does it twice',
] as const;

/** Makes a call that moves money under a key. If its result is not known, the error says how to try again safely. */
export async function underKey<Reply>(
  key: string = randomUUID(),
  call: (headers: { 'idempotency-key': string }) => Promise<Reply>,
): Promise<Reply> {
  const reused = `The key ${key} has already been used for something else. Give this another --key.`;
  return call({ 'idempotency-key': encodeURIComponent(key) })
    .catch(reworded('idempotency_key_reused', () => reused))
    .catch((error: Error) => {
      const mayHaveWorked = !('status' in error) || Number(error.status) >= 500;
      throw mayHaveWorked
        ? new OperatorError(
            `${error.message}\nIt may have been stored. To try again safely, add --key ${shellWord(key)}`,
          )
        : error;
    });
}
