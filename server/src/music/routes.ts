import { dedicationEditSchema, newDedicationSchema } from '@dancecard/domain/dedications';
import { newSongSchema, songBatchSchema, songEditSchema } from '@dancecard/domain/music';
import { route, type Route } from '../platform/route';
import { addDedication, deleteDedication, editDedication } from './dedications';
import { planRoutes } from './planRoutes';
import { addSong, addSongs, deleteSong, editSong } from './songs';

export const musicRoutes: Route[] = [
  ...planRoutes('songs', {
    newSchema: newSongSchema,
    editSchema: songEditSchema,
    add: addSong,
    edit: editSong,
    remove: deleteSong,
  }),
  route('POST /events/:id/songs/batch', 'user', ({ write, id, body }) =>
    write((work) => addSongs(work, id(), body(songBatchSchema))),
  ),
  ...planRoutes('dedications', {
    newSchema: newDedicationSchema,
    editSchema: dedicationEditSchema,
    add: addDedication,
    edit: editDedication,
    remove: deleteDedication,
  }),
];
