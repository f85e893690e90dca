import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { withClient } from '../../dev/server/localDatabase';
import { seedIfEmpty } from '../../dev/server/seed';
import { apiClient } from '../support/apiClient';
import { eventIn } from '../support/scenarios';
import { createScratchDatabase } from '../support/scratchDatabase';
import { startTestServer } from '../support/testServer';

const run = promisify(execFile);

function fingerprints(url) {
  return withClient(url, async (client) => {
    const tables = {};
    for (const { name } of (await client.query("select tablename as name from pg_tables where schemaname = 'public'"))
      .rows) {
      tables[name] = (
        await client.query(`select count(*)::int, md5(string_agg(t::text, '' order by t::text)) from ${name} t`)
      ).rows[0];
    }
    return tables;
  });
}

test('a backup made as the docs describe restores whole, and the restored server carries on', async () => {
  const original = await startTestServer();
  onTestFinished(original.stop);
  await seedIfEmpty(original.services);
  const { token, ok } = await original.provider();
  await ok.put('/library', Buffer.from('#EXTM3U\n#EXTINF:200,Björk - Płuca\n/Music/Płuca.mp3\n'));
  const copy = await createScratchDatabase();
  const file = join(tmpdir(), `${copy.name}.dump`);
  onTestFinished(() => Promise.all([copy.drop(), rm(file, { force: true })]));

  await run('pg_dump', ['--format=custom', `--file=${file}`, original.databaseUrl]);
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${copy.url}`, file]);
  const restoredTables = await fingerprints(copy.url);
  expect(restoredTables).toEqual(await fingerprints(original.databaseUrl));
  expect(
    ['payments', 'messages', 'songs', 'library_files'].filter((table) => restoredTables[table].count === 0),
  ).toEqual([]);

  const restored = await startTestServer({ databaseUrl: copy.url });
  onTestFinished(restored.stop);
  const dj = apiClient(restored.url, token);
  expect(await dj.ok.get('/events?q=maya')).toEqual(await ok.get('/events?q=maya'));
  expect((await eventIn('confirmed', { client: await restored.client(), dj })).paidCents).toBe(30000);
});
