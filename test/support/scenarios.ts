import { addDays } from '@dancecard/domain/time';

let daysAhead = 60;

/** A future date that no other test of this file has used. */
export const freshDate = () => addDays(new Date().toISOString().slice(0, 10), daysAhead++);

export function eventFields(overrides) {
  return {
    name: 'Maya & Jordan',
    type: 'wedding',
    date: freshDate(),
    startTime: '18:00',
    endTime: '23:00',
    venueName: 'Oak Barn',
    venueAddress: '1 Farm Road, Austin TX',
    guestCount: 150,
    requirements: 'Two wireless microphones',
    ...overrides,
  };
}

export async function packageOf(user, tier) {
  return (await user.ok.get('/packages')).find((offer) => offer.tier === tier);
}

/** A draft with Golden chosen. */
export async function goldenDraft(client, overrides) {
  const { id } = await client.ok.post('/events', eventFields(overrides));
  return client.ok.put(`/events/${id}/package`, { packageId: (await packageOf(client, 'golden')).id });
}

const MOVES_TO = {
  requested: [],
  confirmed: ['confirmed'],
  declined: ['declined'],
  cancelled: ['confirmed', 'cancelled'],
  completed: ['confirmed', 'completed'],
};

/** A Golden event brought to `status` through the API. Past draft, its $300 deposit is paid in cash. */
export async function eventIn(status, { client, dj }, overrides) {
  const today = status === 'completed' && { date: (await client.ok.get('/settings')).today };
  const { id, depositCents } = await goldenDraft(client, { ...today, ...overrides });
  if (status !== 'draft') {
    await dj.ok.post('/payments', {
      eventId: id,
      method: 'cash',
      kind: 'deposit',
      amountCents: depositCents,
      overbook: true,
    });
    for (const next of MOVES_TO[status]) {
      await dj.ok.post(`/events/${id}/status`, {
        status: next,
        overbook: true,
        ...(next === 'declined' && { reason: 'We are away' }),
      });
    }
  }
  return client.ok.get(`/events/${id}`);
}
