import { createHash } from 'node:crypto';
import type { Request } from 'express';
import type { Queries } from './database';
import { conflict, invalid } from './errors';
import type { UserWork } from './services';

const MAX_KEY_LENGTH = 200;

export async function oncePerKey<Result>(
  work: UserWork,
  request: Request,
  run: (work: UserWork) => Promise<Result>,
): Promise<Result> {
  const key = request.headers['idempotency-key'];
  if (!key) return run(work);
  if (key.length > MAX_KEY_LENGTH) throw invalid(`Idempotency-Key can be at most ${MAX_KEY_LENGTH} characters`);
  const { tx, actor, now } = work;
  const hash = createHash('sha256')
    .update(JSON.stringify([request.method, request.path, request.body]))
    .digest('base64');

  // A repeat that arrives during the first request waits here until that one has committed or failed.
  const isFirst = await tx.run(
    'insert into idempotency_keys (user_id, key, request_hash, created_at) values ($1, $2, $3, $4) on conflict do nothing',
    [actor.id, key, hash, now],
  );
  if (isFirst) {
    const result = await run(work);
    tx.send('update idempotency_keys set reply = $3 where user_id = $1 and key = $2', [
      actor.id,
      key,
      JSON.stringify(result),
    ]);
    return result;
  }
  const first = await tx.one<{ hash: string; reply: string | null }>(
    'select request_hash as hash, reply from idempotency_keys where user_id = $1 and key = $2',
    [actor.id, key],
  );
  if (first.hash !== hash) throw conflict('key_reused', 'This Idempotency-Key was already used for another request');
  return first.reply === null ? (undefined as Result) : JSON.parse(first.reply);
}

/** For a write that was undone after its commit, so that a repeat starts afresh. */
export async function forgetReply(db: Queries, userId: string, reply: unknown): Promise<void> {
  await db.run('delete from idempotency_keys where user_id = $1 and reply = $2', [userId, JSON.stringify(reply)]);
}
