import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '@dancecard/domain/accounts';
import { refuseField } from '@dancecard/domain/refusal';
import { AddressRefused } from '../notifications/mailer';
import { enforce, unavailable } from '../platform/errors';
import type { Services, Work } from '../platform/services';

const MAX_TRIES = 5;

// Sent at once rather than by a job, whose data would keep the code in the database.
export async function sendCode(services: Services, email: string, ip: string): Promise<void> {
  const { db, mailer, rateLimits, tokens, clock, log } = services;
  await rateLimits.take('codesPerIp', ip);
  await rateLimits.take('codesPerAddress', email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db.run(
    `insert into sign_in_codes (email, code_hash, expires_at) values ($1, $2, $3)
     on conflict (email) do update set code_hash = $2, expires_at = $3, tries = 0`,
    [email, tokens.hashCode(email, code), new Date(clock().getTime() + CODE_MINUTES * 60_000)],
  );
  try {
    await mailer.send({
      to: email,
      subject: 'Your Dancecard sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.\n`,
    });
  } catch (error) {
    if (error instanceof AddressRefused)
      enforce(refuseField('email', 'We can’t send mail to that address. Check its spelling'));
    log.error({ err: error }, 'sign-in mail failed');
    await db.run('delete from sign_in_codes where email = $1', [email]);
    await rateLimits.giveBack('codesPerAddress', email);
    throw unavailable('We couldn’t send your code. Try again in a moment');
  }
}

/** Counts a try, so the transaction must commit even when the code is wrong. */
export async function redeemCode({ services, tx, now }: Work, email: string, code: string): Promise<boolean> {
  const attempt = await tx.maybeOne<{ matches: boolean }>(
    'update sign_in_codes set tries = tries + 1 where email = $1 and tries < $2 and expires_at > $3 returning code_hash = $4 as matches',
    [email, MAX_TRIES, now, services.tokens.hashCode(email, code)],
  );
  if (attempt?.matches) await tx.run('delete from sign_in_codes where email = $1', [email]);
  return attempt?.matches ?? false;
}
