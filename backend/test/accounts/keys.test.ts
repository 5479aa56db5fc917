import { expect, test } from 'vitest';
import { useSandbox } from '../support/sandbox';
import { visitorOf } from './helpers';

const KEYS = {
  PROVIDER_KEY_PREVIOUS: 'p'.repeat(32),
  GATEWAY_KEY: 'G'.repeat(32),
  GATEWAY_KEY_PREVIOUS: 'g'.repeat(32),
};
const sandbox = useSandbox({ ...KEYS, LOG_LEVEL: 'warn' });
const { holding } = visitorOf(sandbox);

test('a previous key does what its successor does and no more, and the log says that it is in use', async () => {
  const mayCall = async (key: string) => [
    (await holding(key).send('POST', '/provider/payments', {})).status !== 401,
    (await holding(key).send('GET', '/provider/units')).status !== 401,
  ];
  expect(await mayCall(KEYS.GATEWAY_KEY)).toEqual([true, false]);
  expect(await mayCall(KEYS.GATEWAY_KEY_PREVIOUS)).toEqual([true, false]);
  expect(await mayCall(KEYS.PROVIDER_KEY_PREVIOUS)).toEqual([true, true]);
  await expect.poll(() => sandbox.server.output).toContain('PROVIDER_KEY_PREVIOUS is still in use');
  expect(sandbox.server.output).not.toContain(KEYS.PROVIDER_KEY_PREVIOUS);
});
