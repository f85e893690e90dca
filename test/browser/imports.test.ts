import { addDays } from '@dancecard/domain/time';
import { expect, test } from 'vitest';
import { pickFile } from '../support/browserFiles';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { AT_LAST, newPlan, numberedSongs } from '../support/plans';

const server = fileServer();
const openApp = fileBrowser(server);

const tick = (phone, name) => phone.page.getByRole('checkbox', { name }).first().click();
const songsOn = async (plan, list) => (await plan.read()).songs.filter((song) => song.list === list);

test('a pasted list is reviewed, corrected and added in one step', async () => {
  const plan = await newPlan(await server.client());
  await plan.add('songs', { list: 'love', ...AT_LAST });
  await plan.add('songs', { list: 'dnp', title: 'Macarena', artist: 'Los del Río' });
  const phone = await openApp(plan.client, `${plan.path}/music`);
  await phone.tap('Import');
  await phone.fill(
    'Paste your list',
    `Hi Sam,
    1. ABBA - Dancing Queen
    2. dancing queen by abba
    3. At Last - Etta James
    4. Macarena - Los Del Rio
    5. Cousin Theo - Płuca
    6. Septembre - Earth, Wind & Fire
    7. Halo - Beyonce`,
  );
  await phone.tap('Review songs');
  await phone.see('7 songs found');
  await phone.tap('Love List');
  await phone.see('1 row skipped: not a song');
  await phone.see('Repeated in this import');
  await phone.see('Already on Love List');
  await phone.see('Already on Do Not Play');

  await phone.tap('Correct Cousin Theo');
  await phone.tap('Swap title and artist');
  await phone.tap('Correct September');
  await phone.tap('Wrong song, keep as written');
  await tick(phone, /^Halo/);
  await phone.tap('Add 3 songs to Love List');
  await phone.see(/^4 of 100 songs/);
  expect(await songsOn(plan, 'love')).toMatchObject([
    AT_LAST,
    { title: 'Dancing Queen', artist: 'ABBA', catalogId: expect.any(String) },
    { title: 'Płuca', artist: 'Cousin Theo', catalogId: null },
    { title: 'Septembre', artist: 'Earth, Wind & Fire', catalogId: null },
  ]);
});

test('bad files are refused by their cause, and any song of 5,000 can take a free place', async () => {
  const plan = await newPlan(await server.client());
  const phone = await openApp(plan.client, `${plan.path}/import?list=love`);
  const uploads = [];
  phone.page.on('request', (request) => request.url().endsWith('/playlists/preview') && uploads.push(request));
  await pickFile(phone, 'Choose a file', 'everything.csv', Buffer.alloc(5 * 2 ** 20 + 1, 'a'));
  await phone.see(/everything\.csv.*the limit is 5 MB/);
  expect(uploads).toEqual([]);
  await pickFile(phone, 'Choose a file', 'list.jpg', [0xff, 0xd8, 0xff, 0xe0, 0, 0x10]);
  await phone.see(/list\.jpg.*This is a photo/);

  const rows = numberedSongs(5000).map(({ title, artist }) => `${title};${artist}`);
  await pickFile(phone, 'Choose a file', 'party.csv', ['Title;Artist', ...rows].join('\r\n'));
  await phone.see('4,900 songs won’t fit.');
  await tick(phone, /^Song 1 /);
  await phone.tap('Left out 4,901');
  await tick(phone, /^Song 103 /);
  await phone.tap('Add 100 songs to Love List');
  await phone.see('100 songs added to Love List');
  const titles = (await songsOn(plan, 'love')).map(({ title }) => title);
  expect([titles.length, titles[0], titles.at(-1)]).toEqual([100, 'Song 2', 'Song 103']);
});

test('pasted text outlasts a lost connection, a restart and the lock', async () => {
  const { today } = await server.dj.ok.get('/settings');
  const plan = await newPlan(await server.client());
  const phone = await openApp(plan.client, `${plan.path}/import`, { cuttable: true });
  await phone.fill('Paste your list', 'Our Song - Cousin Theo');
  phone.link.cut();
  await phone.page.reload();
  expect(await phone.button('Needs connection').isDisabled()).toBe(true);

  phone.link.restore();
  await phone.tap('Review songs');
  await phone.see('1 song found');
  await server.dj.ok.patch(plan.path, { date: addDays(today, 1) });
  await phone.see(/edits lock 48 hours before the start/);
  expect(await phone.button('Add 1 song to Must-Play').isDisabled()).toBe(true);
  await phone.tap('Back');
  expect(await phone.field('Paste your list').inputValue()).toBe('Our Song - Cousin Theo');
});

test('songs added as the connection drops are queued, and arrive later', async () => {
  const plan = await newPlan(await server.client());
  const phone = await openApp(plan.client, `${plan.path}/import?list=dnp`, { cuttable: true });
  await phone.fill('Paste your list', 'Rock Star - Royce Da 5\'9"');
  await phone.tap('Review songs');
  await phone.see('Custom song');
  phone.link.cut();
  await phone.tap('Add 1 song to Do Not Play');
  await phone.see('1 song queued for Do Not Play');
  phone.link.restore();
  await expect.poll(() => songsOn(plan, 'dnp')).toMatchObject([{ title: 'Rock Star', artist: 'Royce Da 5\'9"' }]);
});
