import { TYPE_LABELS } from '@dancecard/domain/events';
import { eventFields } from './scenarios';

/** Fills in the open Event form, and returns the fields that it should save. */
export async function fillEventForm(phone, overrides) {
  const fields = eventFields(overrides);
  await phone.fill('Event name', fields.name);
  await phone.tap(TYPE_LABELS[fields.type]);
  await phone.pick('Date', fields.date);
  await phone.pick('Start time', fields.startTime);
  await phone.pick('End time', fields.endTime);
  await phone.fill('Venue name', fields.venueName);
  await phone.fill('Venue address', fields.venueAddress);
  await phone.fill('Guest count', String(fields.guestCount));
  await phone.fill('Special requirements', fields.requirements);
  return fields;
}
