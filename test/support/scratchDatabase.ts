import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  localDatabaseUrl,
  withClient,
  withDatabaseName,
} from '../../dev/server/localDatabase';

/** A database of the test's own: empty, or a copy of `template`. */
export async function createScratchDatabase(template) {
  const name = `dancecard_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(localDatabaseUrl(), name);
  const asAdmin = (statement) => withClient(withDatabaseName(url, 'postgres'), (client) => client.query(statement));
  await (template ? asAdmin(`create database ${name} template ${template}`) : createDatabaseIfMissing(url));
  // Only a superuser may force out autovacuum, which a plain drop stops by itself.
  const drop = () =>
    asAdmin(`drop database if exists ${name} with (force)`).catch(() => asAdmin(`drop database ${name}`));
  return { name, url, drop };
}
