import AsyncStorage from '@react-native-async-storage/async-storage';
import { begin, move, openRequests, useRequests } from '@/domain/refunds/requests/store';

jest.mock('@/lib/random-key', () => ({ randomKey: () => require('node:crypto').randomUUID() }));

const STORAGE_KEY = 'user:lan:kept:refund-requests';
const VALUES = { transactionId: 'payment', orderId: 'DH-1', amount: 200_000, reason: 'Paid twice' };
const REFUSED = { state: 'refused', refusal: { code: 'wrong_password' } };

let close;
const states = () => useRequests.getState().requests.map(({ stage }) => stage.state);

async function restart() {
  close?.();
  const isOpen = new Promise((resolve) => useRequests.subscribe(({ userId }) => userId && resolve()));
  close = openRequests('lan');
  await isOpen;
}

beforeEach(async () => {
  await restart();
  await AsyncStorage.clear();
  await restart();
});

test.each([
  [[], ['unknown']],
  [[{ state: 'unknown', giveUpAtMs: 1 }], ['unknown']],
  [[{ state: 'not_made' }], ['not_made']],
  [[{ state: 'made', refundId: 'refund' }], ['made']],
  [[REFUSED], []],
  [[{ state: 'not_made' }, { state: 'told' }], []],
])('after %j, a restart knows only %j', async (stages, known) => {
  const { key } = await begin(VALUES);
  for (const stage of stages) move(key, stage);
  await restart();
  expect(states()).toEqual(known);
});

test('an undecided request cannot be put away, and holds back a second one', async () => {
  const [first, second] = await Promise.all([begin(VALUES), begin(VALUES)]);
  expect(second).toBeUndefined();
  move(first.key, { state: 'unknown', giveUpAtMs: 0 });
  expect(move(first.key, { state: 'told' })).toBeUndefined();
  expect(await begin(VALUES)).toBeUndefined();
  move(first.key, { state: 'not_made' });
  expect((await begin(VALUES)).key).not.toBe(first.key);
  expect(states()).toEqual(['sending']);
});

test('a late answer never unmakes a refund', async () => {
  const { key } = await begin(VALUES);
  move(key, { state: 'made', refundId: 'refund' });
  for (const late of [{ state: 'not_made' }, REFUSED, { state: 'unknown', giveUpAtMs: 0 }]) move(key, late);
  expect(states()).toEqual(['made']);
});

test('a request that cannot be stored is not begun', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(begin(VALUES)).rejects.toThrow('The disk is full');
  expect(states()).toEqual([]);
});

test('what 1.0.0 left on the device is asked about, even if it was discarded there', async () => {
  const left = [
    { ...VALUES, key: 'a', sentAtMs: 1, discarded: true },
    { ...VALUES, key: 'b', sentAtMs: 1, refundId: 'refund' },
  ];
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(left));
  await restart();
  expect(states()).toEqual(['unknown', 'made']);
});
