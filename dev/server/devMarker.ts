import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { SetupError, withClient } from './localDatabase';

async function hasRows(client: pg.Client, table: string): Promise<boolean> {
  const { rows } = await client.query('select to_regclass($1) as found', [table]);
  return rows[0].found !== null && (await client.query(`select from ${table} limit 1`)).rowCount === 1;
}

/** Marks a database as dev's own, and refuses one that is in use. Returns its token secret, which the marker holds. */
export function claimDevDatabase(url: string): Promise<string> {
  return withClient(url, async (client) => {
    if (!(await hasRows(client, 'dev_marker'))) {
      // `.env` may name a production database that nobody has signed in to yet.
      if ((await hasRows(client, 'users')) || (await hasRows(client, 'migrations'))) {
        throw new SetupError(
          `The database "${client.database}" holds data and was not made by dev, so it is left alone.\nUnset DATABASE_URL, or point it at another database.`,
        );
      }
      await client.query('create table if not exists dev_marker (token_secret text not null)');
      await client.query('insert into dev_marker values ($1)', [randomBytes(32).toString('hex')]);
    }
    return (await client.query('select token_secret from dev_marker')).rows[0].token_secret;
  });
}
