import { randomUUID } from 'node:crypto';
import { checkDate, checkHours, type EventRecord, type NewEvent } from '@dancecard/domain/events';
import { MAX_COUNT } from '@dancecard/domain/limits';
import { refuseField } from '@dancecard/domain/refusal';
import { OPEN_STATUSES } from '@dancecard/domain/status';
import { lockUser } from '../accounts/users';
import { conflict, enforce } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { recordActivity } from './activity';
import { choosePackage } from './choosePackage';
import { readEventRecord } from './eventQueries';
import { lockEvent } from './lockedEvent';
import { clientIdFor, inviteClient } from './phoneBookings';

async function limitOpenEvents({ tx }: UserWork, clientId: string): Promise<void> {
  await lockUser(tx, clientId);
  const open = await tx.run('select from events where client_id = $1 and status = any($2)', [clientId, OPEN_STATUSES]);
  if (open >= MAX_COUNT.openEvents)
    throw conflict(
      'too_many_events',
      `One client can have at most ${MAX_COUNT.openEvents} open events. Cancel one first`,
    );
}

export async function createEvent(work: UserWork, input: NewEvent): Promise<EventRecord> {
  const { services, tx, actor, now } = work;
  const { id = randomUUID(), clientEmail, packageId, priceCents, depositCents } = input;
  enforce(checkDate(input.date, services.today()) ?? checkHours(input));
  if (!packageId && (priceCents || depositCents))
    enforce(refuseField('packageId', 'Choose the package that this price is for'));
  const clientId = clientEmail ? await clientIdFor(work, clientEmail) : actor.id;
  await limitOpenEvents(work, clientId);

  const { clientName = '', clientPhone = '', venueName = '', venueAddress = '', requirements = '' } = input;
  const who = [id, clientId, Boolean(clientEmail), clientName, clientPhone];
  const what = [input.name, input.type, input.date, input.startTime, input.endTime];
  await tx.run(
    `insert into events (id, client_id, booked_by_provider, contact_name, contact_phone, name, type, date, start_time, end_time,
       venue_name, venue_address, guest_count, requirements, created_at, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $15)`,
    [...who, ...what, venueName, venueAddress, input.guestCount, requirements, now],
  );
  const draft = await lockEvent(work, id);
  tx.afterCommit(() => services.live.admitOwner(draft));
  await recordActivity(work, draft, 'Event created', clientEmail ? { screen: 'event' } : undefined);
  const event = packageId ? await choosePackage(work, id, { packageId, priceCents, depositCents }) : draft;
  if (clientEmail) await inviteClient(work, event);
  return readEventRecord(work, id);
}
