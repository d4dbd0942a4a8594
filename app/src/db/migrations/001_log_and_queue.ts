export const logAndQueue = `
  create table stored_values (key text primary key, value text not null) strict;

  create table restaurants (id text primary key, setup text not null, cursor integer not null) strict;

  create table entries (
    id text primary key,
    restaurant_id text not null,
    area_id text not null,
    date text not null,
    opens_correction integer not null,
    entry text not null
  ) strict;
  create index entries_by_day on entries (restaurant_id, date, area_id, opens_correction);

  -- It stands alone, so that wiping a restaurant's cached log can't touch it.
  create table queue (
    sequence integer primary key autoincrement,
    id text not null unique,
    kind text not null,
    photo_key text,
    fact text not null,
    label text not null,
    state text not null default 'waiting' check (state in ('waiting', 'parked', 'refused', 'held')),
    reason text,
    strikes integer not null default 0,
    seen_at text
  ) strict;
  create index queue_set_aside on queue (sequence) where state in ('refused', 'held');

  -- Every capture reports how much is waiting, and counting rows would slow it as the queue grows.
  create table queue_counts (state text, kind text, items integer, primary key (state, kind)) strict;
  create trigger count_added after insert on queue begin
    insert into queue_counts values (new.state, new.kind, 1) on conflict do update set items = items + 1;
  end;
  create trigger count_removed after delete on queue begin
    update queue_counts set items = items - 1 where state = old.state and kind = old.kind;
  end;
  create trigger count_moved after update of state on queue begin
    update queue_counts set items = items - 1 where state = old.state and kind = old.kind;
    insert into queue_counts values (new.state, new.kind, 1) on conflict do update set items = items + 1;
  end;
`;
