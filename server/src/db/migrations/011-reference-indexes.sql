-- Built after the reference data is loaded, which is faster than maintaining them row by row.
create index on cities using gist (position);
create index on cities using gin (search_text gin_trgm_ops);
create index on cities (search_text collate "C");
create index on tide_stations using gist (position);
analyze cities, tide_stations;
