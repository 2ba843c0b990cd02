import { execFileSync } from 'node:child_process';

const OPTIONS = {
  encoding: 'utf8',
  maxBuffer: 64 * 1024 ** 2,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
} as const;

/** Runs the Expo CLI and returns its standard output. */
export function runExpo(...args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], OPTIONS);
}

/** Runs a command of Expo's autolinking CLI for Android and returns its JSON output. */
export function queryAndroidAutolinking<Result>(command: 'resolve' | 'react-native-config'): Result {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, OPTIONS));
}
