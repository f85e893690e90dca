import { formatMoney } from '@dancecard/domain/money';
import { refuseField } from '@dancecard/domain/refusal';
import { formatDate, formatHours } from '@dancecard/domain/time';
import { findOrCreateUser } from '../accounts/users';
import { mailClient } from '../notifications/mailJob';
import { retireCheckout } from '../payments/liveCheckout';
import { conflict, enforce } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { recordActivity } from './activity';
import { announceChange, type LockedEvent } from './lockedEvent';

export async function clientIdFor({ tx, now }: UserWork, email: string): Promise<string> {
  const user = await findOrCreateUser(tx, email, now);
  if (user.role === 'provider')
    enforce(refuseField('clientEmail', 'That address belongs to your staff. Enter the client’s'));
  return user.id;
}

export function inviteClient(work: UserWork, event: LockedEvent): Promise<void> {
  const details = [
    event.name,
    `${formatDate(event.date, 'long')}, ${formatHours(event)}`,
    event.venueName,
    event.packageName &&
      `${event.packageName}: ${formatMoney(event.priceCents)}, with a deposit of ${formatMoney(event.depositCents)}`,
  ];
  return mailClient(work, event, {
    subject: `Your booking: ${event.name}`,
    text: [
      'We have started a booking for you.',
      details.filter(Boolean).join('\n'),
      'Sign in to the Dancecard app with this e-mail address to follow it, pay, plan your music and message us.',
    ].join('\n\n'),
  });
}

/** Moves a booking that was made for a mistyped address to the right account. */
export async function correctClient(work: UserWork, before: LockedEvent, clientId: string): Promise<LockedEvent> {
  if (clientId === before.clientId) return before;
  if (!before.bookedByProvider)
    throw conflict('client_fixed', 'The client made this booking, so it can’t move to another address');
  const event = { ...before, clientId };
  await work.tx.run('update events set client_id = $2 where id = $1', [event.id, clientId]);
  await work.tx.run("update messages set read_at = null where event_id = $1 and sender_role = 'provider'", [event.id]);
  await retireCheckout(work, event.id);
  // The old account's app asks for the event again, is refused, and forgets it.
  announceChange(work, before);
  work.tx.afterCommit(() => work.services.live.admitOwner(event));
  await recordActivity(work, event, 'Client’s e-mail address corrected', { screen: 'event' });
  await inviteClient(work, event);
  return event;
}
