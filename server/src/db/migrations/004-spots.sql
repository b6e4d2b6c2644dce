create table spots (
  id uuid primary key,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  city_id integer not null references cities,
  time_zone text not null,
  photo_id uuid unique references media on delete set null,
  shore_bearing float8,
  facilities text[] not null,
  risks text[] not null,
  ideal_wind json not null,
  level json not null,
  status text not null check (status in ('pending', 'approved', 'hidden')),
  created_by uuid references riders on delete set null,
  created_at timestamptz not null,
  position cube not null generated always as (compute_position(lat, lng)) stored,
  search_text text not null generated always as (fold_text(name)) stored
);
create index on spots using gist (position);
create index on spots using gin (search_text gin_trgm_ops);
create index on spots (lat, lng);
create index on spots (city_id);
create index on spots (created_by);
create index on spots (created_at, id) where status = 'pending';

create table spot_follows (
  spot_id uuid not null references spots on delete cascade,
  rider_id uuid not null references riders on delete cascade,
  muted boolean not null,
  primary key (spot_id, rider_id)
);
create index on spot_follows (rider_id);

create table spot_corrections (
  id uuid primary key,
  spot_id uuid not null references spots on delete cascade,
  created_by uuid not null references riders on delete cascade,
  text text not null,
  status text not null check (status in ('pending', 'approved', 'hidden')),
  created_at timestamptz not null
);
create index on spot_corrections (created_by);
create index on spot_corrections (created_at, id) where status = 'pending';

create table spot_accounts (
  id uuid primary key default gen_random_uuid(),
  spot_id uuid not null references spots on delete cascade,
  author_id uuid not null references riders on delete cascade,
  text text not null,
  hidden boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (author_id, spot_id)
);
create index on spot_accounts (spot_id, created_at, id);
create index on spot_accounts (updated_at, id);

create table condition_reports (
  id uuid primary key,
  spot_id uuid not null references spots on delete cascade,
  author_id uuid not null references riders on delete cascade,
  wind_kn integer,
  water text not null check (water in ('flat', 'chop', 'waves')),
  crowd text not null check (crowd in ('empty', 'some', 'busy')),
  note text not null,
  forecast_kn integer,
  forecast_source text,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on condition_reports (spot_id, created_at, id);
create index on condition_reports (author_id, spot_id, created_at);
create index on condition_reports (created_at, id);

-- Keyed by rider: a rider is at one spot at a time. Coordinates are never stored.
create table check_ins (
  rider_id uuid primary key references riders on delete cascade,
  spot_id uuid not null references spots on delete cascade,
  checked_in_at timestamptz not null
);
create index on check_ins (spot_id, checked_in_at) include (rider_id);

-- The last answer of the live forecast source for each grid cell, shared by all instances.
create table forecast_cache (
  cell text primary key,
  series jsonb,
  -- No instance calls the source before this time, so it is also the lease on a call in progress.
  refresh_at timestamptz not null,
  is_refreshing boolean not null
);
