import { describeChanges } from '@dancecard/domain/eventChanges';
import { checkDate, checkHours, type EventEdit, type EventRecord } from '@dancecard/domain/events';
import { checkDetailsEditable } from '@dancecard/domain/locks';
import { isBooked } from '@dancecard/domain/status';
import { retireCheckout } from '../payments/liveCheckout';
import { enforce } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { recordActivity } from './activity';
import { claimDate } from './availability';
import { readEventRecord } from './eventQueries';
import { announceChange, lockEvent } from './lockedEvent';
import { clientIdFor, correctClient } from './phoneBookings';

export async function editEvent(work: UserWork, id: string, edit: EventEdit): Promise<EventRecord> {
  const { clientEmail, clientName, clientPhone, overbook, ...fields } = edit;
  // A user is always locked before their events.
  const clientId = clientEmail && (await clientIdFor(work, clientEmail));
  const before = await lockEvent(work, id);
  let event = { ...before, ...fields };
  enforce(checkDetailsEditable(before) ?? checkHours(event));

  if (event.date !== before.date) {
    enforce(checkDate(event.date, work.services.today()));
    if (isBooked(event.status)) await claimDate(work, event, overbook);
    await retireCheckout(work, id);
  }
  const { name, type, date, startTime, endTime, venueName, venueAddress, guestCount, requirements } = event;
  await work.tx.run(
    `update events set name = $2, type = $3, date = $4, start_time = $5, end_time = $6, venue_name = $7, venue_address = $8,
       guest_count = $9, requirements = $10, contact_name = coalesce($11, contact_name),
       contact_phone = coalesce($12, contact_phone), updated_at = $13, claimed_late = claimed_late and date = $4
     where id = $1`,
    [
      id,
      name,
      type,
      date,
      startTime,
      endTime,
      venueName,
      venueAddress,
      guestCount,
      requirements,
      clientName,
      clientPhone,
      work.now,
    ],
  );
  if (clientId) event = await correctClient(work, event, clientId);

  const changes = describeChanges(before, event);
  if (changes.length > 0)
    await recordActivity(work, event, changes.join('. '), isBooked(event.status) ? { screen: 'event' } : undefined);
  else announceChange(work, event);
  return readEventRecord(work, id);
}
