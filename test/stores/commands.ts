import { randomUUID } from 'node:crypto';

export const addSong = (eventId, title) => ({
  type: 'song.add',
  eventId,
  itemId: randomUUID(),
  body: { list: 'must', title, artist: 'ABBA' },
});

export const addMoment = (eventId, title, extra) => ({
  type: 'moment.add',
  eventId,
  itemId: randomUUID(),
  body: { title, time: '19:00', durationMin: 5, ...extra },
});

export const say = (eventId, text) => ({ type: 'message.send', eventId, body: { text } });

export const editEvent = (eventId, body) => ({ type: 'event.edit', eventId, body });
