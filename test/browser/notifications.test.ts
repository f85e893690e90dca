import { expect, test } from 'vitest';
import { newThread, say } from '../support/chat';
import { chatPath, send, setVisibility } from '../support/chatScreen';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { goldenDraft } from '../support/scenarios';

const server = fileServer();
const openApp = fileBrowser(server);

const tokenOf = async (user) => (await user.ok.get('/me')).pushToken;
const isRegistered = (user) => expect.poll(() => tokenOf(user)).toBeTruthy();

function tapPush(phone, data, { appIsRunning = true } = {}) {
  return phone.page.evaluate(
    ([tap, isHeard]) => {
      sessionStorage.setItem('dancecard.pushTap', tap);
      if (isHeard) dispatchEvent(new Event('dancecard:push-tap'));
    },
    [JSON.stringify(data), appIsRunning],
  );
}

/** Changes it in the phone's settings, and returns to the app. */
async function withdrawPermission(phone, user, permission) {
  await isRegistered(user);
  await phone.page.evaluate((value) => sessionStorage.setItem('dancecard.pushPermission', value), permission);
  await setVisibility(phone, 'visible');
  await expect.poll(() => tokenOf(user)).toBeNull();
}

test("a tap on a message's push opens its thread", async () => {
  const { client, event } = await newThread(server);
  const phone = await openApp(client, '/profile');
  await isRegistered(client);
  await say(await server.dj.socket(), event, 'You’re confirmed!');
  const push = () => server.inbox.items.find(({ kind, to }) => kind === 'push' && to === client.email);
  await expect.poll(push).toBeDefined();

  await tapPush(phone, push().data);
  await phone.see('You’re confirmed!');
  await phone.tap('Back');
  await phone.see('Your details');
});

test.each([
  ['chat', '/chat', 'No messages yet'],
  ['payments', '/payments', 'No payments yet'],
  ['event', '', 'Details'],
])('a tap that starts the app opens the %s screen, with home behind it', async (screen, path, landmark) => {
  const { client, event } = await newThread(server);
  const phone = await openApp(client, '/profile');
  await phone.see('Your details');
  await tapPush(phone, { userId: client.id, eventId: event.id, screen }, { appIsRunning: false });
  await phone.page.goto('/');

  await phone.see(landmark);
  await expect.poll(() => new URL(phone.page.url()).pathname).toBe(`/events/${event.id}${path}`);
  await phone.tap('Back');
  await phone.button('Profile').waitFor();
});

test('a push for an earlier user of the phone, or a malformed one, opens nothing', async () => {
  const { client, event } = await newThread(server);
  const booth = await openApp(server.dj);
  await isRegistered(server.dj);
  const target = { userId: server.dj.id, eventId: event.id, screen: 'chat' };
  for (const data of [{ ...target, userId: client.id, screen: 'event' }, { ...target, screen: 'edit' }, 'text', target])
    await tapPush(booth, data);

  await booth.field('Message').waitFor();
  await booth.tap('Back');
  await expect.poll(() => new URL(booth.page.url()).pathname).toBe('/bookings');
});

test('permission is asked after a first message, and not at the start', async () => {
  const { client, event } = await newThread(server);
  const phone = await openApp(client, '/profile');
  await withdrawPermission(phone, client, 'not-asked');
  await phone.page.goto(chatPath(event));
  await phone.see('No messages yet');
  expect(await tokenOf(client)).toBeNull();

  await send(phone, 'Hello');
  await isRegistered(client);
});

test('permission is asked once an event is booked', async () => {
  const client = await server.client();
  const { id } = await goldenDraft(client);
  const phone = await openApp(client, `/events/${id}`);
  await withdrawPermission(phone, client, 'not-asked');

  await client.ok.post('/payments', { eventId: id, method: 'zelle', kind: 'deposit', amountCents: 30000 });
  await isRegistered(client);
});

test('with permission denied badges still show, and Profile leads to the settings', async () => {
  const { client, event } = await newThread(server);
  const phone = await openApp(client, '/profile');
  await withdrawPermission(phone, client, 'denied');
  await say(await server.dj.socket(), event, 'Hello');
  await phone.button('Messages, 1 new').waitFor();

  await phone.tap('Open settings');
  await isRegistered(client);
  await phone.gone('Open settings');
});

test('the Profile toggle is saved', async () => {
  const client = await server.client();
  const phone = await openApp(client, '/profile');
  for (const isOn of [false, true]) {
    await phone.page.getByRole('switch', { name: /^Notifications/, checked: !isOn }).click();
    await expect.poll(async () => (await client.ok.get('/me')).notificationsEnabled).toBe(isOn);
  }
});
