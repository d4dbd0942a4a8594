-- The columns from started_at on are worked out by core whenever a fact arrives.
create table sessions (
  id uuid primary key,
  restaurant_id uuid not null references restaurants,
  area_id uuid not null references areas,
  date date not null,
  due_at timestamptz,
  deadline timestamptz,
  formerly jsonb not null default '[]',
  started_at timestamptz,
  submitted_at timestamptz,
  submitted_by text,
  synced_at timestamptz,
  on_time_by_device_clock boolean not null default false,
  -- As of the deadline, also while that is still to come.
  held_up_by_retemp boolean not null default false,
  items_done integer not null default 0,
  items_total integer,
  signed_off_at timestamptz,
  signed_off_by text
) with (fillfactor = 80);
create index on sessions (restaurant_id, date);

-- The ids that a session had before its time was moved.
create table former_sessions (
  id uuid primary key,
  session_id uuid not null references sessions on delete cascade
);
create index on former_sessions (session_id);

create table session_plans (
  restaurant_id uuid primary key references restaurants,
  planned_through date not null,
  renew_at timestamptz not null
);
create index on session_plans (renew_at);

-- `entry` is the record. The other columns repeat parts of it for the indexes.
create table facts (
  id uuid primary key,
  restaurant_id uuid not null references restaurants,
  position bigint not null,
  kind text not null,
  area_id uuid not null,
  date date not null,
  session_id uuid not null,
  reading_id uuid,
  photo_key text,
  counted_at timestamptz not null,
  -- Of the fact as it was sent, to tell a replay from another fact with the same id.
  digest text not null,
  entry jsonb not null,
  unique (restaurant_id, position)
);
create index on facts (restaurant_id, date, area_id, position);
create index on facts (reading_id) where reading_id is not null;
create unique index on facts (photo_key, restaurant_id) where photo_key is not null;

create table pairings (
  id uuid primary key,
  device_id uuid not null references devices,
  author_id uuid not null references users,
  serial text not null,
  sequence integer,
  paired_at timestamptz not null,
  received_at timestamptz not null,
  digest text not null
);
create index on pairings (device_id);

-- A held fact stays here after a manager has let it in: it is then in facts too, or here as refused.
create table set_aside_facts (
  id uuid not null,
  standing text not null check (standing in ('held', 'refused')),
  arrival bigint generated always as identity,
  restaurant_id uuid not null references restaurants,
  reason text not null,
  received_at timestamptz not null,
  device_time timestamptz,
  digest text not null,
  fact jsonb not null,
  primary key (id, standing)
);
create index on set_aside_facts (restaurant_id, standing, received_at);

create view held_facts as
select * from set_aside_facts held
where standing = 'held'
  and not exists (select from facts where id = held.id)
  and not exists (select from set_aside_facts where id = held.id and standing = 'refused');

-- One for each failed reading. Unsettled past its deadline, it is a discard that nobody has confirmed.
create table corrections (
  reading_id uuid primary key references facts,
  restaurant_id uuid not null references restaurants,
  deadline timestamptz not null,
  settled boolean not null
);
create index on corrections (restaurant_id) where not settled;

create table photos (
  key text primary key,
  content_type text not null,
  bytes bytea not null
);
-- Pictures are compressed already.
alter table photos alter bytes set storage external;

-- The user or device that uploaded a photo, or a restaurant whose members may see it.
create table photo_holders (
  key text not null,
  holder_id uuid not null,
  primary key (key, holder_id)
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on facts
  execute function refuse_change();
create trigger append_only before update or delete or truncate on pairings
  execute function refuse_change();
create trigger append_only before update or delete or truncate on set_aside_facts
  execute function refuse_change();
create trigger append_only before update or delete or truncate on setup_versions
  execute function refuse_change();
