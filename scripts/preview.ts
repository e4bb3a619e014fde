/** `start` serves the browser preview; `export` writes its static build to build/preview. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const COMMANDS: Record<string, string[]> = {
  start: ['start', '--web', '--localhost'],
  export: ['export', '--platform', 'web', '--output-dir', '../build/preview'],
};

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...COMMANDS[process.argv[2]]],
  {
    cwd: path.resolve(__dirname, '../dev'),
    stdio: 'inherit',
    // Without these, the Expo CLI sends telemetry and downloads its DevTools.
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  },
);
process.exit(status ?? 1);
