import { leadArtistKeys, type SongName } from '@dancecard/domain/songIdentity';
import { hasTitleKey, keysOfTitle, namesOtherRecording, type TitleKeys } from '../catalogue/titles';
import type { Queries } from '../platform/database';

const MAX_PER_TITLE = 500;

export interface KeyedName extends SongName, TitleKeys {
  artistKeys: string[];
  /** Its brackets are part of the title, and don't name a remix or the like. */
  hasSubtitle: boolean;
}

function keyed<Name extends SongName & TitleKeys>(name: Name): Name & KeyedName {
  const hasSubtitle = name.baseKey !== name.titleKey && !namesOtherRecording(name.title);
  return Object.assign(name, { artistKeys: leadArtistKeys(name.artist), hasSubtitle });
}

export function keyedName({ title, artist }: SongName): KeyedName {
  return keyed({ title, artist, ...keysOfTitle(title) });
}

export function shareLeadArtist(one: KeyedName, other: KeyedName): boolean {
  return one.artistKeys.some((key) => other.artistKeys.includes(key));
}

/** Equal titles, or the same title with and without its subtitle. */
export function shareTitle(one: KeyedName, other: KeyedName): boolean {
  const addsSubtitle = (long: KeyedName, short: KeyedName): boolean =>
    long.hasSubtitle && long.baseKey === short.titleKey;
  return one.titleKey === other.titleKey || addsSubtitle(one, other) || addsSubtitle(other, one);
}

/**
 * Fetches in one query the rows of `select` whose title, brackets aside, is that of any of `names`. The function it
 * resolves to picks out one name's rows, whoever they are by.
 */
export async function fetchNamesakes<Row extends SongName>(
  db: Queries,
  select: { columns: string; table: string },
  names: KeyedName[],
): Promise<(name: KeyedName) => (Row & KeyedName)[]> {
  const keysOf = ({ titleKey, baseKey }: TitleKeys): string[] => [...new Set([titleKey, baseKey])];
  const rows = await db.rows<Row & TitleKeys & { key: string }>(
    `select key, song.* from unnest($1::text[]) as key, lateral (
       select ${select.columns}, title_key as "titleKey", base_key as "baseKey" from ${select.table}
       where ${hasTitleKey('key')} order by popularity desc limit ${MAX_PER_TITLE}) song`,
    [[...new Set(names.flatMap(keysOf))]],
  );
  const byKey = new Map<string, (Row & KeyedName)[]>();
  for (const row of rows) {
    if (!byKey.has(row.key)) byKey.set(row.key, []);
    byKey.get(row.key)!.push(keyed(row));
  }
  return (name) => keysOf(name).flatMap((key) => byKey.get(key) ?? []);
}
