import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  localDatabaseUrl,
  withClient,
  withDatabaseName,
} from '../../dev/server/localDatabase';

/** An empty database of the test's own. */
export async function createScratchDatabase() {
  const name = `dancecard_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(localDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  const drop = () =>
    withClient(withDatabaseName(url, 'postgres'), (client) =>
      client.query(`drop database if exists ${name} with (force)`),
    );
  return { name, url, drop };
}
