-- A person has one thread, under their own id.
create table support_threads (
  id uuid primary key references users,
  last_message_id uuid not null,
  last_sent_at timestamptz not null,
  waiting_since timestamptz
);
create index on support_threads (waiting_since, last_sent_at desc, id);

create table support_messages (
  id uuid primary key,
  thread_id uuid not null references support_threads,
  -- Drawn under the thread's lock, so within a thread it is the order of the commits.
  position bigint generated always as identity,
  author_id uuid not null references users,
  by_pin boolean not null,
  text text not null,
  sent_at timestamptz not null
);
create index on support_messages (thread_id, position);

create table call_backs (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  name text not null,
  phone text not null,
  note text not null,
  locale text not null,
  requested_at timestamptz not null,
  closed_at timestamptz,
  closed_by uuid references users
);
create index on call_backs (closed_at desc, requested_at, id);
-- Asking again for the same thing, as a retry does, keeps its place in the line.
create unique index on call_backs (phone, name, md5(note), coalesce(user_id::text, ''))
  where closed_at is null;

-- It belongs to a sign-in, so signing out ends it.
create table support_presence (
  sign_in_id uuid primary key references sign_ins on delete cascade,
  until timestamptz not null
);

create index on users (id) where support_staff;
