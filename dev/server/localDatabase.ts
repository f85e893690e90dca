import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** A problem with this computer's set-up, whose message says what to do. */
export class SetupError extends Error {}

const DEBIAN_SOCKETS = '/var/run/postgresql';

/** DATABASE_URL, or else the OS user on the local server, which PostgreSQL from Debian or Homebrew accepts. */
export function localDatabaseUrl(): string {
  const socket = existsSync(DEBIAN_SOCKETS) ? `?host=${DEBIAN_SOCKETS}` : '';
  const user = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@localhost/dancecard_dev${socket}`;
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function explain(error: Error & { code?: string }, { host, port, user }: pg.Client): SetupError {
  const orSetUrl = 'or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/dancecard_dev';
  if (error.code === '28000') {
    return new SetupError(
      `PostgreSQL: ${error.message}.\nRun "sudo -u postgres createuser --createdb ${user}", ${orSetUrl}`,
    );
  }
  if (error.code === '42501') {
    return new SetupError(
      `PostgreSQL: ${error.message}.\nRun "sudo -u postgres psql -c 'alter role ${user} createdb'", ${orSetUrl}`,
    );
  }
  return new SetupError(
    `Can't use PostgreSQL at ${host}:${port} (${error.message || error.code}).\nStart it, ${orSetUrl}`,
  );
}

export async function withClient<Result>(url: string, work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const target = new pg.Client(url);
  try {
    await withClient(url, async () => {}).catch((error) => {
      if (error.code !== '3D000') throw error;
      const create = `create database ${pg.escapeIdentifier(target.database!)} encoding 'UTF8' template template0`;
      return withClient(withDatabaseName(url, 'postgres'), (client) => client.query(create));
    });
  } catch (error) {
    throw explain(error as Error, target);
  }
}
