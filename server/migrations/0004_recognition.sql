-- A photo that a product is known by. One that came from a reading has the reading's id.
create table examples (
  id uuid primary key default gen_random_uuid(),
  restaurant_id uuid not null references restaurants,
  product_id uuid not null,
  -- Null for a photo that a manager taught.
  area_id uuid references areas,
  photo_key text not null,
  at timestamptz not null,
  -- The model that made `look`; empty until one has.
  model text not null default '',
  look bytea,
  claimed_until timestamptz,
  unique (product_id, photo_key)
);
create index on examples (model, at);

create table name_embeddings (
  model text not null,
  name text not null,
  embedding bytea not null,
  primary key (model, name)
);

-- Readings whose photo plainly isn't the product that they were logged as.
create table photos_to_check (reading_id uuid primary key references facts);
