-- So that a manager's list costs the same after years of manual readings as on the first day.
create table awaiting_approval (
  reading_id uuid primary key references facts,
  restaurant_id uuid not null references restaurants
);
create index on awaiting_approval (restaurant_id);
