import { expect, test } from 'vitest';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { eventFields, eventIn, packageOf } from '../support/scenarios';

const server = fileServer();
const openApp = fileBrowser(server);

test('a new provider is led through setting up, and Settings edits the same details', async () => {
  const booth = await openApp(server.dj);
  await booth.tap('Name your business');
  await booth.fill('Business name', 'Night Owl DJs');
  await booth.tap('Save');
  await booth.tap('Add payment details');
  await booth.fill('Venmo handle', 'night owl');
  await booth.tap('Save');
  await booth.see(/^Enter only the handle/);
  await booth.fill('Venmo handle', '@night-owl');
  await booth.fill('Cash note', 'On the night');
  await booth.tap('Save');
  await booth.tap('Check your packages');
  await booth.see('What clients choose from');
  await booth.tap('Bookings');
  await booth.see('No bookings yet');
  expect(await booth.text('Get set up').count()).toBe(0);

  await booth.tap('Settings');
  await booth.tap('Edit business');
  await booth.fill('Events per day', '2');
  await booth.tap('Save');
  const saved = { businessName: 'Night Owl DJs', venmoHandle: '@night-owl', cashNote: 'On the night', eventsPerDay: 2 };
  await expect.poll(() => server.dj.ok.get('/settings')).toMatchObject(saved);
});

test('correcting a price keeps the booking’s other terms, even if its package has been withdrawn', async () => {
  const { id } = await eventIn('confirmed', { client: await server.client(), dj: server.dj });
  const diamond = await packageOf(server.dj, 'diamond');
  await server.dj.ok.put(`/events/${id}/package`, { packageId: diamond.id });
  await server.dj.ok.patch(`/packages/${diamond.id}`, { active: false, hours: 5, description: 'DJ only' });
  const booth = await openApp(server.dj, `/events/${id}/package`);
  await booth.tap('Choose Diamond');
  await booth.fill('Agreed price ($)', '2000');
  await booth.tap('Save');
  await booth.see('Total $2,000.00');
  const terms = { priceCents: 200000, packageHours: 8, packageDescription: diamond.description };
  expect(await server.dj.ok.get(`/events/${id}`)).toMatchObject(terms);
});

test('an edited package reaches a client’s open picker, and an inactive one leaves it', async () => {
  const client = await server.client();
  const { id } = await client.ok.post('/events', eventFields());
  const [phone, booth] = await Promise.all([openApp(client, `/events/${id}/package`), openApp(server.dj, '/packages')]);
  await booth.tap('Edit Golden');
  await booth.fill('Price ($)', '250');
  await booth.tap('Save');
  await booth.see('The deposit can’t be more than the price');
  await booth.fill('Price ($)', '1,650.50');
  await booth.fill('Hours included', '6.5');
  await booth.fill('Description', 'Fog machine\nDJ and MC');
  await booth.tap('Save');
  await phone.see('$1,650.50');
  await phone.see('Fog machine');
  expect(await packageOf(client, 'golden')).toMatchObject({ price: 165050, deposit: 30000, hours: 6.5 });

  await phone.see('Choose Silver');
  await booth.tap('Edit Silver');
  await booth.page.getByRole('switch', { name: /Active/ }).click();
  await booth.tap('Save');
  await phone.gone('Choose Silver');
});
