create table users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text unique,
  password_hash text,
  locale text not null default 'en',
  support_staff boolean not null default false
);

create table password_resets (
  user_id uuid primary key references users,
  code_hash text not null,
  expires_at timestamptz not null
);

create table restaurants (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  unit text not null check (unit in ('F', 'C')),
  preset text not null,
  pos_display_code text not null unique,
  pin_salt text not null default gen_random_uuid(),
  setup_version integer not null default 0,
  -- Counted under this row's lock. With a sequence, a phone could pull past a late commit.
  last_position bigint not null default 0
);

-- One row for each period in a role, since a fact is authorised as of its own time.
create table memberships (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  restaurant_id uuid not null references restaurants,
  role text not null check (role in ('crew', 'manager', 'franchisee')),
  pin_hash text,
  began_at timestamptz not null,
  ended_at timestamptz
);
create index on memberships (user_id, restaurant_id);
create unique index on memberships (restaurant_id, user_id) where ended_at is null;
create unique index on memberships (restaurant_id, pin_hash) where ended_at is null;

create table invites (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  role text not null,
  invited_by uuid not null references users,
  code_hash text not null unique,
  expires_at timestamptz not null
);
create index on invites (restaurant_id);

create table devices (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  token_hash text not null unique,
  -- Any request counts here, to the minute. Only a check-in counts as having synced.
  last_seen_at timestamptz not null,
  last_synced_at timestamptz not null,
  wrong_pins integer not null default 0,
  last_wrong_pin_at timestamptz
);

-- Who has signed in on a device with a password, and when they last did.
create table device_users (
  device_id uuid not null references devices,
  user_id uuid not null references users,
  signed_in_at timestamptz not null,
  -- False once their password has been changed elsewhere: it may have been stolen.
  password_current boolean not null default true,
  primary key (device_id, user_id)
);
create index on device_users (user_id);

create table device_links (
  id bigint generated always as identity primary key,
  device_id uuid not null references devices,
  restaurant_id uuid not null references restaurants,
  linked_at timestamptz not null,
  unlinked_at timestamptz
);
create index on device_links (restaurant_id, device_id);
create unique index on device_links (device_id) where unlinked_at is null;

-- Deleting a row ends that sign-in at once.
create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  method text not null check (method in ('password', 'pin')),
  device_id uuid references devices,
  only_restaurant_id uuid references restaurants,
  refresh_hash text not null unique,
  signed_in_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index on sign_ins (user_id);
create index on sign_ins (device_id);

-- In the shape that rate-limiter-flexible expects. Losing it in a crash does no harm.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
