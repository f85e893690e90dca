-- Up Migration
create table checkouts (
  id uuid primary key,
  event_id uuid not null references events,
  started_by uuid not null references users,
  method text not null check (method in ('card', 'square')),
  kind text not null check (kind in ('deposit', 'balance')),
  amount_cents int not null check (amount_cents > 0),
  state text not null default 'open' check (state in ('open', 'closing', 'closed', 'paid')),
  url text,
  square_link_id text,
  square_order_id text unique,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index on checkouts (event_id);
create unique index one_live_checkout on checkouts (event_id) where state in ('open', 'closing');

create table payments (
  id uuid primary key,
  position bigint generated always as identity,
  event_id uuid not null references events,
  method text not null check (method in ('card', 'square', 'venmo', 'zelle', 'cash')),
  kind text not null check (kind in ('deposit', 'balance')),
  amount_cents int not null check (amount_cents > 0),
  state text not null check (state in ('pending', 'confirmed', 'rejected', 'refunded')),
  external_ref text,
  square_payment_id text unique check ((square_payment_id is not null) = (method in ('card', 'square'))),
  recorded_by uuid not null references users,
  created_at timestamptz not null
);
create index on payments (event_id, position);

create table refunds (
  id uuid primary key,
  payment_id uuid not null references payments,
  amount_cents int not null check (amount_cents > 0),
  state text not null check (state in ('pending', 'completed', 'failed')),
  via_square boolean not null,
  square_refund_id text unique,
  created_at timestamptz not null
);
create index on refunds (payment_id);
