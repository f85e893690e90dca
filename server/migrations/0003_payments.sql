-- Up Migration
create table checkouts (
  id uuid primary key,
  event_id uuid not null references events,
  started_by uuid not null references users,
  method text not null check (method in ('card', 'square')),
  kind text not null check (kind in ('deposit', 'balance')),
  amount_cents int not null check (amount_cents > 0),
  state text not null default 'open' check (state in ('open', 'closing', 'closed', 'paid')),
  -- These two are kept because a repeated request to Square must have the same body.
  title text not null,
  return_url text not null,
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
  checkout_id uuid references checkouts check ((checkout_id is null) = (square_payment_id is null)),
  dispute text check (dispute in ('inquiry', 'dropped', 'open', 'won', 'lost')),
  recorded_by uuid not null references users,
  -- Null until the money has arrived, which can be months after it was promised.
  received_at timestamptz,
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
create index unanswered_refunds on refunds (created_at) where state = 'pending' and square_refund_id is null;

-- Refunds and disputes that Square reported before we could tell what they belong to.
create table waiting_reports (
  id bigint generated always as identity primary key,
  square_payment_id text not null,
  report jsonb not null,
  created_at timestamptz not null,
  unique (square_payment_id, report)
);

-- How far Square's log of events has been read.
create table square_log (
  only_row boolean primary key default true check (only_row),
  read_until timestamptz not null
);
insert into square_log (read_until) values ('epoch');
