import { eventFields } from './scenarios';

export const AT_LAST = { title: 'At Last', artist: 'Etta James' };
export const FIRST_DANCE = { title: 'First Dance', time: '19:00', durationMin: 5 };
export const FOR_NANA = { fromName: 'Maya', toName: 'Nana' };

export const numberedSongs = (count, name = 'Song') =>
  Array.from({ length: count }, (_, index) => ({ title: `${name} ${index + 1}`, artist: 'The Band' }));

/** `[status, code]` of a reply. */
export const outcomeOf = ({ status, body }) => [status, body.error?.code];

/** A new event of the client's. `add` creates one of its songs, dedications or moments, and `read` reads it all. */
export async function newPlan(client, overrides) {
  const { id } = await client.ok.post('/events', eventFields(overrides));
  const path = `/events/${id}`;
  return {
    client,
    path,
    add: (part, body) => client.ok.post(`${path}/${part}`, body),
    read: () => client.ok.get(path),
  };
}
