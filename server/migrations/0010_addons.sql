create table connections (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  service text not null,
  status text not null check (status in ('untested', 'working', 'failing')),
  problem text,
  since timestamptz not null,
  primary key (shop_id, id),
  unique (shop_id, service)
);
call store_entity('connections', 'true');

-- `sealed_secret` is a JWE, under a key of its own for each shop and service.
create table connection_settings (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  service text not null,
  settings jsonb not null,
  sealed_secret text not null,
  primary key (shop_id, service)
);
call secure('connection_settings');

create table failures (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  service text not null,
  summary text not null,
  problem text not null,
  task text not null,
  data jsonb not null,
  retrying boolean not null,
  at timestamptz not null,
  primary key (shop_id, id)
);
call store_entity('failures', $$ (select can('manageShop')) $$);
