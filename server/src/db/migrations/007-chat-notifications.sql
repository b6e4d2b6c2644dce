-- A session's thread has the session's id. A direct thread has its two riders instead.
create table threads (
  id uuid primary key default gen_random_uuid(),
  session_id uuid unique references sessions on delete cascade check (session_id = id),
  first_rider_id uuid references riders on delete cascade,
  second_rider_id uuid references riders on delete cascade,
  listing_id uuid references listings on delete set null,
  last_sequence integer not null default 0,
  active_at timestamptz not null,
  unique (first_rider_id, second_rider_id),
  check (first_rider_id < second_rider_id),
  check (num_nonnulls(session_id, first_rider_id) = 1 and num_nonnulls(session_id, second_rider_id) = 1)
) with (fillfactor = 80);
create index on threads (second_rider_id) where second_rider_id is not null;
create index on threads (listing_id) where listing_id is not null;

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  sequence integer not null,
  sender_id uuid references riders on delete set null,
  text text not null,
  hidden boolean not null default false,
  created_at timestamptz not null,
  unique (thread_id, sequence)
);
create index on messages (sender_id);

create table read_markers (
  thread_id uuid not null references threads on delete cascade,
  rider_id uuid not null references riders on delete cascade,
  sequence integer not null,
  primary key (thread_id, rider_id)
);
create index on read_markers (rider_id);

-- Names and message text are joined when a notification is read, so none outlives its source.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  rider_id uuid not null references riders on delete cascade,
  kind text not null,
  actor_id uuid references riders on delete cascade,
  spot_id uuid references spots on delete cascade,
  session_id uuid references sessions on delete cascade,
  message_id uuid references messages on delete cascade,
  details jsonb,
  deduplication_key text,
  is_read boolean not null default false,
  created_at timestamptz not null,
  stale_at timestamptz not null,
  unique (rider_id, deduplication_key)
);
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (message_id) where message_id is not null;

create table push_tokens (
  login_id uuid primary key references logins on delete cascade,
  token text not null unique
);

create table notification_deliveries (
  notification_id uuid not null references notifications on delete cascade,
  login_id uuid not null references push_tokens on delete cascade,
  -- Null until a channel claims the delivery. The other channel then skips it.
  channel text check (channel in ('sync', 'push')),
  ticket_id text,
  pushed_at timestamptz,
  primary key (notification_id, login_id)
);
create index on notification_deliveries (login_id);
create index on notification_deliveries (notification_id) where channel is null;
create index on notification_deliveries (ticket_id) where ticket_id is not null;
