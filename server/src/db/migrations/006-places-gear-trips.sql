create table places (
  id uuid primary key,
  category text not null
    check (category in ('school', 'instructor', 'lodging', 'restaurant', 'shop', 'repair', 'experience')),
  name text not null,
  description text not null,
  lat float8 not null,
  lng float8 not null,
  city_id integer not null references cities,
  photo_id uuid unique references media on delete set null,
  phone text,
  whatsapp text,
  website text,
  email text,
  status text not null check (status in ('pending', 'approved', 'hidden')),
  created_by uuid references riders on delete set null,
  created_at timestamptz not null,
  position cube not null generated always as (compute_position(lat, lng)) stored,
  search_text text not null generated always as (fold_text(name || ' ' || description)) stored
);
create index on places using gist (position);
create index on places (city_id);
create index on places (created_by);
create index on places (created_at, id) where status = 'pending';

create table listings (
  id uuid primary key,
  owner_id uuid not null references riders on delete cascade,
  title text not null,
  mode text not null check (mode in ('sale', 'rent')),
  sport text not null check (sport in ('kite', 'wing', 'both')),
  type text not null check (type in ('kite', 'board', 'wing', 'foil', 'harness', 'other')),
  size text not null,
  price_centavos integer not null check (price_centavos >= 0),
  photo_ids uuid[] not null,
  city_id integer not null references cities,
  description text not null,
  brand text not null,
  year integer,
  condition text check (condition in ('new', 'excellent', 'good', 'repaired')),
  whatsapp text,
  status text not null default 'active' check (status in ('active', 'sold', 'removed')),
  hidden boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  search_text text not null
    generated always as (fold_text(title || ' ' || brand || ' ' || size || ' ' || description)) stored
);
create index on listings (created_at, id) where status = 'active';
create index on listings (city_id, created_at) where status = 'active';
create index on listings (owner_id);
create index on listings (updated_at, id);
create index on listings using gin (search_text gin_trgm_ops);

create table trips (
  id uuid primary key,
  owner_id uuid not null references riders on delete cascade,
  city_id integer not null references cities,
  from_date date not null,
  to_date date not null,
  check (from_date <= to_date)
);
create index on trips (owner_id);

create table trip_items (
  trip_id uuid not null references trips on delete cascade,
  spot_id uuid references spots on delete cascade,
  place_id uuid references places on delete cascade,
  item_id uuid not null generated always as (coalesce(spot_id, place_id)) stored,
  primary key (trip_id, item_id),
  check (num_nonnulls(spot_id, place_id) = 1)
);
