import { expect, test } from 'vitest';
import { fillThread, newThread, say, storedMessages } from '../support/chat';
import { chatPath, fromTheTop, send, setVisibility } from '../support/chatScreen';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';

const server = fileServer();
const openApp = fileBrowser(server);

const storedBodies = async (event) => (await storedMessages(server.dj, event)).map(({ body }) => body);
const unreadBy = async (client) => (await client.ok.get('/overview')).unreadMessages;

test('9. Messaging', async () => {
  const { client, event } = await newThread(server);
  const [phone, booth] = await Promise.all([client, server.dj].map((user) => openApp(user, chatPath(event))));
  await booth.see('No messages yet');

  await send(phone, 'Is there <b>power</b> by the arch?');
  await booth.see('Is there <b>power</b> by the arch?');
  await phone.see(/^\d+:\d\d [AP]M · Read$/);
  expect(await phone.field('Message').inputValue()).toBe('');

  await send(booth, 'Yes, two outlets');
  await expect
    .poll(() => fromTheTop(phone, /^(Is there|Yes)/))
    .toEqual(['Is there <b>power</b> by the arch?', 'Yes, two outlets']);
  await phone.see('Today');
});

test('10. Offline message', async () => {
  const { client, event } = await newThread(server);
  const [phone, booth] = await Promise.all([client, server.dj].map((user) => openApp(user, chatPath(event))));
  await phone.see('No messages yet');
  await phone.context.setOffline(true);
  await phone.see('Offline');

  await send(phone, 'Could we fade it early?');
  await phone.see('Queued');
  expect(await storedBodies(event)).toEqual([]);

  await phone.context.setOffline(false);
  await booth.see('Could we fade it early?');
  await phone.see(/· Read$/);
  expect(await phone.text('Could we fade it early?').count()).toBe(1);
  expect(await storedBodies(event)).toEqual(['Could we fade it early?']);
});

test('three messages that arrive while the socket is down all show, in order, on reconnect', async () => {
  const { client, event } = await newThread(server);
  const booth = await server.dj.socket();
  await say(booth, event, 'Note 0');
  const phone = await openApp(client, chatPath(event), { cuttable: true });
  await phone.see('Note 0');
  phone.link.cut();
  await phone.see('Offline');
  for (const body of ['Note 1', 'Note 2', 'Note 3']) await say(booth, event, body);

  phone.link.restore();
  await expect.poll(() => fromTheTop(phone, /^Note/)).toEqual(['Note 0', 'Note 1', 'Note 2', 'Note 3']);
  await expect.poll(() => unreadBy(client)).toBe(0);
});

test('a refused message keeps its retry mark across a restart, and can be retried, copied or discarded', async () => {
  const { client, event } = await newThread(server);
  const { db } = server.services;
  const overLimit = [`messages:${client.id}`, Date.now() + 3_600_000];
  await db.run('insert into rate_limits values ($1, 1e9, $2)', overLimit);
  const phone = await openApp(client, chatPath(event));

  await send(phone, 'Never mind');
  await phone.tap('Copy or discard');
  await phone.see(/^Too many messages/);
  await phone.tap('Copy text');
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe('Never mind');
  await phone.tap('Copy or discard');
  await phone.tap('Discard message');
  await phone.gone('Never mind');

  await send(phone, 'Just added it');
  await phone.see('Not sent. Tap to retry');
  await db.run('delete from rate_limits');
  await phone.page.goto('/messages');
  await phone.tap(/Not sent: Just added it/);
  await phone.tap('Not sent. Tap to retry');
  await phone.see(/· Sent$/);
  expect(await storedBodies(event)).toEqual(['Just added it']);
});

test('badges count unread messages until the thread is really in view', async () => {
  const { client, event } = await newThread(server);
  const [phone, booth] = [await openApp(client, '/messages'), await server.dj.socket()];
  await phone.see('Start the conversation');
  await say(booth, event, 'Hello');
  await say(booth, event, 'Any questions?');
  await phone.button('Messages, 2 new').waitFor();
  await phone.tap(/Any questions\? 2 unread/);
  await expect.poll(() => unreadBy(client)).toBe(0);

  await setVisibility(phone, 'hidden');
  await say(booth, event, 'In your pocket');
  await phone.see('In your pocket');
  // A read mark would have gone ahead of this message on the socket.
  await send(phone, 'Marker');
  await phone.see(/· Sent$/);
  expect(await unreadBy(client)).toBe(1);

  await setVisibility(phone, 'visible');
  await expect.poll(() => unreadBy(client)).toBe(0);
  await phone.tap('Back');
  await phone.button('Messages').waitFor();
  await phone.see('You: Marker');
});

test('after an offline cold start the newest messages, a queued one and the draft are all there', async () => {
  const { client, event } = await newThread(server);
  await fillThread(server, event, server.dj, 3);
  const phone = await openApp(client, '/messages', { cuttable: true });
  await phone.page.waitForFunction(() =>
    [/\/threads$/, /\/events\/[^/]+$/, /\/messages$/].every((key) => Object.keys(localStorage).some(key.test, key)),
  );
  phone.link.cut();
  await phone.page.reload();
  await phone.see('Offline');
  await phone.tap(/Message 3/);
  await send(phone, 'Message 4');
  await phone.fill('Message', 'Half a thought');

  await phone.page.goto('/messages');
  await phone.tap(/Queued: Message 4/);
  await expect.poll(() => fromTheTop(phone, /^Message \d/)).toEqual([1, 2, 3, 4].map((n) => `Message ${n}`));
  expect(await phone.field('Message').inputValue()).toBe('Half a thought');

  phone.link.restore();
  await phone.tap('Back');
  await phone.see('Draft: Half a thought');
  expect(await storedBodies(event)).toHaveLength(4);
});

test('offline, a provider can answer a thread and use a bookings filter that they never opened', async () => {
  const { event, socket } = await newThread(server);
  await say(socket, event, 'The gate code is 4711');
  const booth = await openApp(server.dj, '/messages');
  await booth.see('The gate code is 4711');
  await booth.context.setOffline(true);
  await booth.see('Offline');

  await booth.tap(/The gate code is 4711/);
  await send(booth, 'Thanks');
  await expect.poll(() => fromTheTop(booth, /^(The gate|Thanks)/)).toEqual(['The gate code is 4711', 'Thanks']);

  for (const name of ['Back', /^Bookings/, /^Draft/]) await booth.tap(name);
  await booth.see(event.name);
});

test('2,001 characters are kept but not sent, and 2,000 emoji go', async () => {
  const { client, event } = await newThread(server);
  const phone = await openApp(client, chatPath(event));
  await phone.fill('Message', 'x'.repeat(2001));
  await phone.see('Message can be at most 2,000 characters');
  expect(await phone.button('Send').isDisabled()).toBe(true);
  expect(await phone.field('Message').inputValue()).toHaveLength(2001);

  await send(phone, '🎉'.repeat(2000));
  await expect.poll(() => storedBodies(event)).toEqual(['🎉'.repeat(2000)]);
});

test('a thread of 5,000 pages back, draws few bubbles at a time, and counts what arrives meanwhile', async () => {
  const { client, event } = await newThread(server);
  await fillThread(server, event, server.dj, 5000);
  const phone = await openApp(client, chatPath(event));
  await phone.see('Message 5000');

  async function scrollBack() {
    await phone.page.getByRole('region', { name: 'Conversation' }).evaluate((list) => (list.scrollTop += 1500));
    return Number((await fromTheTop(phone, /^Message \d/))[0].slice('Message '.length));
  }
  await expect.poll(scrollBack, { timeout: 40_000 }).toBeLessThan(4750);
  await expect.poll(() => phone.page.getByRole('article').count()).toBeLessThan(150);

  await say(await server.dj.socket(), event, 'Back to today');
  await phone.tap('Latest messages, 1 new');
  await expect.poll(() => unreadBy(client)).toBe(0);
});
