import type { IdeaTag } from '@dancecard/domain/ideas';
import type { Queries } from '../platform/database';
import { KNOWN_SONG_COLUMNS, type KnownSong } from './knownSongs';

const MAX_IDEAS = 40;

export function listIdeas(db: Queries, tag: IdeaTag): Promise<KnownSong[]> {
  return db.rows(
    `select ${KNOWN_SONG_COLUMNS} from known_songs
     where origin = 'catalogue' and $1 = any (moments) order by popularity desc, title_key limit ${MAX_IDEAS}`,
    [tag],
  );
}
