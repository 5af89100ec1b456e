create table parts (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  sku text not null,
  sku_key text not null,
  name text not null,
  category text not null check (category in ('part', 'appliance')),
  price_cents integer check (price_cents >= 0),
  past_prices_cents integer[] not null,
  on_hand integer not null check (on_hand >= 0),
  reorder_at integer not null check (reorder_at >= 0),
  needs_recount boolean not null,
  archived boolean not null,
  primary key (shop_id, id)
);
create index on parts (sku_key);
call store_entity('parts', $$ (select sees_prices() or can('manageParts')) $$);

create table part_costs (
  shop_id uuid not null,
  id uuid not null,
  part_id uuid not null,
  cost_cents integer not null check (cost_cents >= 0),
  qty integer not null check (qty >= 0),
  at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, part_id) references parts deferrable initially deferred
);
create index on part_costs (part_id);
call store_entity('part_costs', $$ (select can('manageParts')) $$);

create table part_cost_totals (
  shop_id uuid not null,
  id uuid not null,
  bought_qty bigint not null,
  spent_cents bigint not null,
  last_cost_cents integer not null,
  last_cost_at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, id) references parts deferrable initially deferred
);
call store_entity('part_cost_totals', $$ (select can('manageParts')) $$);

create table part_movements (
  shop_id uuid not null,
  id uuid not null,
  part_id uuid not null,
  kind text not null check (kind in ('receive', 'use', 'sell', 'return', 'backorder', 'recount')),
  qty integer not null check (qty > 0 or kind = 'recount'),
  job_id uuid,
  document_id uuid,
  status text not null check (status in ('fulfilled', 'closed') or (status = 'open' and kind = 'backorder')),
  at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, part_id) references parts deferrable initially deferred,
  foreign key (shop_id, job_id) references jobs deferrable initially deferred,
  foreign key (shop_id, document_id) references documents deferrable initially deferred
);
create index on part_movements (part_id);
create index on part_movements (job_id) where job_id is not null;
create index on part_movements (document_id) where document_id is not null;
create index on part_movements (shop_id) where status = 'open';
call store_entity('part_movements', $$
  (select can('manageParts') or can('seeAllInvoices')) or job_id in (select id from my_jobs() where sees_prices()) $$);
