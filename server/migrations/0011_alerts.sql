create table alerts (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  title text not null,
  body text not null,
  topic text not null,
  record_id uuid,
  urgent boolean not null,
  permission text,
  user_id uuid,
  customer_id uuid,
  read_by uuid[] not null,
  at timestamptz not null,
  primary key (shop_id, id),
  check (num_nonnulls(permission, user_id) = 1)
);
create index on alerts (record_id) where record_id is not null;
create index on alerts (customer_id) where customer_id is not null;
call store_entity('alerts', $$ user_id = (select current_person()) or can(permission) $$);
