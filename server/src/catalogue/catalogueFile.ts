import { hash } from 'node:crypto';
import { unwatchFile, watchFile } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { wholeNumber } from '@dancecard/domain/fields';
import { IDEA_TAGS } from '@dancecard/domain/ideas';
import { songNameSchema } from '@dancecard/domain/music';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { Database } from '../platform/database';
import { serverFile } from '../platform/paths';
import type { Services } from '../platform/services';
import { takeLock } from '../platform/sql';
import { replaceSongs, type IndexedSong } from './songIndex';

const WATCH_INTERVAL_MS = 1000;

const rowSchema = songNameSchema.extend({
  seconds: z.coerce.number('seconds must be a number').pipe(wholeNumber('seconds', 1, 86_400)),
  popularity: z.coerce.number('popularity must be a number').pipe(wholeNumber('popularity', 1, 100)),
  moments: z
    .string('moments is required')
    .transform((tags) => tags.split(' ').filter(Boolean))
    .pipe(z.array(z.enum(IDEA_TAGS, { error: ({ input }) => `"${input}" is not a known moment` }))),
});

function parseCatalogue(bytes: Buffer): IndexedSong[] {
  const rows = parse(bytes, { columns: true, bom: true, skip_empty_lines: true, skip_records_with_empty_values: true });
  if (rows.length === 0) throw new Error('The song catalogue is empty');
  return rows.map((row, index) => {
    const { data, error } = rowSchema.safeParse(row);
    if (error) throw new Error(`Song ${index + 1} of the catalogue: ${error.issues[0]!.message}`);
    return { ...data, durationMs: data.seconds * 1000 };
  });
}

/** Does nothing when the database already holds this content. Servers that start together take turns. */
async function loadCatalogue(db: Database, file: string): Promise<void> {
  await db.transaction(async (tx) => {
    await takeLock(tx, 'catalogue');
    const bytes = await readFile(file);
    const isNew = await tx.run(
      `insert into loaded_catalogue (digest) values ($1)
       on conflict (only_row) do update set digest = $1 where loaded_catalogue.digest <> $1`,
      [hash('sha256', bytes)],
    );
    if (isNew) await replaceSongs(tx, 'catalogue', parseCatalogue(bytes));
  });
}

/** Loads the catalogue now and whenever its file changes. Resolves to a function that stops watching. */
export async function followCatalogue(
  { db, log }: Pick<Services, 'db' | 'log'>,
  file = serverFile('data', 'catalogue.csv'),
): Promise<() => void> {
  const reload = (): Promise<void> =>
    loadCatalogue(db, file).catch((error) => log.error({ err: error }, 'the changed catalogue was not loaded'));
  watchFile(file, { interval: WATCH_INTERVAL_MS, persistent: false }, reload);
  await loadCatalogue(db, file);
  return () => unwatchFile(file, reload);
}
