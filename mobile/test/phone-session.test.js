import { MINUTE_MS } from '@merchant-payments/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { clearInitialURL } from 'expo-linking';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { keychain } from 'expo-secure-store';
import { AppState } from 'react-native';
import { authoriseRequests } from '@/domain/accounts/authorise-requests';
import { endSession, signIn, signOut } from '@/domain/accounts/session';
import { SessionKeeper } from '@/domain/accounts/SessionKeeper';
import { activity } from '@/lib/activity';
import { call } from '@/lib/api/client';
import { download } from '@/lib/download';
import { useSession } from '@/lib/session';
import { userStorage } from '@/lib/user-storage';
import { ADMIN } from './support/canned';
import { MemoryApi } from './support/memory-api';
import { renderScreen } from './support/render';

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const SHELVES = ['cache', 'kept', 'settings'];
const shelves = () => Promise.all(SHELVES.map((shelf) => userStorage(ADMIN.id, shelf).getItem('item')));
const sleepFor = (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

let api;
beforeAll(authoriseRequests);
beforeEach(async () => {
  api = new MemoryApi();
  await signIn({ username: ADMIN.email, password: 'basil-ferry-48-monsoon' });
  for (const shelf of SHELVES) await userStorage(ADMIN.id, shelf).setItem('item', shelf);
});

test('the refresh token is in the keychain alone, and sign-out leaves only settings', async () => {
  expect([...keychain.values()]).toEqual(['refresh']);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
    /refresh|access/,
  );
  await signOut();
  expect(keychain.size).toBe(0);
  expect(await shelves()).toEqual([null, null, 'settings']);
});

test('the time-out applies on return from the background, despite the touch that woke the phone, and keeps unsent work', async () => {
  renderScreen(SessionKeeper);
  sleepFor(31);
  activity.note();
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(useSession.getState().user).toBeNull();
  await waitFor(async () => expect(await shelves()).toEqual([null, 'kept', 'settings']));
  expect(keychain.size).toBe(0);
});

test.each(['signed_out', 'idle'])(
  'a session that ends as %s leaves no file or notification for the next user',
  async (ending) => {
    dismissAllNotificationsAsync.mockClear();
    await download({ url: 'https://payments.example/file', fileName: 'march.csv', mimeType: 'text/csv' });
    files.add('file:///cache/ImagePicker/receipt.jpg').add('file:///cache/font.ttf');
    expect(files.size).toBe(3);
    await endSession(ending);
    expect([...files]).toEqual(['file:///cache/font.ttf']);
    expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  },
);

test('sign-out forgets the link that opened the app', async () => {
  clearInitialURL.mockClear();
  await signOut();
  expect(clearInitialURL).toHaveBeenCalled();
});

test('requests that find the token due share one renewal, which is not the person’s activity', async () => {
  sleepFor(51);
  await Promise.all([call('GET /unit'), call('GET /branches')]);
  expect(api.requests.slice(-4)).toEqual([
    { name: 'POST /auth/login', isBackground: false },
    { name: 'POST /auth/refresh', isBackground: true },
    { name: 'GET /unit', isBackground: false },
    { name: 'GET /branches', isBackground: false },
  ]);
});

test('a renewal that arrives after sign-out signs nobody in, and its request is never sent', async () => {
  sleepFor(51);
  api.delayMs = 200;
  const request = call('GET /unit').catch(() => 'dropped');
  await jest.advanceTimersByTimeAsync(50);
  await Promise.all([signOut(), jest.advanceTimersByTimeAsync(1000)]);
  expect(await request).toBe('dropped');
  expect(api.requests.map(({ name }) => name)).not.toContain('GET /unit');
  expect([useSession.getState().user, keychain.size]).toEqual([null, 0]);
});
