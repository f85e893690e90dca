import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../support/scratchDatabase';
import { startTestServer } from '../support/testServer';

test('servers load the catalogue once between them, follow its changes with the same ids, and outlast a bad edit', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'dancecard-'));
  const database = await createScratchDatabase();
  onTestFinished(() => Promise.all([rm(folder, { recursive: true }), database.drop()]));
  const catalogueFile = join(folder, 'catalogue.csv');
  async function save(...rows) {
    await writeFile(`${catalogueFile}.new`, ['title,artist,seconds,popularity,moments', ...rows].join('\n'));
    await rename(`${catalogueFile}.new`, catalogueFile);
  }

  await save('Waltz,Zebras,180,50,slow');
  const options = { databaseUrl: database.url, catalogueFile, expectErrors: true };
  const servers = await Promise.all([startTestServer(options), startTestServer(options)]);
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  const client = await servers[0].client();
  const ideas = () => client.ok.get('/songs/ideas?for=slow');
  const [waltz, ...others] = await ideas();
  expect([waltz.title, waltz.durationMs, others]).toEqual(['Waltz', 180_000, []]);

  await save('Rumba,Yaks,200,90,slow party', 'Waltz,Zebras,185,50,slow');
  const changed = [{ title: 'Rumba' }, { ...waltz, durationMs: 185_000 }];
  await expect.poll(ideas).toMatchObject(changed);

  await save('Rumba,Yaks,200,90,polka');
  await expect
    .poll(() => servers[0].logLines.join())
    .toMatch(/Song 1 of the catalogue: .*polka.* is not a known moment/);
  expect(await ideas()).toMatchObject(changed);
});
