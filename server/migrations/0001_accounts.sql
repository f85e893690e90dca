-- Up Migration
create extension if not exists pg_trgm;

-- An instant as JavaScript writes it, whatever the connection's time zone.
create function iso(instant timestamptz) returns text language sql stable parallel safe
  as $$ select to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

-- Text without case, accents or apostrophes, for finding a booking by any part of a name.
create function searchable(text) returns text language sql immutable parallel safe
  as $$ select lower(regexp_replace(normalize($1, nfd), '[\u0300-\u036f''’]', '', 'g')) $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null default 'client' check (role in ('client', 'provider')),
  -- Null once the account is deleted; the row stays for its payment records.
  email text unique check (email = lower(email)),
  display_name text not null default '',
  phone text,
  notifications_enabled boolean not null default true,
  created_at timestamptz not null,
  search_text text generated always as (searchable(display_name || ' ' || email || ' ' || coalesce(phone, ''))) stored
);
create index on users (id) where role = 'provider';
create index on users using gin (search_text gin_trgm_ops) with (fastupdate = off);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries int not null default 0,
  expires_at timestamptz not null
);

-- One sign-in on one phone.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  push_token text unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  request_hash text not null,
  reply text,
  created_at timestamptz not null,
  primary key (user_id, key)
);

-- The shapes of these two belong to rate-limiter-flexible and to Socket.IO's Postgres adapter.
create table rate_limits (key text primary key, points int not null default 0, expire bigint);
create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea);
