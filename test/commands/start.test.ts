import { afterEach, beforeEach, expect, test } from 'vitest';
import { withClient } from '../../dev/server/localDatabase';
import { apiClient } from '../support/apiClient';
import { startProduction } from '../support/production';
import { goldenDraft } from '../support/scenarios';
import { unusedPort } from '../support/unusedPort';

let production;
beforeEach(async () => void (production = await startProduction()));
afterEach(() => production.stop());

test('production takes a booking from an empty database, through SMTP, Square and push', async () => {
  const server = await production.launch();
  const [client, dj] = [await production.client(), await production.provider()];
  await client.ok.patch('/me', { displayName: 'Maya', pushToken: 'ExponentPushToken[maya]' });
  const { id } = await goldenDraft(client, { name: 'Maya & Jordan\r\nBcc: spy@example.test' });
  const checkout = await client.ok.post('/payments/checkout', { eventId: id, kind: 'deposit', amountCents: 30000 });
  await fetch(`${checkout.url}/pay`, { method: 'POST' });
  await expect.poll(() => client.ok.get(`/events/${id}`)).toMatchObject({ status: 'requested', balanceCents: 120000 });
  await dj.ok.post(`/events/${id}/status`, { status: 'confirmed' });

  await expect.poll(() => production.push.accepted.map(({ body }) => body)).toContain('Booking confirmed');
  await expect.poll(() => production.smtp.mailsTo(client.email).join()).toContain('$300.00');
  expect(production.smtp.mails.map(({ to }) => to).join()).not.toContain('spy');
  expect((await client.ok.get('/songs/search?q=dancing+queen'))[0].artist).toBe('ABBA');
  expect(String((await dj.ok.get(`/events/${id}/run-sheet.pdf`)).subarray(0, 5))).toBe('%PDF-');
  expect((await production.anonymous.get('/dev/inbox')).status).toBe(404);
  expect(server.output).not.toMatch(new RegExp(`"level":[56]0|${client.email}|${client.token.slice(-20)}`));
});

test('servers that start together on an empty database all come up', async () => {
  const ports = await Promise.all([unusedPort(), unusedPort(), unusedPort()]);
  await Promise.all(ports.map((PORT) => production.launch({ PORT })));
  for (const port of ports) expect((await apiClient(`http://127.0.0.1:${port}`).get('/health')).status).toBe(200);
});

test('a bad setting stops the server with a line that names it', async () => {
  await expect(production.launch({ TOKEN_SECRET: 'short' })).rejects.toThrow(
    /ended:\nTOKEN_SECRET must have 32 characters or more\n$/,
  );
});

test('on SIGTERM a request under way is finished first', async () => {
  const server = await production.launch();
  const client = await production.client();
  const { id } = await goldenDraft(client);
  const socket = await client.socket();
  await withClient(production.databaseUrl, async (blocker) => {
    await blocker.query('begin; select from events for update');
    const edit = client.patch(`/events/${id}`, { guestCount: 7 });
    await expect
      .poll(
        async () =>
          (
            await blocker.query(
              'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
            )
          ).rowCount,
      )
      .toBe(1);
    const ended = server.signal('SIGTERM');
    await expect.poll(() => socket.connected).toBe(false);
    await blocker.query('commit');
    expect(await edit).toMatchObject({ status: 200, body: { guestCount: 7 } });
    await ended;
  });
});
