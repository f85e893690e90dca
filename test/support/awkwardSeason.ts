import { MAX_CENTS, MAX_LENGTH } from '@dancecard/domain/limits';
import { say } from './chat';
import { rekordboxXml } from './djLibrary';
import { AT_LAST, FIRST_DANCE } from './plans';
import { eventIn, packageOf } from './scenarios';

const unbroken = (start, length = MAX_LENGTH.name) => start.padEnd(length, 'Wolfeschlegelsteinhausen');
const WORDY = 'Maximiliana Featherstonehaugh & Bartholomew Okonkwo-Villanueva';
const LONG_SONG = { title: unbroken('Song'), artist: unbroken('Artist') };

async function fillPlan(client, { id }) {
  const add = (part, body) => client.ok.post(`/events/${id}/${part}`, body);
  const atLast = await add('songs', { ...AT_LAST, list: 'must', durationMs: 180_000 });
  const long = await add('songs', { ...LONG_SONG, list: 'must', durationMs: 3_725_000, note: unbroken('Note') });
  await add('songs', { title: 'Signed, Sealed, Delivered (I’m Yours)', artist: 'Stevie Wonder', list: 'must' });
  await add('songs', { title: 'Chicken Dance', artist: 'Werner Thomas', list: 'dnp' });
  await add('timeline', { ...FIRST_DANCE, songId: atLast.id, notes: 'Fade at 2:10, then invite everyone up.' });
  const title = unbroken('Moment', MAX_LENGTH.momentTitle);
  await add('timeline', { ...FIRST_DANCE, title, songId: long.id, notes: unbroken('Notes') });
  await add('dedications', { fromName: WORDY, toName: unbroken('Nana'), message: unbroken('For'), songId: long.id });
}

/** A business whose names and amounts are as long as they may be. Gives its client. */
export async function fillAwkwardSeason(server) {
  const { dj } = server;
  const client = await server.client({ name: unbroken('Client'), email: `${unbroken('a', 60)}@example.test` });
  const people = { client, dj };
  await dj.ok.patch('/settings', { businessName: unbroken('Business'), zelleInstructions: unbroken('Zelle') });
  const terms = { name: unbroken('Golden'), description: unbroken('Sound'), price: MAX_CENTS, deposit: 33_333_333 };
  await dj.ok.patch(`/packages/${(await packageOf(dj, 'golden')).id}`, terms);
  const versions = ['', 'Live'].map((mix) => ({ ...AT_LAST, mix, path: `/Music/${unbroken(mix)}.mp3` }));
  await dj.ok.put('/library', rekordboxXml([...versions, LONG_SONG]));

  const place = { venueName: unbroken('Venue'), venueAddress: WORDY, requirements: unbroken('Needs') };
  const event = await eventIn('confirmed', people, { ...place, name: unbroken('Wedding'), endTime: '00:30' });
  await eventIn('requested', people, { name: WORDY, type: 'birthday' });
  await eventIn('declined', people, { name: 'Acme winter party', type: 'corporate' });
  await eventIn('draft', people, { name: 'Dad’s 60th', type: 'other' });
  const zelle = { method: 'zelle', kind: 'balance', amountCents: 22_222_222, externalRef: unbroken('Ref', 100) };
  await client.ok.post('/payments', { ...zelle, eventId: event.id });
  await fillPlan(client, event);
  for (const sender of [dj, client]) {
    const socket = await sender.socket();
    for (const body of ['Is there power near the lawn?', unbroken('https://example.test/')])
      await say(socket, event, body);
    socket.close();
  }
  return client;
}
