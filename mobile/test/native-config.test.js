import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import sdkVersions from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';
import lock from '../../package-lock.json';

let app, ios, android;

// What the config plugins would write into the native projects.
beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  app = JSON.parse(execFileSync(process.execPath, command, { cwd: join(__dirname, '..'), env }));
  ({ ios, android } = app._internal.modResults);
});

test('iOS has the scene life cycle, without which a build with the iOS 27 SDK does not start', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test.each([
  'NSPhotoLibraryUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSCameraUsageDescription',
])('iOS has the app’s own %s in both languages', (key) => {
  expect(ios.infoPlist[key]).toContain('support');
  expect(app.locales.vi.ios[key]).toContain('hỗ trợ');
});

test('an iPad rotates and shares its screen, and links open the app', () => {
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(ios.infoPlist.UIRequiresFullScreen).toBe(false);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('merchant-payments');
});

test('Android backs nothing up, and removes the permissions that the app does not use', () => {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const removed = permissions
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  expect(removed.sort()).toEqual(
    ['CAMERA', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO'].map((name) => `android.permission.${name}`),
  );
  expect(application[0].$['android:allowBackup']).toBe('false');
});

test('Android rotates without starting the app again, and gives Back and links to it', () => {
  const [application] = android.manifest.manifest.application;
  const main = application.activity.find(({ $ }) => $['android:name'] === '.MainActivity');
  expect(main.$['android:screenOrientation']).toBe('unspecified');
  expect(main.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
  expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  expect(JSON.stringify(main['intent-filter'])).toContain('"android:scheme":"merchant-payments"');
});

test('every package that the Expo SDK names a version of is installed once, in that version', () => {
  const installed = Object.entries(lock.packages)
    .map(([path, { version }]) => ({ name: path.split('node_modules/').at(-1), version }))
    .filter(({ name }) => name in sdkVersions);
  const names = installed.map(({ name }) => name);
  expect(names).toContain('react-native');
  expect(names).toEqual([...new Set(names)]);
  expect(installed.filter(({ name, version }) => !satisfies(version, sdkVersions[name]))).toEqual([]);
});
