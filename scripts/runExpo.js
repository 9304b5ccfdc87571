const { spawnSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Runs the Expo CLI offline and without telemetry, and exits when it fails. */
function runExpo(expoArguments, { cwd = PROJECT_DIRECTORY, env } = {}) {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd,
      stdio: 'inherit',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

module.exports = { PROJECT_DIRECTORY, runExpo };
