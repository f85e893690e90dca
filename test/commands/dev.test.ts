import { EVENT_STATUSES } from '@dancecard/domain/status';
import { expect, onTestFinished, test } from 'vitest';
import { DJ } from '../../dev/server/demoSeason';
import { claimDevDatabase } from '../../dev/server/devMarker';
import { seedIfEmpty } from '../../dev/server/seed';
import { fileServer } from '../support/fileServer';
import { runNpmScript } from '../support/npmProcess';
import { createScratchDatabase } from '../support/scratchDatabase';
import { startTestServer } from '../support/testServer';
import { unusedPort } from '../support/unusedPort';

const server = fileServer();

async function complaintOf(settings) {
  const env = {
    DATABASE_URL: server.databaseUrl,
    DEV_API_PORT: await unusedPort(),
    DEV_APP_PORT: await unusedPort(),
    ...settings,
  };
  const dev = runNpmScript('dev', { env });
  onTestFinished(() => dev.signal('SIGKILL'));
  expect(await dev.closed).toBe(1);
  return dev.output.trim().split('\n');
}

test('with PostgreSQL unreachable, dev says what to do', async () => {
  const lines = await complaintOf({ DATABASE_URL: `postgres://127.0.0.1:${await unusedPort()}/dancecard` });
  expect(lines).toEqual([
    expect.stringContaining("Can't use PostgreSQL"),
    expect.stringContaining('Start it, or set DATABASE_URL'),
  ]);
});

test.each(['DEV_API_PORT', 'DEV_APP_PORT'])('with %s taken, dev says what to do', async (setting) => {
  const { port } = new URL(server.url);
  expect(await complaintOf({ [setting]: port })).toEqual([
    `Port ${port} is taken. Stop what is using it, or set ${setting} to another port.`,
  ]);
});

test("dev refuses a database that has users and lacks dev's marker", async () => {
  expect((await complaintOf())[0]).toContain('holds data and was not made by dev');
  expect(
    await server.services.db.one("select to_regclass('dev_marker') as marker, count(*) as users from users"),
  ).toEqual({ marker: null, users: 1 });
});

test('dev refuses a database that a server has set up, even before its first user', async () => {
  const database = await createScratchDatabase(process.env.TEST_TEMPLATE_DATABASE);
  onTestFinished(database.drop);
  await expect(claimDevDatabase(database.url)).rejects.toThrow('was not made by dev');
});

test('dev seeds a season with every status once, and takes its own database back after a restart', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const secret = await claimDevDatabase(database.url);
  const own = await startTestServer({ databaseUrl: database.url });
  onTestFinished(own.stop);
  await seedIfEmpty(own.services);
  const dj = await own.client({ email: DJ.email, name: null });
  const season = await dj.ok.get('/overview');
  expect(Object.keys(season.byStatus).sort()).toEqual([...EVENT_STATUSES].sort());

  expect(await claimDevDatabase(own.databaseUrl)).toBe(secret);
  await seedIfEmpty(own.services);
  expect(await dj.ok.get('/overview')).toEqual(season);
});
