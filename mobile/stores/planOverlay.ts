import type { EventDetail } from '@dancecard/domain/events';
import { checkSongPlacement, excludedBy, orderAfter, type NewSong, type Song } from '@dancecard/domain/music';
import { twinsOf } from '@dancecard/domain/songIdentity';
import { sortTimeline } from '@dancecard/domain/timeline';
import type { PlanCommand } from './commands';

interface Item {
  id: string;
}

const nextOrder = (items: { order: number }[]): number => orderAfter(Math.max(0, ...items.map((item) => item.order)));

// The server may have made a change whose reply is yet to come, so adding twice must add once.
const added = <Added extends Item>(items: Added[], item: Added): Added[] =>
  items.some(({ id }) => id === item.id) ? items : [...items, item];
const removed = <Kept extends Item>(items: Kept[], id: string): Kept[] => items.filter((item) => item.id !== id);

export function edited<Edited extends Item>(items: Edited[], id: string, edit: Partial<Edited>): Edited[] {
  return items.map((item) => (item.id === id ? { ...item, ...edit } : item));
}

/** Moments and dedications lose a song that is gone or banned. */
function withSongs(event: EventDetail, songs: Song[]): EventDetail {
  const playable = new Set(songs.filter((song) => song.list !== 'dnp').map((song) => song.id));
  const relink = <User extends { songId: string | null }>(user: User): User =>
    !user.songId || playable.has(user.songId) ? user : { ...user, songId: null };
  return { ...event, songs, dedications: event.dedications.map(relink), timeline: event.timeline.map(relink) };
}

function placeSong(event: EventDetail, song: Song, move?: boolean): EventDetail {
  const others = removed(event.songs, song.id);
  const twins = twinsOf(song, others);
  const listSize = others.filter(({ list }) => list === song.list).length;
  if (checkSongPlacement({ list: song.list, listSize, twins, move })) return event;
  const displaced = excludedBy(song.list, twins);
  const songs = [...others.filter((other) => !displaced.includes(other)), song].sort((a, b) => a.order - b.order);
  return withSongs(event, songs);
}

function addSong(event: EventDetail, { move, ...fields }: NewSong & Item, createdAt: string): EventDetail {
  if (event.songs.some(({ id }) => id === fields.id)) return event;
  const blank = { catalogId: null, artworkUrl: null, durationMs: null, note: '', order: nextOrder(event.songs) };
  return placeSong(event, { ...blank, ...fields, eventId: event.id, createdAt }, move);
}

export function applyToPlan(event: EventDetail, command: PlanCommand, queuedAt: string): EventDetail {
  if (command.type === 'song.addMany') {
    const { list, songs } = command.body;
    return songs.reduce((plan, song) => addSong(plan, { ...song, list }, queuedAt), event);
  }
  const { eventId, itemId: id } = command;
  const { songs, dedications, timeline } = event;
  switch (command.type) {
    case 'song.add':
      return addSong(event, { ...command.body, id }, queuedAt);
    case 'song.edit': {
      const { move, ...edit } = command.body;
      const song = songs.find((candidate) => candidate.id === id);
      return song ? placeSong(event, { ...song, ...edit }, move) : event;
    }
    case 'song.delete':
      return withSongs(event, removed(songs, id));
    case 'dedication.add':
      return { ...event, dedications: added(dedications, { songId: null, message: '', ...command.body, id, eventId }) };
    case 'dedication.edit':
      return { ...event, dedications: edited(dedications, id, command.body) };
    case 'dedication.delete':
      return { ...event, dedications: removed(dedications, id) };
    case 'moment.add': {
      const moment = { songId: null, notes: '', order: nextOrder(timeline), ...command.body, id, eventId };
      return { ...event, timeline: sortTimeline(added(timeline, moment), event) };
    }
    case 'moment.edit':
      return { ...event, timeline: sortTimeline(edited(timeline, id, command.body), event) };
    case 'moment.delete':
      return { ...event, timeline: removed(timeline, id) };
  }
}
