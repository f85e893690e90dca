import { createHmac } from 'node:crypto';
import type { Role, TokenClaims } from '@dancecard/domain/accounts';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Queries } from '../platform/database';
import { unauthenticated } from '../platform/errors';

interface SignedIn {
  id: string;
  role: Role;
  sessionId: string;
}

export interface Tokens {
  issue(user: SignedIn, expiresAt: Date): string;
  /** Asks the database every time, so a sign-in that has ended is refused at once. */
  authenticate(token: unknown): Promise<SignedIn>;
  hashCode(email: string, code: string): string;
}

const inSeconds = (instant: Date): number => Math.floor(instant.getTime() / 1000);

/** Requests that arrive in the same turn of the event loop share one query. */
function sessionFinder(db: Queries): (sessionId: string) => Promise<SignedIn | undefined> {
  let batch: { ids: Set<string>; found: Promise<Map<string, SignedIn>> } | undefined;

  async function findAll(ids: Set<string>): Promise<Map<string, SignedIn>> {
    await new Promise(setImmediate);
    batch = undefined;
    const rows = await db.rows<SignedIn>(
      'select u.id, u.role, s.id as "sessionId" from sessions s join users u on u.id = s.user_id where s.id = any($1)',
      [[...ids]],
    );
    return new Map(rows.map((row) => [row.sessionId, row]));
  }

  return async (sessionId) => {
    const ids = batch?.ids ?? new Set();
    batch ??= { ids, found: findAll(ids) };
    ids.add(sessionId);
    return (await batch.found).get(sessionId);
  };
}

export function createTokens(secret: string, db: Queries, clock: () => Date): Tokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256' });
  // Expiry is checked below, against the server's clock.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true, cache: 5000 });
  const findSession = sessionFinder(db);

  function claimsOf(token: unknown): TokenClaims {
    try {
      return verify(token as string);
    } catch {
      throw unauthenticated();
    }
  }

  return {
    issue: ({ id, role, sessionId }, expiresAt) =>
      sign({ sub: id, sid: sessionId, role, iat: inSeconds(clock()), exp: inSeconds(expiresAt) } satisfies TokenClaims),
    async authenticate(token) {
      const { sid, exp } = claimsOf(token);
      const user = exp > inSeconds(clock()) && (await findSession(sid));
      if (!user) throw unauthenticated();
      return user;
    },
    hashCode: (email, code) => createHmac('sha256', secret).update(`sign-in code\n${email}\n${code}`).digest('base64'),
  };
}
