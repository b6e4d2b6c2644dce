-- Open sockets cache who may receive what. These triggers invalidate that cache on every instance,
-- whichever route, job or command made the change.
-- Arguments: the channel, then the columns whose values are announced on it.
create function announce_change() returns trigger language plpgsql as $$
declare
  changed_row jsonb := to_jsonb(coalesce(new, old));
begin
  for argument_index in 1 .. tg_nargs - 1 loop
    perform pg_notify(tg_argv[0], changed_row ->> tg_argv[argument_index]);
  end loop;
  return null;
end $$;

create trigger announce after delete on logins
for each row execute function announce_change('rider_changed', 'rider_id');

create trigger announce after update of status, plus_expires_at, name, avatar_id, verified on riders
for each row execute function announce_change('rider_changed', 'id');

create trigger announce after insert or delete on blocks
for each row execute function announce_change('rider_changed', 'blocker_id', 'blocked_id');

create trigger announce after insert or update or delete on attendances
for each row execute function announce_change('thread_changed', 'session_id');

create trigger announce after update of starts_at, sport, note, status, hidden on sessions
for each row execute function announce_change('thread_changed', 'id');

create trigger announce after update of listing_id or delete on threads
for each row execute function announce_change('thread_changed', 'id');

create trigger announce after update of hidden on messages
for each row execute function announce_change('thread_changed', 'thread_id');

create function announce_flag() returns trigger language plpgsql as $$
begin
  if new.target_type = 'session' then
    perform pg_notify('thread_changed', new.target_id::text);
  elsif new.target_type = 'message' then
    perform pg_notify('thread_changed', thread_id::text) from messages where id = new.target_id;
  end if;
  return null;
end $$;

create trigger announce after insert or update of status on flags
for each row execute function announce_flag();
