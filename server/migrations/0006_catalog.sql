create table catalog_items (
  restaurant_id uuid not null references restaurants,
  sku text not null,
  name text not null,
  source text not null check (source in ('inventory', 'guide')),
  primary key (restaurant_id, sku, name)
);

create table inventory_links (
  restaurant_id uuid primary key references restaurants,
  account_id text not null,
  sealed_key text not null,
  -- New with each refresh. One that finds another here has been overtaken, and stores nothing.
  attempt uuid not null default gen_random_uuid(),
  due_at timestamptz not null,
  refreshed_at timestamptz,
  failure text
);
create index on inventory_links (due_at);
