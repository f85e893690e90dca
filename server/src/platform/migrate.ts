import { runner } from 'node-pg-migrate';
import { serverFile } from './paths';

/** Servers that start together wait for one another's lock. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: serverFile('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
}
