import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sweepWorker } from '@dancecard/server/accounts/sweep';
import { describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../support/apiClient';
import { fileServer } from '../support/fileServer';
import { newEmail, startTestServer } from '../support/testServer';

const server = fileServer();

async function mailedCode() {
  const email = newEmail();
  await server.anonymous.ok.post('/auth/code', { email });
  const code = server.codeFor(email);
  const attempt = async (typed) => (await server.anonymous.post('/auth/signin', { email, code: typed })).status;
  return { email, code, wrong: code === '000000' ? '000001' : '000000', attempt };
}

describe('sign-in codes', () => {
  test('a first sign-in creates a client without a name', async () => {
    const user = await server.client({ name: null });
    expect(await user.ok.get('/me')).toMatchObject({ role: 'client', displayName: '', email: user.email });
  });

  test('case and spaces around an address make no second user', async () => {
    const first = await server.client({ email: ' Maya@Example.com ' });
    expect(await server.client({ email: 'maya@example.com' })).toMatchObject({
      id: first.id,
      email: 'maya@example.com',
    });
  });

  test.each(['a@x.test,b@y.test', 'a@x.test b@y.test', 'a@x.test\nBcc: b@y.test', 'A <a@x.test>', '', 7])(
    '%j is refused',
    async (email) => {
      const { status, body } = await server.anonymous.post('/auth/code', { email });
      expect([status, body.error.fields.email]).toEqual([400, expect.stringContaining('e-mail address')]);
    },
  );

  test('the reply is the same for known and unknown addresses', async () => {
    const ask = (email) => server.anonymous.ok.post('/auth/code', { email });
    expect(await ask(server.dj.email)).toEqual(await ask(newEmail()));
  });

  test('a code works once, also when sent many times at once', async () => {
    const { code, attempt } = await mailedCode();
    expect((await Promise.all([code, code, code, code].map(attempt))).sort()).toEqual([200, 401, 401, 401]);
  });

  test('a code survives four wrong tries but not five, also sent at once', async () => {
    for (const [tries, status] of [
      [4, 200],
      [5, 401],
      [20, 401],
    ]) {
      const { code, wrong, attempt } = await mailedCode();
      await Promise.all(Array(tries).fill(wrong).map(attempt));
      expect(await attempt(code)).toBe(status);
    }
  });

  test('a code lasts ten minutes', async () => {
    const [early, late] = [await mailedCode(), await mailedCode()];
    server.clock.advance({ minutes: 9 });
    expect(await early.attempt(early.code)).toBe(200);
    server.clock.advance({ minutes: 1 });
    const { body } = await server.anonymous.post('/auth/signin', { email: late.email, code: late.code });
    expect(body.error.message).toBe('Sign-in failed, try again');
  });

  test('neither the database nor the log holds a code or a token', async () => {
    const { email, code } = await mailedCode();
    const { hash } = await server.services.db.one('select code_hash as hash from sign_in_codes where email = $1', [
      email,
    ]);
    const { token } = await server.anonymous.ok.post('/auth/signin', { email, code });
    await apiClient(server.url, token).ok.get('/me');
    const kept = hash + server.logLines.join();
    expect(kept).toContain('/auth/signin');
    expect(kept).not.toMatch(new RegExp(`"${code}"| ${code}|${token.slice(-20)}|${email}`));
    expect(hash).not.toContain(code);
  });

  test('an address gets five codes an hour, and an IP sixty', async () => {
    const strict = await startTestServer({ limits: {} });
    onTestFinished(strict.stop);
    const ask = (email) => strict.anonymous.post('/auth/code', { email }, { 'x-forwarded-for': email });
    const accepted = async (emails) =>
      (await Promise.all(emails.map(ask))).filter(({ status }) => status === 200).length;
    expect(await accepted(Array(8).fill(newEmail()))).toBe(5);
    expect(await accepted(Array.from({ length: 60 }, newEmail))).toBe(52);
    const { status, body, headers } = await ask(newEmail());
    expect([status, body.error.code]).toEqual([429, 'rate_limited']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(3000);
  });
});

describe('tokens', () => {
  test('one lasts 30 days, and renewing it gives 30 more', async () => {
    const user = await server.client();
    server.clock.advance({ days: 29 });
    const renewed = apiClient(server.url, (await user.ok.post('/auth/refresh')).token);
    server.clock.advance({ days: 2 });
    expect([(await user.get('/me')).status, (await renewed.get('/me')).status]).toEqual([401, 200]);
  });

  test('signing out ends that sign-in and its socket, and no other', async () => {
    const phone = await server.client();
    const tablet = await server.client({ email: phone.email });
    const [phoneSocket, tabletSocket] = [await phone.socket(), await tablet.socket()];
    await phone.ok.post('/auth/signout');
    expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
    await expect.poll(() => [phoneSocket.connected, tabletSocket.connected]).toEqual([false, true]);
    await expect(phone.socket()).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });

  test('expired codes and sign-ins are swept, and live ones stay', async () => {
    const own = await startTestServer();
    onTestFinished(own.stop);
    await own.client();
    await own.anonymous.ok.post('/auth/code', { email: newEmail() });
    own.clock.advance({ days: 31 });
    const current = await own.client();
    await sweepWorker.run(own.services);
    expect(await own.services.db.rows('select user_id as id from sessions')).toEqual([{ id: current.id }]);
    expect(await own.services.db.rows('select from sign_in_codes')).toEqual([]);
  });
});

test('a profile edit changes only its own fields', async () => {
  const user = await server.client();
  await user.ok.patch('/me', {
    phone: '(512) 555-0142',
    role: 'provider',
    email: 'other@example.test',
    id: server.dj.id,
  });
  await user.ok.patch('/me', { notificationsEnabled: false });
  const { id, email } = user;
  expect(await user.ok.get('/me')).toMatchObject({
    id,
    email,
    role: 'client',
    displayName: 'Maya Ortiz',
    phone: '(512) 555-0142',
    notificationsEnabled: false,
  });
});

test('the staff command adds, lists and removes providers, at once and on open sockets too', async () => {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  const staff = async (...words) =>
    (await promisify(execFile)('npm', ['run', '-s', 'staff', '--', ...words], { env })).stdout;
  await staff('add', ' New.DJ@Example.test');
  const dj = await server.client({ email: 'new.dj@example.test' });
  const socket = await dj.socket();
  expect((await dj.ok.get('/me')).role).toBe('provider');
  expect(await staff('list')).toContain('new.dj@example.test');

  await staff('remove', dj.email);
  expect((await dj.get('/blocked-dates')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await (await server.client({ email: dj.email })).ok.get('/me')).role).toBe('client');
  await expect(staff('remove', dj.email)).rejects.toThrow('is not a provider');
});
