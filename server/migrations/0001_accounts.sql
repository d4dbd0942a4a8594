create table users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text unique,
  password_hash text,
  locale text not null default 'en',
  support_staff boolean not null default false
);

create table restaurants (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  unit text not null check (unit in ('F', 'C')),
  preset text not null,
  pos_display_code text not null unique,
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
  began_at timestamptz not null,
  ended_at timestamptz
);
create index on memberships (user_id, restaurant_id);
create unique index on memberships (restaurant_id, user_id) where ended_at is null;

create table devices (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  last_seen_at timestamptz not null
);

-- Who has signed in on a device with a password, and when they last did.
create table device_users (
  device_id uuid not null references devices,
  user_id uuid not null references users,
  signed_in_at timestamptz not null,
  primary key (device_id, user_id)
);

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
  refreshed_at timestamptz not null
);
create index on sign_ins (user_id);
create index on sign_ins (device_id);
