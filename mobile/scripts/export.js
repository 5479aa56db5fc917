// Runs `expo export` with no network calls, on any operating system.
const { spawnSync } = require('node:child_process');
const { compileInParts } = require('./script-parts');
const { writeServiceWorker } = require('./service-worker');
const { declareFonts, writeWebFonts } = require('./web-fonts');

const TARGETS = {
  web: ['--platform', 'web', '--output-dir', 'dist'],
  // Hermes's compiler has no build for Arm Linux. These bundles only prove that every import resolves on a phone.
  phones: [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    '.expo/phones',
  ],
};

async function exportApp(target, ...options) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  if (target === 'web') {
    await writeWebFonts();
    env.WEB_FONTS = '1';
  }
  const command = [require.resolve('expo/bin/cli'), 'export', ...TARGETS[target], ...options];
  process.exitCode = spawnSync(process.execPath, command, { stdio: 'inherit', env }).status ?? 1;
  if (target === 'web' && process.exitCode === 0) {
    declareFonts('dist');
    // Source maps fit the scripts only as Metro wrote them.
    if (!options.includes('--source-maps')) compileInParts('dist');
    writeServiceWorker('dist');
  }
}

exportApp(...process.argv.slice(2));
