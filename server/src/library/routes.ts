import { versionChoiceSchema } from '@dancecard/domain/library';
import { MAX_IMPORT } from '@dancecard/domain/limits';
import { route, type Route } from '../platform/route';
import { chooseVersion, matchCrate, readCrate } from './crate';
import { cratePlaylist, crateSpreadsheet } from './crateFiles';
import { readLibrary, replaceLibrary } from './library';
import { previewPlaylist } from './preview';
import { readUpload } from './upload';

export const libraryRoutes: Route[] = [
  route(
    'POST /playlists/preview',
    'user',
    async ({ services, request }) => previewPlaylist(services, await readUpload(request, MAX_IMPORT.playlist)),
    { body: 'stream' },
  ),
  route('GET /library', 'provider', async ({ services }) => ({ library: await readLibrary(services.db) })),
  route(
    'PUT /library',
    'provider',
    async ({ services, request, write }) => {
      // Read first, so that a slow upload holds no connection and no lock.
      const file = await readUpload(request, MAX_IMPORT.library);
      return write(({ tx, now }) => replaceLibrary(tx, services.live, file, now));
    },
    { body: 'stream' },
  ),
  route('GET /events/:id/crate', 'provider', ({ services, actor, id }) => readCrate(services, actor, id())),
  route('PUT /events/:id/crate/:songId', 'provider', async ({ services, actor, id, body, write }) => {
    await write((work) => chooseVersion(work, id(), id('songId'), body(versionChoiceSchema).versionId));
    return readCrate(services, actor, id());
  }),
  route('GET /events/:id/crate.m3u8', 'provider', async ({ services, actor, id }) =>
    cratePlaylist(await matchCrate(services, actor, id())),
  ),
  route('GET /events/:id/crate.csv', 'provider', async ({ services, actor, id }) =>
    crateSpreadsheet(await matchCrate(services, actor, id())),
  ),
];
