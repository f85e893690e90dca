import { MAX_LENGTH } from '@dancecard/domain/limits';
import { renderRunSheet } from '@dancecard/server/runsheet/runSheet';
import fc from 'fast-check';
import { extractText, getDocumentProxy } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { RAISED_LIMITS } from '../../dev/server/standInServer';
import { fileServer } from '../support/fileServer';
import { goldenDraft } from '../support/scenarios';

const server = fileServer({ limits: { ...RAISED_LIMITS, runSheets: 3 } });
let client, event;
beforeEach(async () => {
  client = await server.client();
  event = await goldenDraft(client, { endTime: '00:30' });
});

const add = (what, fields) => client.ok.post(`/events/${event.id}/${what}`, fields);
const addMoment = (time, title, more) => add('timeline', { time, title, durationMin: 5, ...more });
const fetchSheet = async (user = client) => new Uint8Array(await user.ok.get(`/events/${event.id}/run-sheet.pdf`));
const readPages = async (user) => (await extractText(await fetchSheet(user))).text;
const readText = async (user) => (await readPages(user)).join(' ').replace(/\s+/g, ' ');

test('both roles get the whole plan, in order and without prices', async () => {
  await client.ok.patch('/me', { displayName: 'Maya Okafor', phone: '512 555 0142' });
  await server.dj.ok.patch('/settings', { businessName: 'Night Owl DJs' });
  const song = await add('songs', { list: 'must', title: 'At Last', artist: 'Etta James' });
  await add('songs', { list: 'dnp', title: 'Macarena', artist: 'Los del Río', note: 'Even if asked' });
  await addMoment('00:20', 'Last Dance');
  await addMoment('19:30', 'Toasts');
  await addMoment('19:00', 'First Dance', { songId: song.id, notes: 'Fade at 2:10' });
  await add('dedications', { fromName: 'Jordan', toName: 'Rose', message: 'Thank you', songId: song.id });

  const text = await readText(client);
  for (const part of [
    `Client Maya Okafor 512 555 0142 ${client.email}`,
    'Venue Oak Barn 1 Farm Road, Austin TX DJ Night Owl DJs',
    'Special requirements Two wireless microphones',
    '7:00 PM 5 min First Dance At Last · Etta James Fade at 2:10 7:30 PM 5 min Toasts 12:20 AM next day 5 min Last Dance',
    'Dedications From Jordan to Rose At Last · Etta James Thank you',
    'Must-Play At Last · Etta James',
    'Do Not Play Macarena · Los del Río Even if asked',
  ]) {
    expect(text.replaceAll(' ', '')).toContain(part.replaceAll(' ', ''));
  }
  expect(text).not.toContain('$');
  expect(await readText(server.dj)).toBe(text);
});

test('an empty plan is a one-page download that says so', async () => {
  const { headers } = await client.get(`/events/${event.id}/run-sheet.pdf`);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toBe('attachment; filename="Maya-Jordan-run-sheet.pdf"');
  expect(await readText()).toMatch(/No moments planned yet\..*No songs are banned\..*Page 1 of 1$/);
});

test('a user past their share of run sheets is told to wait, and others are not', async () => {
  const replies = await Promise.all(
    [client, client, client, client, server.dj].map((user) => user.get(`/events/${event.id}/run-sheet.pdf`)),
  );
  expect(replies.pop().status).toBe(200);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429]);
});

test('names print in any script, and what no font has is marked', async () => {
  const titles = [
    'Płuca',
    `Royce Da 5'9"`,
    '강남스타일',
    '夜に駆ける',
    '月亮代表我的心',
    'Ζορμπάς',
    'Кино',
    'הבה נגילה',
    'Party 🎉',
  ];
  for (const title of [...titles, 'Beyonce\u0301', 'Private \ue123 use']) await add('songs', { list: 'must', title });
  // The second sheet uses fonts that the first has already drawn from.
  for (const text of [await readText(), await readText()]) {
    for (const title of [...titles, 'Beyoncé', 'Private [?] use']) expect(text).toContain(title);
  }
});

test('long text flows over numbered pages, complete and inside the margins', async () => {
  const name = 'W'.repeat(MAX_LENGTH.name);
  await client.ok.patch(`/events/${event.id}`, { name, requirements: '§'.repeat(MAX_LENGTH.description) });
  await addMoment('19:00', 'Speeches', { notes: '¶\n'.repeat(MAX_LENGTH.momentNotes / 2) });
  for (let number = 0; number < 12; number++) {
    await add('songs', { list: 'dnp', title: `Banned ${number}`, artist: name, note: 'no '.repeat(160) });
  }

  const pages = await readPages();
  expect(pages.join('').match(/§/g)).toHaveLength(MAX_LENGTH.description);
  expect(pages.join('').match(/¶/g)).toHaveLength(MAX_LENGTH.momentNotes / 2);
  expect(pages.at(-1)).toMatch(/^Do Not Play, continued/);
  const pdf = await getDocumentProxy(await fetchSheet());
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    const outside = items.filter(
      ({ width, transform: [, , , , x, y] }) => x < 43 || x + width > 569 || y < 28 || y > 748,
    );
    expect(outside).toEqual([]);
  }
});

test('no text breaks the sheet', async () => {
  const detail = await client.ok.get(`/events/${event.id}`);
  const complexScripts = fc.integer({ min: 0x300, max: 0x1fff }).map((code) => String.fromCharCode(code));
  const text = fc.oneof(...['grapheme', 'binary', complexScripts].map((unit) => fc.string({ unit, size: 'medium' })));
  await fc.assert(
    fc.asyncProperty(text, text, async (name, requirements) => {
      const sheet = await renderRunSheet({ ...detail, name, requirements }, { businessName: name, today: detail.date });
      expect(sheet.subarray(-6).toString()).toBe('%%EOF\n');
    }),
    { seed: 6, numRuns: 15 },
  );
});
