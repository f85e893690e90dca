import { checkAccountDeletion } from '@dancecard/domain/deletion';
import { lockEventsOf } from '../bookings/lockedEvent';
import { readLiveCheckout } from '../payments/liveCheckout';
import { saveLedger } from '../payments/ledger';
import { conflict, enforce } from '../platform/errors';
import { userRoom } from '../platform/live';
import type { UserWork } from '../platform/services';
import { lockUser } from './users';

const PERSONAL_TABLES = ['messages', 'activity', 'dedications', 'timeline_items', 'songs'];

/** Personal details, messages and plans go. Events that money touched stay, without them, as payment records. */
export async function deleteAccount(work: UserWork): Promise<void> {
  const { services, tx, actor } = work;
  // Signing in locks the code before the user, so this does too.
  await tx.run('delete from sign_in_codes where email = (select email from users where id = $1)', [actor.id]);
  await lockUser(tx, actor.id);
  const events = await lockEventsOf(work, actor.id);
  enforce(checkAccountDeletion(events));
  for (const draft of events.filter((event) => event.status === 'draft')) {
    if (await readLiveCheckout(work, draft.id))
      throw conflict('booking_open', `A payment for ${draft.name} may be on its way. Cancel its checkout first`);
    await saveLedger(work, { ...draft, status: 'cancelled' });
  }

  const eventIds = events.map((event) => event.id);
  for (const table of PERSONAL_TABLES) await tx.run(`delete from ${table} where event_id = any($1)`, [eventIds]);
  // What they wrote in a booking that has since moved to another account keeps its place in that thread.
  await tx.run("update messages set body = 'Deleted message' where sender_id = $1", [actor.id]);
  await tx.run(
    `delete from events e where client_id = $1
       and not exists (select from payments where event_id = e.id) and not exists (select from checkouts where event_id = e.id)`,
    [actor.id],
  );
  await tx.run(
    `update events set name = 'Deleted event', contact_name = '', contact_phone = '', venue_name = '', venue_address = '',
       requirements = '', decline_reason = null where client_id = $1`,
    [actor.id],
  );
  await tx.run('update payments set external_ref = null where event_id = any($1) and square_payment_id is null', [
    eventIds,
  ]);
  await tx.run("update checkouts set title = 'Deleted event' where event_id = any($1)", [eventIds]);
  // Replies stored for the providers' requests quote this client's events too.
  await tx.run('update idempotency_keys set reply = null where user_id = $1 or reply like any($2)', [
    actor.id,
    eventIds.map((id) => `%${id}%`),
  ]);
  await tx.run('delete from sessions where user_id = $1', [actor.id]);
  await tx.run("update users set email = null, display_name = '', phone = null where id = $1", [actor.id]);
  tx.afterCommit(() => {
    events.forEach(services.live.eventChanged);
    return services.live.disconnect(userRoom(actor.id));
  });
}
