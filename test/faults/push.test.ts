import { afterAll, afterEach, expect, test } from 'vitest';
import { newThread, registerPhone, say, unfinishedJobs } from '../support/chat';
import { startExpoPushApi } from '../support/expoPushApi';
import { fileServer } from '../support/fileServer';
import { eventFields } from '../support/scenarios';
import { newEmail } from '../support/testServer';

const expo = await startExpoPushApi();
// The SDK reads its address once, when it is imported.
process.env.EXPO_BASE_URL = expo.url;
const { createExpoPush } = await import('@dancecard/server/notifications/expoPush');

afterAll(expo.stop);
const server = fileServer({ push: createExpoPush({ accessToken: 'expo-secret', timeoutMs: 3000 }) });
afterEach(() => void (expo.mode = 'answer'));

const acceptedFor = (phone) => expo.accepted.filter(({ to }) => to === phone);
const attemptsFor = (phone) => expo.requests.filter(({ body }) => body[0]?.to === phone).length;
const storedToken = async ({ client }) => (await client.ok.get('/me')).pushToken;

async function messageToNewPhone({ body = 'Hello', before = () => {}, ...fields } = {}) {
  const { client, event } = await newThread(server, fields);
  const phone = await registerPhone(client);
  before(phone);
  const { message } = await say(await server.dj.socket(), event, body);
  return { client, event, phone, message };
}

/** Skips each job's wait until only `left` of them are unfinished. */
async function finishJobs(name, left = 0) {
  const hurry = () => server.services.db.run('update pgboss.job set start_after = now() where name = $1', [name]);
  await expect.poll(() => hurry().then(() => unfinishedJobs(server, name)), { interval: 200 }).toBe(left);
}

test("the longest push names its channel and target, carries the access token and fits Expo's size limit", async () => {
  const { client, event, phone } = await messageToNewPhone({ body: '🎉'.repeat(2000), name: '🎂'.repeat(200) });
  await finishJobs('push');

  const data = { userId: client.id, eventId: event.id, screen: 'chat' };
  expect(acceptedFor(phone)).toMatchObject([{ body: `${'🎉'.repeat(239)}…`, channelId: 'default', data }]);
  expect(Buffer.byteLength(JSON.stringify(acceptedFor(phone)))).toBeLessThan(4096);
  expect(expo.requests.at(-1).headers.authorization).toBe('Bearer expo-secret');
});

test.each(['fail', 'hang'])('while Expo requests %s chat works, and the push goes once it returns', async (mode) => {
  expo.mode = mode;
  // More than the six requests that the SDK would have in flight by default.
  const sends = await Promise.all(Array.from({ length: 8 }, () => messageToNewPhone()));
  expect(sends.map(({ message }) => message.position)).toEqual(sends.map(() => 1));
  await expect.poll(() => sends.every(({ phone }) => attemptsFor(phone) > 0)).toBe(true);

  expo.mode = 'answer';
  await finishJobs('push');
  expect(sends.map(({ phone }) => acceptedFor(phone).length)).toEqual(sends.map(() => 1));
});

test('a push that waited out an outage goes to nobody who has lost the token or the event since', async () => {
  expo.mode = 'fail';
  const { phone } = await messageToNewPhone();
  const mistyped = await server.client();
  const mistypedPhone = await registerPhone(mistyped);
  const event = await server.dj.ok.post('/events', eventFields({ clientEmail: mistyped.email }));
  await expect.poll(() => attemptsFor(phone) > 0 && attemptsFor(mistypedPhone) > 0).toBe(true);
  await registerPhone(await server.client(), phone);
  await server.dj.ok.patch(`/events/${event.id}`, { clientEmail: newEmail() });

  // Expo is still down, so these jobs can only finish by finding nobody to tell.
  await finishJobs('push');
  expect([acceptedFor(phone), acceptedFor(mistypedPhone)]).toEqual([[], []]);
});

test('a phone that is refused for now is retried without repeating the push on the others', async () => {
  const { client, event } = await newThread(server);
  const [busy, free] = [await registerPhone(client), await registerPhone(await server.client({ email: client.email }))];
  expo.ticketErrors.set(busy, 'MessageRateExceeded');
  await say(await server.dj.socket(), event, 'Hello');
  await expect.poll(() => attemptsFor(busy)).toBeGreaterThan(0);

  expo.ticketErrors.delete(busy);
  await finishJobs('push');
  expect([acceptedFor(busy).length, acceptedFor(free).length]).toEqual([1, 1]);
});

test('a token that its ticket calls dead is cleared, and not tried again', async () => {
  const sent = await messageToNewPhone({ before: (phone) => expo.ticketErrors.set(phone, 'DeviceNotRegistered') });
  await finishJobs('push');

  expect([await storedToken(sent), attemptsFor(sent.phone)]).toEqual([null, 1]);
});

test('receipts are checked until they exist, and only a dead token is cleared', async () => {
  const sends = await Promise.all(
    [undefined, 'InvalidCredentials', 'DeviceNotRegistered', 'pending'].map((error) =>
      messageToNewPhone({ before: (phone) => expo.receiptErrors.set(phone, error) }),
    ),
  );
  const [delivered, misconfigured, , late] = sends;
  await finishJobs('push');
  await finishJobs('push-receipt', 1);
  expect(await Promise.all(sends.map(storedToken))).toEqual([delivered.phone, misconfigured.phone, null, late.phone]);

  expo.receiptErrors.set(late.phone, 'DeviceNotRegistered');
  await finishJobs('push-receipt');
  expect(await storedToken(late)).toBeNull();
  expect(server.logLines.join()).toContain('InvalidCredentials');
  expect(server.logLines.join()).not.toContain('ExponentPushToken');
});
