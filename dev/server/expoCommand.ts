import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in one of the two entries' folders, without its calls to the network. */
export function spawnExpo(
  entry: 'dev' | 'mobile',
  words: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string | undefined> },
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...words], {
    ...options,
    cwd: new URL(`../../${entry}`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
