create table erased_numbers (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  at timestamptz not null,
  primary key (shop_id, id)
);
call store_entity('erased_numbers');
