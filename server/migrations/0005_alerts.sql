-- These indexes hold only what the sweep has yet to deal with, so history costs it nothing.
alter table sessions
  add reminder_swept boolean not null default false,
  add deadline_swept boolean not null default false;
create index on sessions (due_at, restaurant_id)
  where not reminder_swept and submitted_at is null and due_at is not null;
create index on sessions (deadline, restaurant_id)
  where not deadline_swept and submitted_at is null and deadline is not null;

alter table corrections add deadline_swept boolean not null default false;
create index on corrections (deadline, restaurant_id) where not deadline_swept and not settled;

create table shifts (
  restaurant_id uuid not null references restaurants,
  user_id uuid not null references users,
  on_shift boolean not null,
  since timestamptz not null,
  primary key (restaurant_id, user_id)
);

-- The last day that each franchisee's digest has covered.
create table digest_days (
  user_id uuid primary key references users,
  date date not null,
  next_at timestamptz not null
);

-- One statement fills the next three tables, thousands of rows at a time, from rows that it has
-- just read. Foreign keys would check each of them again.
create table alerts (
  id uuid primary key,
  -- It can be read only by someone who still belongs to all of them.
  restaurant_ids uuid[] not null,
  at timestamptz not null,
  session_ids uuid[] not null,
  content json not null,
  settlements jsonb not null default '{}',
  revision integer not null default 0,
  recipient_ids uuid[] not null
);
create index on alerts ((restaurant_ids[1]), at);

-- A recipient is a user or a device.
create table inbox (
  recipient_id uuid not null,
  at timestamptz not null,
  alert_id uuid not null,
  read boolean not null default false,
  primary key (recipient_id, at, alert_id)
);

-- What each device has yet to acknowledge.
create table deliveries (
  device_id uuid not null,
  alert_id uuid not null,
  revision integer not null,
  expires_at timestamptz not null,
  primary key (device_id, alert_id)
);

-- A device rings for itself, and for whoever is signed in on it.
create view listeners as
select id as device_id, id as recipient_id, null::uuid as only_restaurant_id from devices
union all
select device_id, user_id, only_restaurant_id from sign_ins;

create view recipient_restaurants as
select user_id as recipient_id, restaurant_id from memberships where ended_at is null
union all
select device_id, restaurant_id from device_links where unlinked_at is null;
