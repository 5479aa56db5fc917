import { addEventListener, configure } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { watchConnection } from '@/lib/connection';

test('the server’s answer decides whether the app is online, whatever Android says of the internet', async () => {
  watchConnection();
  const [{ reachabilityTest }] = configure.mock.lastCall;
  const [report] = addEventListener.mock.lastCall;

  report({ isConnected: true, isInternetReachable: false });
  await reachabilityTest({ ok: true });
  expect(onlineManager.isOnline()).toBe(true);

  await reachabilityTest({ ok: false });
  report({ isConnected: true, isInternetReachable: true });
  expect(onlineManager.isOnline()).toBe(false);
});
