create table areas (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  name text not null,
  type text not null,
  active boolean not null default true,
  position integer not null
);
create index on areas (restaurant_id);

create table schedules (
  area_id uuid primary key references areas,
  times_of_day text[] not null,
  grace_min integer not null,
  weekdays integer[] not null
);

create table corrective_rules (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  kind text not null,
  steps text[] not null,
  allow_reheat boolean not null,
  reheat_to_f numeric(4, 1),
  re_temp_within_min integer not null,
  position integer not null,
  unique (restaurant_id, kind)
);

create table products (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  name text not null,
  catalog_sku text,
  recognition_label text not null,
  min_f numeric(4, 1),
  max_f numeric(4, 1),
  corrective_rule_id uuid not null references corrective_rules,
  active boolean not null default true,
  unique (restaurant_id, recognition_label),
  check (num_nonnulls(min_f, max_f) > 0 and min_f <= max_f)
);

create table area_products (
  area_id uuid not null references areas,
  product_id uuid not null references products,
  position integer not null,
  primary key (area_id, product_id)
);

create table closed_dates (
  restaurant_id uuid not null references restaurants,
  date date not null,
  primary key (restaurant_id, date)
);

-- The tables above as they stood after each edit. Phones pull these, and facts are judged by them.
create table setup_versions (
  restaurant_id uuid not null references restaurants,
  version integer not null,
  saved_at timestamptz not null,
  setup jsonb not null,
  primary key (restaurant_id, version)
);
