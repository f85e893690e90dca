import { addDays } from '@dancecard/domain/time';
import { expect, test } from 'vitest';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { AT_LAST, FIRST_DANCE, newPlan } from '../support/plans';
import { pickFromSearch, rowOf, swipeLeft } from '../support/planScreens';
import { eventIn } from '../support/scenarios';

const server = fileServer();
const openApp = fileBrowser(server);

async function addMoment(phone, preset, time, fillIn) {
  await phone.tap('Add a moment');
  await phone.tap(preset);
  await phone.pick('Time', time);
  await fillIn?.();
  await phone.tap('Save');
  await phone.gone('New moment');
}

async function exportedText(phone) {
  await phone.tap('Export');
  const text = await phone.page.getByTestId('shared-text').textContent();
  await phone.tap('Done');
  return text;
}

test('8. Timeline export', async () => {
  const { client, path, add } = await newPlan(await server.client());
  await add('songs', { title: 'Our Song', artist: 'Jordan’s brother', list: 'love' });
  const phone = await openApp(client, `${path}/timeline`);
  await addMoment(phone, 'Toasts', '19:30', async () => {
    await phone.fill('Notes', 'Two microphones');
    await phone.tap(/^Song,/);
    await rowOf(phone, 'Our Song').click();
  });
  await addMoment(phone, 'First Dance', '19:00', async () => {
    await phone.fill('Notes', 'Fade at 2:10');
    await phone.tap(/^Song,/);
    await phone.see('Popular first dances');
    await pickFromSearch(phone, 'at last etta', 'At Last Etta James');
  });

  const text = await exportedText(phone);
  expect(text.split('\n\n').slice(1)).toEqual([
    '7:00 PM – First Dance (5 min)\n  Song: At Last · Etta James\n  Notes: Fade at 2:10',
    '7:30 PM – Toasts (15 min)\n  Song: Our Song · Jordan’s brother\n  Notes: Two microphones',
  ]);
  await phone.tap('Copy');
  await phone.see('Timeline copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(text);
});

test('an event past midnight keeps its order on screen and in the export, and sees an overlap across it', async () => {
  const { client, path, add } = await newPlan(await server.client(), { startTime: '18:00', endTime: '01:00' });
  await add('timeline', { title: 'Sparklers', time: '23:50', durationMin: 45 });
  await add('timeline', { title: 'Set-up', time: '16:00', durationMin: 60 });
  const phone = await openApp(client, `${path}/timeline`);
  await addMoment(phone, 'Last Dance', '00:30', () => phone.see('Overlaps Sparklers by 5 min. You can still save it.'));

  await phone.see('Overlaps Sparklers by 5 min');
  const times = ['4:00 PM', '11:50 PM', '12:30 AM, next day'];
  expect(await phone.text(/^\d+:\d\d [AP]M(, next day)?$/).allInnerTexts()).toEqual(times);
  expect((await exportedText(phone)).match(/^\d.*?(?= –)/gm)).toEqual(times);
});

test('moments at one time are reordered, edited, swiped away and brought back', async () => {
  const { client, path, add, read } = await newPlan(await server.client());
  await add('timeline', FIRST_DANCE);
  const toasts = await add('timeline', { ...FIRST_DANCE, title: 'Toasts' });
  const titles = async () => (await read()).timeline.map(({ title }) => title);
  const phone = await openApp(client, `${path}/timeline`, { hasTouch: true });
  await phone.tap('Move Toasts earlier');
  await expect.poll(titles).toEqual(['Toasts', 'First Dance']);

  await phone.text('Toasts').click();
  await phone.fill('Title', 'Speeches');
  await server.dj.ok.patch(`${path}/timeline/${toasts.id}`, { notes: 'From the DJ, meanwhile' });
  await phone.tap('Save');
  await phone.gone('Edit moment');
  await phone.see('From the DJ, meanwhile');
  const { timeline } = await read();
  expect(timeline[0]).toMatchObject({ title: 'Speeches', notes: 'From the DJ, meanwhile' });

  await swipeLeft(phone, 'Speeches', 105);
  await phone.tap('Delete Speeches');
  await expect.poll(titles).toEqual(['First Dance']);
  await phone.tap('Undo');
  await expect.poll(read).toMatchObject({ timeline });
});

test('12. Editing lock', async () => {
  const client = await server.client();
  const date = addDays((await client.ok.get('/settings')).today, 1);
  const startTime = new Date().toLocaleTimeString('en-GB', { timeZone: server.services.timeZone, timeStyle: 'short' });
  const { path } = await newPlan(client, { date, startTime, endTime: startTime === '23:00' ? '23:30' : '23:00' });
  await server.dj.ok.post(`${path}/songs`, { ...AT_LAST, list: 'must' });

  const phone = await openApp(client, `${path}/music`);
  await phone.see(/edits lock 48 hours before the start/);
  await phone.see('At Last');
  expect(await phone.button('Add a song').isDisabled()).toBe(true);
  expect(await rowOf(phone, '(At Last|Import)').count()).toBe(0);
  await phone.tap('Open messages');
  await phone.page.waitForURL(`**${path}/chat`);

  const dj = await openApp(server.dj, `${path}/timeline`);
  await dj.see('You can edit · client edits locked');
  await addMoment(dj, 'Toasts', '19:30');
  await phone.page.goto(`${path}/timeline`);
  await phone.see('Toasts');
  expect(await phone.button('Add a moment').isDisabled()).toBe(true);
});

test('a completed event is read-only for the provider too', async () => {
  const { id } = await eventIn('completed', { client: await server.client(), dj: server.dj });
  const phone = await openApp(server.dj, `/events/${id}/timeline`);
  await phone.see('This event is completed, so it is read-only');
  expect(await phone.button('Add a moment').isDisabled()).toBe(true);
});
