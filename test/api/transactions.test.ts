import { openDatabase } from '@dancecard/server/platform/database';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../support/scratchDatabase';

async function openScratch(query = '') {
  const { url, drop } = await createScratchDatabase();
  const db = openDatabase({
    url: `${url}${url.includes('?') ? '&' : '?'}${query}`,
    timeZone: 'Asia/Tokyo',
    log: { warn() {} },
  });
  onTestFinished(() => db.pool.end().then(drop));
  await db.run('create table numbers (n int primary key)');
  return db;
}

const INSERT = 'insert into numbers values ($1)';

test('a statement that was sent without waiting fails its transaction with its own error', async () => {
  const db = await openScratch();
  const effects = [];
  const attempt = db.transaction(async (tx) => {
    tx.afterCommit(() => effects.push('ran'));
    for (const n of [1, 1, 2]) tx.send(INSERT, [n]);
  });
  await expect(attempt).rejects.toMatchObject({ constraint: 'numbers_pkey' });
  expect([await db.rows('select n from numbers'), effects]).toEqual([[], []]);
});

test('a branch that outlives its failed transaction writes nothing', async () => {
  const db = await openScratch();
  let leaked;
  await expect(db.transaction((tx) => ((leaked = tx), Promise.reject(new Error('refused'))))).rejects.toThrow(
    'refused',
  );
  await expect(leaked.run(INSERT, [1])).rejects.toThrow('The transaction is over');
});

test("options in the database's address don't displace the business's time zone", async () => {
  const db = await openScratch('options=-c%20work_mem%3D8MB');
  expect(await db.one("select '2027-06-12 09:00'::timestamptz as instant")).toEqual({
    instant: '2027-06-12T00:00:00.000Z',
  });
});
