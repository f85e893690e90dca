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

-- Each thread's last message, so that listing threads never reads through the others.
create table threads (
  event_id uuid primary key,
  last_position int not null,
  last_sent_at timestamptz(3) not null,
  foreign key (event_id, last_position) references messages (event_id, position) on delete cascade
);
create index on threads (last_sent_at, event_id);

create function advance_threads() returns trigger language plpgsql as $$
begin
  insert into threads
    select distinct on (event_id) event_id, position, sent_at from added order by event_id, position desc
    on conflict (event_id) do update set last_position = excluded.last_position, last_sent_at = excluded.last_sent_at;
  return null;
end $$;
create trigger advance_threads after insert on messages referencing new table as added
  for each statement execute function advance_threads();
