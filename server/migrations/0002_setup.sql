create table areas (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  name text not null
);
create index on areas (restaurant_id);

create table setup_versions (
  restaurant_id uuid not null references restaurants,
  version integer not null,
  saved_at timestamptz not null,
  setup jsonb not null,
  primary key (restaurant_id, version)
);
