import { addDays } from '@dancecard/domain/time';
import { expect, test } from 'vitest';
import { pickFile, sharedFile } from '../support/browserFiles';
import { pathOf, rekordboxXml } from '../support/djLibrary';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { AT_LAST, FIRST_DANCE, FOR_NANA } from '../support/plans';
import { eventIn } from '../support/scenarios';

const server = fileServer();
const openApp = fileBrowser(server);

const SEPTEMBER = { title: 'September', artist: 'Earth, Wind & Fire' };
const EXTENDED = { ...SEPTEMBER, title: 'September (Extended Mix)' };
const REQUEST = 'Check a guest’s request';

const shown = (phone, name) => expect.poll(() => phone.page.getByRole('region', { name }).innerText());
const answers = (phone) => expect.poll(() => phone.page.getByRole('list').innerText());

/** A confirmed wedding next week, from 18:00 to 00:30. */
async function plannedWedding() {
  const client = await server.client();
  const date = addDays((await client.ok.get('/settings')).today, 7);
  const event = await eventIn('confirmed', { client, dj: server.dj }, { date, endTime: '00:30' });
  const path = `/events/${event.id}`;
  const add = (part, body) => client.ok.post(`${path}/${part}`, body);
  const { id: songId } = await add('songs', { list: 'must', ...AT_LAST });
  await add('songs', { list: 'love', title: 'Chicken Fried', artist: 'Zac Brown Band' });
  await add('songs', { list: 'dnp', title: 'Chicken Dance' });
  await add('dedications', FOR_NANA);
  await add('timeline', { ...FIRST_DANCE, songId, notes: 'Fade at 2:10' });
  await add('timeline', { title: 'Toasts', time: '19:30', durationMin: 20 });
  await add('timeline', { title: 'Last Dance', time: '00:20', durationMin: 5 });
  return { client, event, path, add };
}

test('from a pasted list to the decks, and through the night with no signal', async () => {
  const { client, event, path } = await plannedWedding();
  const host = await openApp(client, `${path}/import?list=must`);
  await host.fill('Paste your list', '- Earth, Wind & Fire - September\n- Our Song by Cousin Theo');
  await host.tap('Review songs');
  await host.tap('Add 2 songs to Must-Play');
  await host.see('2 songs added to Must-Play');

  const dj = await openApp(server.dj, path, { cuttable: true, timezoneId: 'Asia/Tokyo' });
  await dj.tap(/^Crate/);
  await dj.tap('Import your library');
  await pickFile(dj, 'Import library', 'rekordbox.xml', rekordboxXml([SEPTEMBER, EXTENDED, AT_LAST]));
  await dj.see('3 tracks imported.');
  await dj.tap('Close');
  await dj.see('2 of 4 in your library');

  dj.link.cut();
  await dj.see('Needs connection');
  await dj.tap(/2 versions/);
  await dj.tap(/^September \(Extended Mix\)/);
  await dj.see('Queued');
  dj.link.restore();
  await dj.gone('Queued');
  const playlist = await sharedFile(dj, 'Export playlist');
  expect(playlist.name).toBe('Maya & Jordan crate.m3u8');
  expect(playlist.text.match(/^\/.*/gm)).toEqual([AT_LAST, EXTENDED].map(pathOf));
  expect((await sharedFile(dj, 'Spreadsheet')).text).toContain('"Earth, Wind & Fire"');

  dj.link.cut();
  await dj.page.clock.setFixedTime(Date.parse(event.startsAt) + 72 * 60_000);
  await dj.page.goto(`${path}/show`);
  await dj.tap('5 minutes later');
  await dj.tap('5 minutes later');
  await shown(dj, 'Now').toMatch(/NOW · 7:10 PM\s+First Dance\s+At Last\s+Etta James\s+Fade at 2:10/);
  await shown(dj, 'Next').toMatch(/NEXT · 7:40 PM · in 28 min\s+Toasts/);
  expect(await dj.text('Offline').count()).toBe(0);
  await dj.fill(REQUEST, 'chiken');
  await answers(dj).toMatch(/Do Not Play\s+Chicken Dance\W+Love List\s+Chicken Fried/);
  await dj.tap('Next moment');
  for (const [list, name] of [
    ['Must-Play 0/3', /^September/],
    ['Dedications 0/1', /^For Nana/],
  ]) {
    await dj.tap(list);
    await dj.page.getByRole('checkbox', { name }).click();
    await dj.tap('Back');
  }

  await dj.page.goto(`${path}/show`);
  await shown(dj, 'Next').toMatch(/NEXT · 12:30 AM · in 5 h 18 min\s+Last Dance/);
  await dj.see('Dedications 1/1');
  await dj.fill(REQUEST, 'earth wind');
  await dj.see('Must-Play · Played');
  await dj.tap('Previous');
  await shown(dj, 'Now').toContain('First Dance');
  expect((await client.ok.get(path)).timeline.map(({ time }) => time)).toEqual(['19:00', '19:30', '00:20']);
});

test('a rehearsal keeps its place through an edit, can be reset, and leaves the night fresh', async () => {
  const { event, path, add } = await plannedWedding();
  const dj = await openApp(server.dj, path, { viewport: { width: 320, height: 568 } });
  await dj.tap(/^Show mode/);
  await dj.tap('Next moment');
  await add('timeline', { title: 'Grand Entrance', time: '18:30', durationMin: 5 });
  await add('timeline', { title: 'Parents’ Dance', time: '19:10', durationMin: 5 });
  await shown(dj, 'Next').toContain('Parents’ Dance');
  await shown(dj, 'Now').toContain('First Dance');
  await dj.tap('Reset');
  await shown(dj, 'Next').toContain('Grand Entrance');

  await dj.tap('Type a request');
  await dj.page.keyboard.type('at las');
  await dj.see('Must-Play · First Dance');

  await dj.tap('5 minutes earlier');
  await dj.see('Running 5 min early');
  await dj.page.clock.setSystemTime(Date.parse(event.startsAt));
  await dj.page.reload();
  await dj.see('On time');
});

test('a truncated library is refused by its cause, and the old one stays', async () => {
  await server.dj.ok.put('/library', rekordboxXml([AT_LAST]));
  const dj = await openApp(server.dj, '/settings');
  await pickFile(dj, 'Import again', 'rekordbox.xml', rekordboxXml([SEPTEMBER, EXTENDED]).subarray(0, -200));
  await dj.tap('Replace');
  await dj.see(/Couldn’t import rekordbox\.xml.*cut/);
  await dj.see(/^1 track · /);

  await pickFile(dj, 'Import again', 'songs.csv', 'Title,Artist\nHalo,Beyoncé\nWaterloo,ABBA\n,Nobody');
  await dj.tap('Replace');
  await dj.see('2 tracks imported. 1 row skipped: no title');
  await dj.see(/^2 tracks · /);
});

test('a client gets the run sheet and a calendar entry, and none of the DJ’s tools', async () => {
  const { client, event, path } = await plannedWedding();
  const phone = await openApp(client, path);
  const runSheet = await sharedFile(phone, /^Run sheet/);
  expect(runSheet).toEqual({ name: 'Maya & Jordan run sheet.pdf', text: expect.stringMatching(/^%PDF-.*%%EOF/s) });
  const { text } = await sharedFile(phone, /^Add to calendar/);
  const stamp = (instant) => instant.replace(/[-:]|\.\d+/g, '');
  expect(text).toContain(`DTSTART:${stamp(event.startsAt)}\r\nDTEND:${stamp(event.endsAt)}\r\nSUMMARY:Maya & Jordan`);
  expect(await phone.text(/^(Crate|Show mode)$/).count()).toBe(0);
});
