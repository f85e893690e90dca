import { pushTargetSchema } from '@dancecard/domain/notifications';
import { expect, test } from 'vitest';
import { newThread, registerPhone, say, unfinishedJobs } from '../../support/chat';
import { fileServer } from '../../support/fileServer';
import { deposit, payByCard } from '../../support/money';
import { eventFields, goldenDraft } from '../../support/scenarios';

const server = fileServer();

/** Oldest first, once no push is waiting. */
async function pushesTo(token) {
  await expect.poll(() => unfinishedJobs(server, 'push')).toBe(0);
  return server.inbox.items.filter(({ pushToken }) => pushToken === token).reverse();
}
const textsTo = async (token) => (await pushesTo(token)).map(({ text }) => text);

test("a message is pushed once to each of the other side's phones, and to none of the sender's side", async () => {
  const { client, event, socket } = await newThread(server);
  const users = [client, await server.client({ email: client.email }), server.dj, await server.provider()];
  const phones = await Promise.all(users.map((user) => registerPhone(user)));
  await say(socket, event, 'Is there\npower?', 'repeated');
  await say(socket, event, 'Is there\npower?', 'repeated');
  await say(await server.dj.socket(), event, 'Two outlets');

  const toClient = { title: 'Your DJ · Maya & Jordan', text: 'Two outlets' };
  const toStaff = { title: 'Maya Ortiz · Maya & Jordan', text: 'Is there power?' };
  const pushes = await Promise.all(phones.map(pushesTo));
  expect(pushes).toMatchObject([[toClient], [toClient], [toStaff], [toStaff]]);
  expect(pushes.map(([{ data }]) => pushTargetSchema.parse(data))).toEqual(
    users.map(({ id }) => ({ userId: id, eventId: event.id, screen: 'chat' })),
  );
});

test('a pending payment, its confirmation and a status change are each pushed to the other side', async () => {
  const client = await server.client();
  const event = await goldenDraft(client);
  const [phone, booth] = [await registerPhone(client), await registerPhone(server.dj)];
  const payment = await client.ok.post('/payments', deposit(event, 'zelle'));
  await server.dj.ok.post(`/payments/${payment.id}/state`, { state: 'confirmed' });
  await pushesTo(phone);
  await server.dj.ok.post(`/events/${event.id}/status`, { status: 'confirmed' });

  const aboutMoney = { text: expect.stringContaining('$300.00'), data: { screen: 'payments' } };
  expect(await pushesTo(booth)).toMatchObject([{ text: expect.stringContaining('pending') }]);
  expect(await pushesTo(phone)).toMatchObject([aboutMoney, { text: 'Booking confirmed', data: { screen: 'event' } }]);
});

test('a withdrawal, a rejection and an edit go to the other side alone, and a card payment to both', async () => {
  const client = await server.client();
  const event = await goldenDraft(client);
  const phones = [await registerPhone(client), await registerPhone(server.dj)];
  async function causedBy(action) {
    const before = await Promise.all(phones.map(textsTo));
    await action();
    return (await Promise.all(phones.map(textsTo))).map((texts, side) => texts.slice(before[side].length));
  }
  async function rejectedBy(user) {
    const { id } = await client.ok.post('/payments', deposit(event, 'zelle'));
    return causedBy(() => user.ok.post(`/payments/${id}/state`, { state: 'rejected' }));
  }
  const one = (words) => [expect.stringContaining(words)];

  expect(await rejectedBy(client)).toEqual([[], one('withdrawn')]);
  expect(await rejectedBy(server.dj)).toEqual([one('rejected'), []]);
  expect(await causedBy(() => client.ok.patch(`/events/${event.id}`, { guestCount: 99 }))).toEqual([[], one('99')]);
  const pay = () => payByCard(server.square, client, deposit(event, 'card'));
  expect(await causedBy(pay)).toEqual([one('$300.00'), one('$300.00')]);
});

test('the Profile toggle stops pushes, and leaves the badge', async () => {
  const { client, event } = await newThread(server);
  const [phone, booth] = [await registerPhone(client), await server.dj.socket()];
  await client.ok.patch('/me', { notificationsEnabled: false });
  await say(booth, event, 'While off');
  expect(await textsTo(phone)).toEqual([]);
  expect((await client.ok.get('/overview')).unreadMessages).toBe(1);

  await client.ok.patch('/me', { notificationsEnabled: true });
  await say(booth, event, 'While on');
  expect(await textsTo(phone)).toEqual(['While on']);
});

test("when B registers the push token that A had, A's pushes stop", async () => {
  const [a, b, booth] = [await newThread(server), await newThread(server), await server.dj.socket()];
  const phone = await registerPhone(b.client, await registerPhone(a.client));
  await say(booth, a.event, 'For A');
  await say(booth, b.event, 'For B');

  expect(await textsTo(phone)).toEqual(['For B']);
});

test.each([
  ['signed out', (client) => client.ok.post('/auth/signout')],
  ['expired', () => server.clock.advance({ days: 31 })],
])('a sign-in that has %s gets no push', async (_, endSignIn) => {
  const { client, event } = await newThread(server);
  const phone = await registerPhone(client);
  await endSignIn(client);
  const newPhone = await registerPhone(await server.client({ email: client.email }));
  await say(await (await server.provider()).socket(), event, 'Hello');

  expect([await textsTo(phone), await textsTo(newPhone)]).toEqual([[], ['Hello']]);
});

test("an event's former owner gets no push about it", async () => {
  const [former, owner] = [await server.client(), await server.client()];
  const event = await server.dj.ok.post('/events', eventFields({ clientEmail: former.email }));
  await server.dj.ok.patch(`/events/${event.id}`, { clientEmail: owner.email });
  const [formerPhone, ownerPhone] = [await registerPhone(former), await registerPhone(owner)];
  await say(await server.dj.socket(), event, 'Hello');

  expect(await textsTo(formerPhone)).toEqual([]);
  expect(await textsTo(ownerPhone)).toContain('Hello');
});
