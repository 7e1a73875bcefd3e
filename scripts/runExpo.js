import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI with commandArguments, offline and without prompts. Throws with its stderr if it fails. */
export function runExpo(commandArguments) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'pipe'],
    encoding: 'utf8',
  });
}
