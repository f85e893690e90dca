/** A Message of `messages m`. */
export const MESSAGE_COLUMNS = `m.id, m.event_id as "eventId", m.sender_id as "senderId", m.sender_role as "senderRole",
  m.client_id as "clientId", m.position, m.body, iso(m.sent_at) as "sentAt", iso(m.read_at) as "readAt"`;
