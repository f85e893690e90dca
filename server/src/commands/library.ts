import { createReadStream, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { describeSkipped } from '@dancecard/domain/library';
import { MAX_IMPORT } from '@dancecard/domain/limits';
import { countOf } from '@dancecard/domain/words';
import { replaceLibrary } from '../library/library';
import { runCommand } from '../platform/command';
import { openDatabase } from '../platform/database';
import { createLive } from '../platform/live';
import { createLog } from '../platform/logging';
import { migrate } from '../platform/migrate';
import { databaseSettings, readSettings } from '../platform/settings';
import { readTracks } from '../tracks/readTracks';
import { refuseLargeFile } from '../tracks/text';

await runCommand(async () => {
  const names = process.argv.slice(2);
  if (names.length !== 1) throw new Error('Usage: npm run library -- FILE');
  // npm runs scripts from the project's root, and tells where it was started.
  const path = resolve(process.env.INIT_CWD ?? '', names[0]!);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file at ${path}`);
  refuseLargeFile(stats.size, MAX_IMPORT.library.bytes);
  const { DATABASE_URL } = readSettings(databaseSettings);

  const file = await readTracks(createReadStream(path), MAX_IMPORT.library);
  await migrate(DATABASE_URL);
  const log = createLog('error');
  const db = openDatabase({ url: DATABASE_URL, timeZone: 'UTC', log });
  const live = createLive(DATABASE_URL, log);
  const { source, trackCount, skipped } = await db.transaction((tx) => replaceLibrary(tx, live, file, new Date()));
  await Promise.all([db.pool.end(), live.close()]);
  console.log([`Imported ${countOf(trackCount, 'track')} (${source})`, ...describeSkipped(skipped)].join('\n'));
});
