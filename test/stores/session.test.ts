import { expect, test } from 'vitest';
import { eventDetail, eventList } from '@/stores/resources';
import { apiClient } from '../support/apiClient';
import { fileServer } from '../support/fileServer';
import { headlessPhone } from '../support/headlessPhone';
import { goldenDraft } from '../support/scenarios';
import { addSong, say } from './commands';

const server = fileServer();

async function phoneWithQueuedWrites() {
  const owner = await server.client();
  const { id } = await goldenDraft(owner, { name: 'Secret party' });
  const phone = await headlessPhone(server, owner.email);
  await expect.poll(() => phone.shown(eventDetail(id))).toBeDefined();
  phone.goOffline();
  phone.enqueue(addSong(id, 'Waterloo'));
  phone.enqueue(say(id, 'Hello'));
  const arrived = async () => [
    (await owner.ok.get(`/events/${id}`)).songs.length,
    (await owner.ok.get(`/events/${id}/messages`)).items.length,
  ];
  return { owner, id, phone, arrived, signIn: apiClient(server.url, await phone.tokenStore.read()) };
}

test("after A's sign-in ends, B on that phone sends and sees nothing of A's; when A returns, A's writes go", async () => {
  const { owner, id, phone, arrived, signIn } = await phoneWithQueuedWrites();
  const ended = phone.account;
  let replyLate;
  const lateLoad = ended.cache.refresh({ key: '/late' }, () => new Promise((resolve) => (replyLate = resolve)));
  await signIn.ok.post('/auth/signout');
  phone.goOnline();
  await expect.poll(() => phone.app.session.getState()).toEqual({ account: null, hasExpired: true });

  await phone.signIn((await server.client()).email);
  replyLate({ name: 'Secret party' });
  await lateLoad;
  await expect.poll(() => phone.shown(eventList())).toEqual([{ items: [], next: null }]);
  const cached = JSON.stringify([
    phone.account.cache.store.getState(),
    [...phone.stored].filter(([key]) => key.includes('/cache/')),
  ]);
  expect(cached).not.toContain('Secret party');
  expect([phone.entries, phone.shown(eventDetail(id)), await arrived()]).toEqual([[], undefined, [0, 0]]);

  await phone.app.signOut();
  await phone.signIn(owner.email);
  await phone.drained();
  expect(await arrived()).toEqual([1, 1]);
});

test('signing out offline clears the phone at once, and revokes the token on reconnect', async () => {
  const { owner, phone, arrived, signIn } = await phoneWithQueuedWrites();
  await phone.app.signOut();
  await phone.restart();
  expect([phone.account, [...phone.stored.keys()].filter((key) => key.includes(owner.id))]).toEqual([null, []]);
  phone.goOffline();
  phone.goOnline();
  await expect.poll(phone.tokenStore.read).toBeNull();
  expect([(await signIn.get('/me')).status, await arrived()]).toEqual([401, [0, 0]]);
});

test('a token is renewed in use', async () => {
  const { email } = await server.client();
  const phone = await headlessPhone(server, email);
  server.clock.advance({ days: -20 });
  const { token } = await server.client({ email });
  server.clock.reset();
  await phone.tokenStore.write(token);
  await phone.restart();
  await expect.poll(phone.tokenStore.read).not.toBe(token);
  const renewed = apiClient(server.url, await phone.tokenStore.read());
  server.clock.advance({ days: 20 });
  expect((await renewed.get('/me')).status).toBe(200);
});
