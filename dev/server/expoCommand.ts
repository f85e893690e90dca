import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in one of the two entries' folders, without its calls to the network. */
export function spawnExpo(
  entry: 'dev' | 'mobile',
  words: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string | undefined> },
): ChildProcess {
  // Metro's cache has one name for all users of a computer, and only the first could write to it.
  const TMPDIR = join(tmpdir(), `dancecard-${userInfo().username}`);
  mkdirSync(TMPDIR, { recursive: true, mode: 0o700 });
  return spawn(process.execPath, [EXPO_CLI, ...words], {
    ...options,
    cwd: new URL(`../../${entry}`, import.meta.url),
    env: { ...process.env, TMPDIR, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
