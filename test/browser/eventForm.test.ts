import { formatDate } from '@dancecard/domain/time';
import { expect, test } from 'vitest';
import { fillEventForm } from '../support/eventForm';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { eventIn, freshDate } from '../support/scenarios';

const server = fileServer();
const openApp = fileBrowser(server);
const eventsOf = async (client) => (await client.ok.get('/events')).items;

test('2. Guest count validation', async () => {
  const client = await server.client();
  const phone = await openApp(client);
  await phone.tap('Plan an event');
  await fillEventForm(phone, { guestCount: 0 });
  await phone.tap('Save and continue');
  await phone.see('Guest count must be between 1 and 2,000');
  expect(await eventsOf(client)).toEqual([]);
});

test('the first error comes into view, and typed text is not lost without a question', async () => {
  const phone = await openApp(await server.client(), '/', { viewport: { width: 320, height: 568 } });
  await phone.tap('Plan an event');
  await phone.fill('Special requirements', 'No stairs');
  expect((await phone.field('Event name').boundingBox()).y).toBeLessThan(0);
  await phone.tap('Save and continue');
  await expect.poll(async () => (await phone.text('Event name is required').boundingBox()).y).toBeGreaterThan(100);
  await phone.tap('Back');
  await phone.tap('Keep editing');
  expect(await phone.field('Special requirements').inputValue()).toBe('No stairs');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.see('No events yet');
});

test('an unavailable date is named but saved as a draft, and Back skips the form', async () => {
  const date = freshDate();
  await server.dj.ok.put(`/blocked-dates/${date}`);
  const client = await server.client();
  const phone = await openApp(client);
  await phone.tap('Add an event');
  const fields = await fillEventForm(phone, { date, endTime: '00:30' });
  await phone.see(`${formatDate(date, 'weekday')} is not available.`);
  await phone.see('Runs 6 h 30 min, ending the next day');
  await phone.tap('Save and continue');
  await phone.see('This event runs 30 min longer than the 6 hours included.');
  await phone.see(`${formatDate(date, 'weekday')} is not available`);
  await phone.tap('Back');
  await phone.see('Date not secured yet');
  expect(await eventsOf(client)).toMatchObject([{ ...fields, status: 'draft' }]);
});

test('an event and its package are chosen offline, and arrive once on reconnect', async () => {
  const client = await server.client();
  const phone = await openApp(client, '/', { cuttable: true });
  await phone.tap('Plan an event');
  const fields = await fillEventForm(phone);
  phone.link.cut();
  await phone.see(/^Offline/);
  await phone.tap('Save and continue');
  await phone.tap('Choose Silver');
  await phone.see('Needs connection');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.see('Date not secured yet');
  await phone.see('Queued');
  phone.link.restore();
  await phone.gone('Queued');
  await expect.poll(() => eventsOf(client)).toMatchObject([{ ...fields, packageName: 'Silver' }]);
});

test('an edit leaves alone what the other side changed meanwhile', async () => {
  const client = await server.client();
  const { id } = await eventIn('confirmed', { client, dj: server.dj });
  const phone = await openApp(client, `/events/${id}`);
  await phone.tap('Edit');
  await phone.fill('Guest count', '1,200');
  await server.dj.ok.patch(`/events/${id}`, { venueName: 'The Mill' });
  await phone.page.getByText('The Mill', { exact: true }).waitFor({ state: 'attached' });
  await phone.tap('Save changes');
  await phone.see('Guest count changed from 150 to 1,200');
  expect(await client.ok.get(`/events/${id}`)).toMatchObject({ guestCount: 1200, venueName: 'The Mill' });
});
