import { SIGN_IN_FAILED, type SignInReply } from '@dancecard/domain/accounts';
import { unauthenticated } from '../platform/errors';
import { sessionRoom } from '../platform/live';
import { transact, type Actor, type Services, type UserWork, type Work } from '../platform/services';
import { redeemCode } from './codes';
import { findOrCreateUser, readUser } from './users';

const SESSION_MS = 30 * 24 * 60 * 60 * 1000;

/** The previous token stays good until its own expiry, so a lost reply signs nobody out. */
export async function renewSession({ services, tx, now }: Work, actor: Actor): Promise<SignInReply> {
  const expiresAt = new Date(now.getTime() + SESSION_MS);
  await tx.run('update sessions set expires_at = $2 where id = $1', [actor.sessionId, expiresAt]);
  return { token: services.tokens.issue(actor, expiresAt), user: await readUser(tx, actor) };
}

export async function signIn(
  services: Services,
  { email, code }: { email: string; code: string },
): Promise<SignInReply> {
  const reply = await transact(services, null, async (work) => {
    if (!(await redeemCode(work, email, code))) return null;
    const user = await findOrCreateUser(work.tx, email, work.now);
    const session = await work.tx.one<{ id: string }>(
      'insert into sessions (user_id, expires_at) values ($1, $2) returning id',
      [user.id, work.now],
    );
    return renewSession(work, { ...user, sessionId: session.id });
  });
  if (!reply) throw unauthenticated(SIGN_IN_FAILED);
  return reply;
}

export async function signOut({ services, tx, actor }: UserWork): Promise<void> {
  await tx.run('delete from sessions where id = $1', [actor.sessionId]);
  tx.afterCommit(() => services.live.disconnect(sessionRoom(actor.sessionId)));
}
