create extension if not exists cube;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- SQL-standard function bodies bind their names at creation, so they also work during a restore,
-- which runs with an empty search_path.
create function fold_text(value text) returns text language sql immutable parallel safe
return lower(unaccent('unaccent'::regdictionary, normalize(value, nfc)));

-- Escapes after folding, because unaccent maps full-width characters to LIKE wildcards.
create function build_like_pattern(word text) returns text language sql immutable parallel safe
return '%' || replace(replace(replace(fold_text(word), '\', '\\'), '%', '\%'), '_', '\_') || '%';

-- Cartesian kilometres from the centre of a spherical Earth.
create function compute_position(lat float8, lng float8) returns cube language sql immutable parallel safe
return case when lat is not null and lng is not null then
  cube(array[6371 * cosd(lat) * cosd(lng), 6371 * cosd(lat) * sind(lng), 6371 * sind(lat)])
end;

create function measure_distance_km(origin cube, destination cube) returns float8 language sql immutable parallel safe
return 2 * 6371 * asin(least(1, (origin <-> destination) / (2 * 6371)));

create table cities (
  id integer primary key generated always as identity,
  name text not null,
  region text not null,
  country text not null,
  lat float8 not null,
  lng float8 not null,
  position cube not null generated always as (compute_position(lat, lng)) stored,
  search_text text not null generated always as (fold_text(name)) stored
);

create table tide_stations (
  id text primary key,
  lat float8 not null,
  lng float8 not null,
  station jsonb not null,
  position cube not null generated always as (compute_position(lat, lng)) stored
);
