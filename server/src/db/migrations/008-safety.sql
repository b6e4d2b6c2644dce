create table moderation_actions (
  id uuid primary key default gen_random_uuid(),
  sequence bigint not null unique generated always as identity,
  moderator_id uuid references riders on delete set null,
  subject_id uuid references riders on delete cascade,
  action text not null check (action in ('hide', 'dismiss', 'suspend', 'approve', 'reject', 'edit')),
  target_type text not null,
  target_id uuid not null,
  reason text not null,
  -- False if the target was already in the resulting state, which an undo must then keep.
  changed_target boolean not null,
  previous_fields jsonb,
  created_at timestamptz not null,
  undone_at timestamptz,
  undone_by uuid references riders on delete set null
);
create index on moderation_actions (target_id);
create index on moderation_actions (subject_id);

create table flags (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references riders on delete set null,
  target_type text not null,
  target_id uuid not null,
  reason text not null check (reason in ('spam', 'harassment', 'unsafeInfo', 'other')),
  text text not null,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  action_id uuid references moderation_actions on delete set null,
  created_at timestamptz not null,
  closed_at timestamptz,
  unique (target_id, target_type, reporter_id)
);
create index on flags (reporter_id);
create index on flags (action_id);
create index on flags (created_at, id) where status = 'open';

create table flag_copies (
  flag_id uuid primary key references flags on delete cascade,
  author_id uuid references riders on delete cascade,
  text text not null,
  media_ids uuid[] not null
);
create index on flag_copies (author_id);

-- Everything that can be flagged, in one shape.
create view content_items (type, id, author_id, hidden, updated_at, text, media_ids) as
select 'rider'::text, id, id, status <> 'active', profile_updated_at,
  concat_ws(E'\n', name, nullif(bio, '')), array_remove(array[avatar_id], null)
from riders
union all
select 'highlight', id, rider_id, hidden, created_at, '', array[id]
from highlights
union all
select 'session', id, host_id, hidden, updated_at, note, '{}'::uuid[]
from sessions
union all
select 'message', id, sender_id, hidden, created_at, text, '{}'::uuid[]
from messages
union all
select 'conditionReport', id, author_id, hidden, created_at,
  concat_ws(E'\n', wind_kn || ' kn', nullif(note, '')), '{}'::uuid[]
from condition_reports
union all
select 'spotAccount', id, author_id, hidden, updated_at, text, '{}'::uuid[]
from spot_accounts
union all
select 'listing', id, owner_id, hidden or status = 'removed', updated_at,
  concat_ws(E'\n', title, nullif(brand, ''), nullif(size, ''), nullif(description, '')), photo_ids
from listings
union all
select 'place', id, created_by, status = 'hidden', created_at,
  concat_ws(E'\n', name, nullif(description, ''), website), array_remove(array[photo_id], null)
from places
union all
select 'spot', id, created_by, status = 'hidden', created_at,
  array_to_string(name || risks, E'\n'), array_remove(array[photo_id], null)
from spots;
