import { randomUUID } from 'node:crypto';
import { eventFields } from './scenarios';

/** Resolves to the acknowledgement. */
export const say = (socket, event, body, clientId = randomUUID()) =>
  socket.emitWithAck('message:send', { eventId: event.id, body, clientId });

/** The payloads of one kind that a socket has received. */
export const heard = (socket, kind = 'message:new') =>
  socket.heard.filter(([name]) => name === kind).map(([, payload]) => payload);

/** A new client with an event and a connected socket. */
export async function newThread(server, fields) {
  const client = await server.client();
  const event = await client.ok.post('/events', eventFields(fields));
  return { client, event, socket: await client.socket() };
}

/** Oldest first. */
export async function storedMessages(user, event) {
  return (await user.ok.get(`/events/${event.id}/messages?limit=200`)).items.reverse();
}

/** Adds "Message 1", "Message 2"… from alternating sides, ten minutes apart, read and unannounced. */
export function fillThread(server, event, dj, count) {
  return server.services.db.run(
    `insert into messages (event_id, position, sender_id, sender_role, client_id, body, sent_at, read_at)
     select $1, n, (array[$2, $3]::uuid[])[n % 2 + 1], (array['client', 'provider'])[n % 2 + 1], gen_random_uuid(),
       'Message ' || n, now() - ($4 - step) * interval '10 minutes', now()
     from generate_series(1, $4) step,
       lateral (select step + coalesce((select last_position from threads where event_id = $1), 0) as n) next`,
    [event.id, event.clientId, dj.id, count],
  );
}

export async function registerPhone(user, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await user.ok.patch('/me', { pushToken });
  return pushToken;
}

export const unfinishedJobs = (server, name) =>
  server.services.db.run("select from pgboss.job where name = $1 and state < 'completed'", [name]);
