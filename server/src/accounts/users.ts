import type { ProfileEdit, Role, User } from '@dancecard/domain/accounts';
import type { Queries } from '../platform/database';
import { unauthenticated } from '../platform/errors';
import type { Actor, UserWork } from '../platform/services';
import { takeLock } from '../platform/sql';

export async function readUser(db: Queries, { id, sessionId }: Actor): Promise<User> {
  const user = await db.maybeOne<User>(
    `select u.id, role, display_name as "displayName", email, phone, notifications_enabled as "notificationsEnabled",
       s.push_token as "pushToken", created_at as "createdAt"
     from users u join sessions s on s.user_id = u.id where u.id = $1 and s.id = $2`,
    [id, sessionId],
  );
  if (!user) throw unauthenticated();
  return user;
}

/** Everyone starts as a client. The user's row stays locked until the transaction ends. */
export function findOrCreateUser(tx: Queries, email: string, now: Date): Promise<{ id: string; role: Role }> {
  return tx.one(
    'insert into users (email, created_at) values ($1, $2) on conflict (email) do update set role = users.role returning id, role',
    [email, now],
  );
}

/** Keeps the account from being changed or deleted until the transaction ends. */
export async function lockUser(tx: Queries, id: string): Promise<void> {
  if (!(await tx.run('select from users where id = $1 and email is not null for no key update', [id])))
    throw unauthenticated();
}

async function registerPushToken({ tx, actor }: UserWork, pushToken: string | null): Promise<void> {
  await takeLock(tx, `push token ${pushToken}`);
  await tx.run('update sessions set push_token = null where push_token = $1', [pushToken]);
  await tx.run('update sessions set push_token = $2 where id = $1', [actor.sessionId, pushToken]);
}

export async function editProfile(work: UserWork, edit: ProfileEdit): Promise<User> {
  const { tx, actor } = work;
  await lockUser(tx, actor.id);
  const user = { ...(await readUser(tx, actor)), ...edit };
  await tx.run('update users set display_name = $2, phone = $3, notifications_enabled = $4 where id = $1', [
    user.id,
    user.displayName,
    user.phone,
    user.notificationsEnabled,
  ]);
  if (edit.pushToken !== undefined) await registerPushToken(work, edit.pushToken);
  return user;
}
