create table media (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references riders on delete cascade,
  kind text not null check (kind in ('photo', 'video')),
  -- The one piece of content that claimed this upload.
  content_type text,
  content_id uuid,
  created_at timestamptz not null
);
create index on media (owner_id);

alter table riders add foreign key (avatar_id) references media on delete set null;

-- A trigger, so that a cascade removes the files too.
create function enqueue_media_file_removal() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('remove-media-files', json_build_object('id', old.id, 'kind', old.kind));
  return null;
end $$;
create trigger remove_files after delete on media for each row execute function enqueue_media_file_removal();

-- A highlight has the id of its media.
create table highlights (
  id uuid primary key references media on delete cascade,
  rider_id uuid not null references riders on delete cascade,
  position integer not null,
  hidden boolean not null default false,
  created_at timestamptz not null
);
create index on highlights (rider_id);
create index on highlights (created_at, id);

create table verification_requests (
  id uuid primary key,
  rider_id uuid not null unique references riders on delete cascade,
  selfie_id uuid unique references media on delete set null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  rejection_reason text,
  created_at timestamptz not null
);
create index on verification_requests (created_at, id) where status = 'pending';
