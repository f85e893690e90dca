import { optionalText } from '@dancecard/domain/fields';
import { IDEA_TAGS } from '@dancecard/domain/ideas';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import { z } from 'zod';
import { route, type Route } from '../platform/route';
import { readCover } from './covers';
import { listIdeas } from './ideas';
import { toCatalogueSong } from './knownSongs';
import { searchSongs } from './search';

const searchSchema = z.object({ q: optionalText('A search', MAX_LENGTH.name).default('') });
const ideasSchema = z.object({ for: z.enum(IDEA_TAGS, `"for" must be one of: ${IDEA_TAGS.join(', ')}`) });

export const catalogueRoutes: Route[] = [
  route('GET /songs/search', 'user', async ({ services: { db, publicUrl }, query }) =>
    (await searchSongs(db, query(searchSchema).q)).map((song) => toCatalogueSong(publicUrl, song)),
  ),
  route('GET /songs/ideas', 'user', async ({ services: { db, publicUrl }, query }) =>
    (await listIdeas(db, query(ideasSchema).for)).map((song) => toCatalogueSong(publicUrl, song)),
  ),
  route('GET /covers/:number.svg', 'public', ({ request }) => readCover(Number(request.params.number))),
];
