import { emailField } from '@dancecard/domain/fields';
import { listProviders, setRole } from '../accounts/staff';
import { runCommand } from '../platform/command';
import { openDatabase } from '../platform/database';
import { parseInput } from '../platform/input';
import { createLive } from '../platform/live';
import { createLog } from '../platform/logging';
import { migrate } from '../platform/migrate';
import { databaseSettings, readSettings } from '../platform/settings';

await runCommand(async () => {
  const [action, ...addresses] = process.argv.slice(2);
  const isUsable =
    action === 'list' ? addresses.length === 0 : (action === 'add' || action === 'remove') && addresses.length === 1;
  if (!isUsable) throw new Error('Usage: npm run staff -- add EMAIL | remove EMAIL | list');
  const email = addresses[0] === undefined ? null : parseInput(emailField, addresses[0]);

  const { DATABASE_URL } = readSettings(databaseSettings);
  await migrate(DATABASE_URL);
  const log = createLog('error');
  const db = openDatabase({ url: DATABASE_URL, timeZone: 'UTC', log });
  const providers = await listProviders(db);
  if (email === null) {
    console.log(providers.join('\n') || 'No providers yet. Add one with: npm run staff -- add EMAIL');
  } else {
    if (action === 'remove' && !providers.includes(email)) throw new Error(`${email} is not a provider`);
    const role = action === 'add' ? 'provider' : 'client';
    const live = createLive(DATABASE_URL, log);
    await setRole({ db, live }, email, role);
    await live.close();
    console.log(`${email} is now a ${role}`);
  }
  await db.pool.end();
});
