// Runs `expo export` with no network calls, on any operating system.
const { spawnSync } = require('node:child_process');

const TARGETS = {
  web: ['--platform', 'web', '--output-dir', 'dist'],
  // Hermes's compiler has no build for Arm Linux. These bundles only prove that every import resolves on a phone.
  phones: ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', '.expo/phones'],
};

const [target, ...options] = process.argv.slice(2);
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', ...TARGETS[target], ...options],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
process.exitCode = status ?? 1;
