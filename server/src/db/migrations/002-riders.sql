-- Personal data. Account deletion removes the row, so every reference cascades or is set to null.
create table riders (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  password_hash text not null,
  name text not null,
  bio text not null default '',
  avatar_id uuid,
  sport text not null default 'kite' check (sport in ('kite', 'wing')),
  level text not null default 'beginner' check (level in ('beginner', 'intermediate', 'advanced')),
  weight_kg float8,
  city_id integer references cities,
  language text not null default 'en' check (language in ('en', 'pt')),
  quiver float8[] not null default '{}',
  free_hours jsonb not null default '{"weekdays": null, "weekends": null}',
  alerts_only_for_windows boolean not null default false,
  role text not null default 'rider' check (role in ('rider', 'moderator')),
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  suspension_reason text,
  plus_expires_at timestamptz,
  verified boolean not null default false,
  created_at timestamptz not null,
  profile_updated_at timestamptz not null,
  search_text text not null generated always as (fold_text(name)) stored
);
create unique index on riders (email) where status <> 'deleted';
create index on riders (id) include (status) where status <> 'active';
create index on riders (id) where role = 'moderator';
create index on riders (avatar_id) where avatar_id is not null;
create index on riders (search_text, id);
create index on riders (city_id, search_text, id);
create index on riders (profile_updated_at, id);
create index on riders using gin (search_text gin_trgm_ops);

create table rider_tombstones (
  id uuid primary key,
  status text not null default 'deleted' check (status = 'deleted'),
  deleted_at timestamptz not null
);

create table logins (
  id uuid primary key default gen_random_uuid(),
  rider_id uuid not null references riders on delete cascade,
  last_used_token_hash text,
  refreshed_at timestamptz not null
);
create index on logins (rider_id);

create table refresh_tokens (
  hash text primary key,
  login_id uuid not null references logins on delete cascade,
  parent_hash text,
  created_at timestamptz not null
);
create index on refresh_tokens (login_id);

create table password_resets (
  rider_id uuid primary key references riders on delete cascade,
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

-- The layout that rate-limiter-flexible expects.
create table throttles (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table blocks (
  blocker_id uuid not null references riders on delete cascade,
  blocked_id uuid not null references riders on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table connections (
  requester_id uuid not null references riders on delete cascade,
  addressee_id uuid not null references riders on delete cascade,
  accepted boolean not null default false,
  created_at timestamptz not null,
  primary key (requester_id, addressee_id),
  check (requester_id <> addressee_id)
);
create unique index on connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
create index on connections (addressee_id, requester_id);
