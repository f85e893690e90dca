import pg from 'pg';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { withClient } from '../../dev/server/localDatabase';
import { apiClient } from '../support/apiClient';
import { startCuttableLink } from '../support/cuttableLink';
import { startProduction } from '../support/production';
import { goldenDraft } from '../support/scenarios';
import { unusedPort } from '../support/unusedPort';
import { startWriteLoad } from './writeLoad';

let production;
beforeEach(async () => void (production = await startProduction()));
afterEach(() => production.stop());

const people = async () => ({ client: await production.client(), dj: await production.provider() });

async function launchBehindLink() {
  const { host, port, user, password, database } = new pg.Client(production.databaseUrl);
  const link = await startCuttableLink(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  onTestFinished(link.stop);
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    link,
    server: await production.launch({ DATABASE_URL: `postgres://${login}@127.0.0.1:${link.port}/${database}` }),
  };
}

test('a server killed mid-write under load loses and doubles nothing', async () => {
  let server = await production.launch();
  const load = await startWriteLoad(await people());
  for (const count of [50, 150]) {
    await load.reach(count);
    await server.signal('SIGKILL');
    server = await production.launch();
  }
  await load.expectEachOnce();
  expect([...load.failures]).toEqual(['no answer']);
});

test('a server whose database connections are cut says so, recovers by itself, and loses and doubles nothing', async () => {
  const { link, server } = await launchBehindLink();
  const load = await startWriteLoad(await people());
  await load.reach(50);
  link.cut();
  const { status, body } = await production.anonymous.get('/health');
  expect([status, body.error.message]).toEqual([503, 'The server can’t reach its database. Try again in a moment']);
  link.restore();
  await load.reach(150);
  await withClient(production.databaseUrl, (admin) =>
    admin.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
    ),
  );
  await load.expectEachOnce();
  expect([...load.failures].filter((code) => code !== 'no answer')).toEqual(['unavailable']);
  expect(server.hasEnded()).toBe(false);
});

test('after an outage a server makes its sockets catch up, and hears the other servers again', async () => {
  const [{ link }, PORT] = [await launchBehindLink(), await unusedPort()];
  await production.launch({ PORT });
  const client = await production.client();
  const { id } = await goldenDraft(client);
  async function socketThatHearsTheOtherServer() {
    const socket = await client.socket();
    await apiClient(`http://127.0.0.1:${PORT}`, client.token).ok.patch(`/events/${id}`, { guestCount: 9 });
    await expect.poll(() => socket.heard).toContainEqual(['event:changed', { eventId: id }]);
    return socket;
  }

  const before = await socketThatHearsTheOtherServer();
  link.cut();
  link.restore();
  await expect.poll(() => before.connected).toBe(false);
  await socketThatHearsTheOtherServer();
});
