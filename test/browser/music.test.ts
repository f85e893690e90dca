import { expect, test } from 'vitest';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { AT_LAST, FIRST_DANCE, newPlan, numberedSongs } from '../support/plans';
import { pickFromSearch, rowOf, swipeLeft } from '../support/planScreens';

const server = fileServer();
const openApp = fileBrowser(server);

async function openMusic(prepare) {
  const plan = await newPlan(await server.client());
  await prepare?.(plan);
  const phone = await openApp(plan.client, `${plan.path}/music`, { hasTouch: true });
  const saved = async () => (await plan.read()).songs.map(({ list, title }) => `${list}: ${title}`);
  return { ...plan, phone, saved };
}

async function withFirstDance({ add }) {
  const song = await add('songs', { ...AT_LAST, list: 'must' });
  await add('timeline', { ...FIRST_DANCE, songId: song.id });
}

test('7. Do Not Play conflict', async () => {
  const { phone, saved } = await openMusic();
  await phone.tap('Do Not Play');
  await phone.tap('Add a song');
  await phone.see('Commonly banned');
  await pickFromSearch(phone, 'dont stop believing', "Don't Stop Believin' Journey");
  await rowOf(phone, "Don't Stop Believin'.*Added").waitFor();
  await phone.tap('Close');

  await phone.tap('Must-Play');
  await phone.tap('Add a song');
  await pickFromSearch(phone, 'journey believin', "Don't Stop Believin' Journey Do Not Play");
  await phone.see('Already on Do Not Play');
  await phone.tap('Keep on Do Not Play');
  await expect.poll(saved).toEqual(["dnp: Don't Stop Believin'"]);

  await phone.tap('Add a custom song');
  await phone.fill('Title', 'don’t stop believin’');
  await phone.fill('Artist', 'journey');
  await phone.tap('Add to Must-Play');
  await phone.see('Already on Do Not Play');
  await phone.tap('Move to Must-Play');
  await expect.poll(saved).toEqual(["must: Don't Stop Believin'"]);
});

test('banning a song in use says what it would cost, then moves it', async () => {
  const { phone, saved, read } = await openMusic(withFirstDance);
  await phone.tap('Do Not Play');
  await phone.tap('Add a song');
  await pickFromSearch(phone, 'at last etta', 'At Last Etta James');
  await phone.see('Already on Must-Play');
  await phone.see(/“First Dance” will be left without a song/);
  await phone.tap('Move to Do Not Play');
  await expect.poll(saved).toEqual(['dnp: At Last']);
  expect((await read()).timeline[0].songId).toBeNull();
});

test('a swipe deletes a song, and Undo puts it back in its place with its note', async () => {
  const songs = numberedSongs(3).map((song) => ({ ...song, note: `Play ${song.title} loud` }));
  const { phone, saved, read } = await openMusic(({ add }) => add('songs/batch', { list: 'must', songs }));
  await swipeLeft(phone, 'Song 2');
  await expect.poll(saved).toEqual(['must: Song 1', 'must: Song 3']);
  await phone.tap('Undo');
  await phone.see('Song 2');
  expect(await phone.text(/^Song \d$/).allInnerTexts()).toEqual(['Song 1', 'Song 2', 'Song 3']);
  await expect.poll(read).toMatchObject({ songs });
});

test('deleting a song in use by tapping asks first, and Undo gives the moment its song again', async () => {
  const { phone, saved, read } = await openMusic(withFirstDance);
  const { timeline } = await read();
  await rowOf(phone, 'At Last Etta James First Dance').click();
  await phone.tap('Delete');
  await phone.see('“First Dance” will be left without a song.');
  await phone.tap('Delete');
  await expect.poll(saved).toEqual([]);
  await phone.tap('Undo');
  await expect.poll(read).toMatchObject({ timeline });
});

test('a song takes a note and moves to another list', async () => {
  const { phone, read } = await openMusic(withFirstDance);
  await rowOf(phone, 'At Last').click();
  await phone.fill('Note', 'acoustic version, fade at 2:10');
  await phone.tap('Love List');
  await phone.tap('Move');
  await phone.see('Moved to Love List');
  await phone.page.getByRole('tab', { name: 'Love List' }).click();
  await rowOf(phone, 'At Last.*fade at 2:10').waitFor();
  expect((await read()).songs).toMatchObject([{ list: 'love', note: 'acoustic version, fade at 2:10' }]);
});

test('a dedication takes a song from search, which joins Love List when Must-Play is full', async () => {
  const { phone, read } = await openMusic(({ add }) => add('songs/batch', { list: 'must', songs: numberedSongs(100) }));
  await phone.see('Must-Play is full: a list holds 100 songs');
  await phone.tap('Dedications');
  await phone.tap('Add a dedication');
  await phone.fill('From', 'Maya');
  await phone.tap('Save');
  await phone.see('To is required');
  await phone.fill('To', 'Nana');
  await phone.fill('Message', 'For every Sunday');
  await phone.tap(/^Song,/);
  await pickFromSearch(phone, 'at last etta', 'At Last Etta James');
  await phone.see('Also joins Love List');
  await phone.tap('Save');
  await rowOf(phone, 'For Nana From Maya “For every Sunday” At Last · Etta James').waitFor();
  const { songs, dedications } = await read();
  expect(songs.at(-1)).toMatchObject({ ...AT_LAST, list: 'love', artworkUrl: expect.stringContaining('/covers/') });
  expect(dedications).toMatchObject([{ toName: 'Nana', songId: songs.at(-1).id }]);
});

test('offline, search needs a connection while a custom song is suggested from the event and queued', async () => {
  const { phone, saved } = await openMusic(({ add }) => add('songs', { ...AT_LAST, list: 'love' }));
  await phone.tap('Add a song');
  await phone.context.setOffline(true);
  await phone.see('Needs connection');
  expect(await phone.field('Search songs or artists').isEditable()).toBe(false);
  await phone.tap('Add a custom song');
  await phone.fill('Title', 'at lst');
  await rowOf(phone, 'At Last Etta James Love List').waitFor();
  await phone.fill('Title', 'Our Song');
  await phone.tap('Add to Must-Play');
  await phone.gone('Custom song');
  await phone.tap('Close');
  await rowOf(phone, 'Our Song Queued').waitFor();
  await phone.context.setOffline(false);
  await phone.gone('Queued');
  await expect.poll(saved).toEqual(['love: At Last', 'must: Our Song']);
});

test('Undo stays within reach when the deleted title is one long word', async () => {
  const title = 'W'.repeat(200);
  const { phone, saved } = await openMusic(({ add }) => add('songs', { title, list: 'must' }));
  await rowOf(phone, title).click();
  await phone.tap('Delete');
  await expect.poll(saved).toEqual([]);
  await phone.tap('Undo');
  await expect.poll(saved).toEqual([`must: ${title}`]);
});
