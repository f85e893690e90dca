import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { serverFile } from './paths';

/** Servers that start together wait for one another's lock. */
export async function migrate(databaseUrl: string): Promise<void> {
  const dbClient = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await dbClient.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL can't be used: ${error.message || error.code}`);
  });
  await runner({
    dbClient,
    dir: serverFile('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  }).finally(() => dbClient.end());
}
