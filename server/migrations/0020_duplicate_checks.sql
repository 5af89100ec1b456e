create table duplicate_checks (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  -- No foreign keys: a check outlives the customer whom it merged away.
  duplicate_id uuid not null,
  existing_id uuid not null check (existing_id <> duplicate_id),
  same boolean not null,
  at timestamptz not null,
  primary key (shop_id, id)
);
create index on duplicate_checks (duplicate_id);
call store_entity('duplicate_checks', $$ (select can('seeAllJobs')) $$);
