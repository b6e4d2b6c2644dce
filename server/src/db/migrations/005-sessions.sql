create table sessions (
  id uuid primary key,
  spot_id uuid not null references spots on delete cascade,
  host_id uuid references riders on delete set null,
  starts_at timestamptz not null,
  sport text not null check (sport in ('kite', 'wing')),
  note text not null,
  exclusive boolean not null,
  status text not null default 'scheduled' check (status in ('scheduled', 'cancelled', 'done')),
  -- Whether the forecast for the start has been in range during the final 24 hours.
  wind_was_in_range boolean not null default false,
  hidden boolean not null default false,
  updated_at timestamptz not null
);
create index on sessions (spot_id, starts_at, id) where status = 'scheduled';
create index on sessions (starts_at, id) where status = 'scheduled';
create index on sessions (host_id);
create index on sessions (updated_at, id);

create table attendances (
  session_id uuid not null references sessions on delete cascade,
  rider_id uuid not null references riders on delete cascade,
  state text not null check (state in ('invited', 'going', 'maybe', 'declined')),
  checked_in_at timestamptz,
  primary key (session_id, rider_id) include (state)
);
create index on attendances (rider_id);
