/** The phone under the app: its native modules, beyond those of every Jest test, and what outlasts a restart. */
const { line, networking, sandbox, sleep } = global.outside;

const PHONE = { width: 390, height: 844 };
/** The first wait includes compiling the app's screens. */
const PATIENCE_MS = 240_000;
const POLL_MS = 50;

export const device = {
  storage: {},
  keychain: new Map(),
  /** By address, what has been downloaded. */
  downloads: new Map(),
  share: jest.fn(),
  capture: {
    preventScreenCapture: jest.fn(),
    allowScreenCapture: jest.fn(),
    enableAppSwitcherProtection: jest.fn(),
  },
};

/** The running app: its own copies of React Native and the testing library. */
let running;

process.env.EXPO_PUBLIC_API_URL = line.url;

// A request of an app that was killed never ends.
function phoneFetch(...request) {
  const sender = running;
  return networking.fetch(...request).finally(() => sender !== running && new Promise(() => undefined));
}

/** Expo puts a fetch of its own in place as it loads, and the preset's native half of that never answers. */
function connectNetworking() {
  require('expo');
  for (const [name, value] of Object.entries({ ...networking, fetch: phoneFetch }))
    Object.defineProperty(global, name, { value, configurable: true, writable: true });
}

jest.dontMock('@react-native-community/netinfo');
jest.doMock('expo-sharing', () => ({ shareAsync: device.share }));
jest.doMock('expo-linking', () => ({ getLinkingURL: () => null, clearInitialURL: () => undefined }));
jest.doMock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.doMock('expo-screen-capture/build/ExpoScreenCapture', () => device.capture);
jest.doMock('expo-secure-store', () => ({
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
}));
jest.doMock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  addNotificationResponseReceivedListener: () => undefined,
  dismissAllNotificationsAsync: async () => undefined,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

let isConnected = true;
const networkState = () => ({ type: isConnected ? 'wifi' : 'none', isConnected, details: {} });

jest.doMock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => networkState(),
}));

function connectNativeModules({ AppState, DeviceEventEmitter }) {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) =>
    DeviceEventEmitter.addListener(`AppState.${event}`, listener),
  );
  require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__ = device.storage;
  require('expo-file-system').File.downloadFileAsync.mockImplementation(async (url, file, { headers }) => {
    const reply = await fetch(url, { headers });
    if (!reply.ok) throw new Error(`Unable to download a file: ${reply.status}`);
    device.downloads.set(file.uri, await reply.text());
    return file;
  });
}

/** A phone on which the app has never run. Its clock starts at the server's, and goes only while a test waits. */
export function newDevice() {
  jest.useFakeTimers({ now: sandbox.now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.clearAllMocks();
  device.storage = {};
  device.keychain.clear();
  isConnected = true;
  line.set('up');
}

/** Starts the app with nothing in memory. */
export function launch(window = PHONE) {
  jest.resetModules();
  const native = require('react-native');
  running = { native, testing: require('@testing-library/react-native/pure') };
  connectNetworking();
  connectNativeModules(native);
  resize(window);
  const { App } = require('@/App');
  // Replies come when the server sends them, and not inside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  running.testing.render(require('react').createElement(App));
}

/** Nothing that the app does from here on is stored. */
export function kill() {
  device.storage = { ...require('@react-native-async-storage/async-storage').__INTERNAL_MOCK_STORAGE__ };
  const killed = running;
  running = undefined;
  killed?.testing.screen.unmount();
  jest.clearAllTimers();
}

const emit = (...event) => running.testing.act(() => running.native.DeviceEventEmitter.emit(...event));

export const screen = () => running.testing.screen;
export const fire = (...event) => running.testing.fireEvent(...event);
export const platform = () => require('react-native').Platform.OS;
export const pressHardwareBack = () => emit('hardwareBackPress');

export function resize(size) {
  const window = { ...size, scale: 2, fontScale: 1 };
  running.testing.act(() => running.native.Dimensions.set({ window, screen: window }));
}

export function setConnected(connected) {
  isConnected = connected;
  line.set(connected ? 'up' : 'down');
  emit('netInfo.networkStatusDidChange', networkState());
}

/** The clock goes on while the app's timers stand still. */
export function spendInBackground(durationMs) {
  emit('AppState.change', 'background');
  jest.setSystemTime(Date.now() + durationMs);
  emit('AppState.change', 'active');
}

/** Tries until it no longer throws. The testing library's own waiting would race the clock past the app's time-outs. */
export async function until(attempt) {
  const startedAtMs = jest.getRealSystemTime();
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (jest.getRealSystemTime() - startedAtMs >= PATIENCE_MS) throw error;
    }
    await running.testing.act(async () => {
      await sleep(POLL_MS);
      await jest.advanceTimersByTimeAsync(POLL_MS);
    });
  }
}
