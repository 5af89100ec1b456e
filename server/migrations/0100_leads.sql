create table leads (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  from_phone text not null,
  after_hours boolean not null,
  caller_name text,
  problem text,
  address text,
  status text not null check (status in ('Open', 'Converted', 'Dismissed')),
  job_id uuid check ((job_id is not null) = (status = 'Converted')),
  customer_id uuid,
  messages jsonb not null,
  capturing boolean not null,
  called_at timestamptz not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, job_id) references jobs deferrable initially deferred,
  foreign key (shop_id, customer_id) references customers deferrable initially deferred,
  exclude (shop_id with =, from_phone with =) where (status = 'Open') deferrable initially deferred
);
create index on leads (from_phone);
create index on leads (job_id);
create index on leads (customer_id);
call store_entity('leads', $$ (select can('answerLeads')) $$);
