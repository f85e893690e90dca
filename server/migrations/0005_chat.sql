-- Up Migration
create table messages (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  position int not null,
  sender_id uuid not null references users,
  sender_role text not null check (sender_role in ('client', 'provider')),
  client_id text not null,
  body text not null check (length(body) between 1 and 2000),
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (event_id, position),
  unique (sender_id, client_id)
);
create index unread_messages on messages (sender_role, event_id) where read_at is null;
