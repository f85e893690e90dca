import type { Role } from '@dancecard/domain/accounts';
import type { Database } from '../platform/database';
import { userRoom, type Live } from '../platform/live';
import { findOrCreateUser } from './users';

export async function listProviders(db: Database): Promise<string[]> {
  const providers = await db.rows<{ email: string }>("select email from users where role = 'provider' order by email");
  return providers.map(({ email }) => email);
}

/** A changed role ends the user's sign-ins, since their phones hold what the old role could see. */
export function setRole({ db, live }: { db: Database; live: Live }, email: string, role: Role): Promise<void> {
  return db.transaction(async (tx) => {
    const user = await findOrCreateUser(tx, email, new Date());
    if (user.role === role) return;
    await tx.run('update users set role = $2 where id = $1', [user.id, role]);
    await tx.run('delete from sessions where user_id = $1', [user.id]);
    await tx.run('update idempotency_keys set reply = null where user_id = $1', [user.id]);
    tx.afterCommit(() => live.disconnect(userRoom(user.id)));
  });
}
