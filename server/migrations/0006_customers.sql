create table customers (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  name text not null,
  phones text[] not null,
  email text,
  notes text not null,
  tax_exempt boolean not null,
  archived boolean not null,
  erased boolean not null,
  created_at timestamptz not null,
  primary key (shop_id, id)
);
create index on customers using gin (phones);
call store_entity('customers', $$ id = any (array(select unnest(array[customer_id, bill_to_id]) from my_jobs())) $$);
call open_to_overseers('customers');

create table addresses (
  shop_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  line text not null,
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  primary key (shop_id, id),
  foreign key (shop_id, customer_id) references customers deferrable initially deferred
);
create index on addresses (customer_id);
call store_entity('addresses', $$ customer_id = any (array(select customer_id from my_jobs())) $$);
call open_to_overseers('addresses');

create table appliances (
  shop_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  address_id uuid not null,
  type text not null,
  brand text not null,
  model text not null,
  serial text,
  primary key (shop_id, id),
  foreign key (shop_id, customer_id) references customers deferrable initially deferred,
  foreign key (shop_id, address_id) references addresses deferrable initially deferred
);
create index on appliances (customer_id);
create index on appliances (address_id);
call store_entity('appliances', $$ customer_id = any (array(select customer_id from my_jobs())) $$);
call open_to_overseers('appliances');
