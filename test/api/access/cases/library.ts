import { rekordboxXml } from '../../../support/djLibrary';

const song = { title: 'September', artist: 'Earth, Wind & Fire' };

export default {
  'POST /playlists/preview': { allows: 'users', request: () => ({ body: Buffer.from('At Last - Etta James') }) },
  'GET /library': { allows: 'providers' },
  'PUT /library': { allows: 'providers', request: () => ({ body: rekordboxXml([song]) }) },
  'GET /events/:id/crate': { allows: 'providers' },
  'GET /events/:id/crate.m3u8': { allows: 'providers' },
  'GET /events/:id/crate.csv': { allows: 'providers' },
  'PUT /events/:id/crate/:songId': {
    allows: 'providers',
    async request({ dj, event }) {
      await dj.ok.put('/library', rekordboxXml([song]));
      await dj.ok.post(`/events/${event.id}/songs`, { ...song, list: 'must' });
      const [{ id, versionId }] = (await dj.ok.get(`/events/${event.id}/crate`)).songs;
      return { params: { songId: id }, body: { versionId } };
    },
  },
};
