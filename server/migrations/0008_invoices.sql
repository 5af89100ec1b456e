create domain line_category as text
  check (value in ('labor', 'part', 'serviceCall', 'trip', 'shopFee', 'appliance'));

create table tax_rates (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  category line_category not null,
  rate_pct numeric not null check (rate_pct between 0 and 100),
  past_pcts numeric[] not null,
  primary key (shop_id, id),
  unique (shop_id, category)
);
call store_entity('tax_rates', $$ (select sees_prices()) $$);

create table price_items (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  name text not null,
  category line_category not null,
  price_cents integer not null check (price_cents >= 0),
  past_prices_cents integer[] not null,
  taxable boolean not null,
  pinned boolean not null,
  archived boolean not null,
  primary key (shop_id, id)
);
call store_entity('price_items', $$ (select sees_prices()) $$);

create table document_counters (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null check (id = shop_id),
  last_number integer not null,
  primary key (shop_id, id)
);
call store_entity('document_counters');

create table documents (
  shop_id uuid not null,
  id uuid not null,
  job_id uuid,
  customer_id uuid,
  kind text not null check (kind in ('estimate', 'invoice')),
  status text not null check (
    status in ('Draft', 'Sent', 'Accepted', 'Declined', 'Open', 'PartiallyPaid', 'Paid', 'Void')),
  number integer not null,
  tax_rates jsonb not null,
  tax_exempt boolean not null,
  discount jsonb,
  total_cents bigint not null check (total_cents >= 0),
  tax_cents bigint not null,
  paid_cents bigint not null check (paid_cents >= 0),
  balance_cents bigint not null
    check (balance_cents = case status when 'Void' then 0 else total_cents end - paid_cents),
  deposit_cents integer,
  note text not null,
  issued_on date,
  due_on date,
  payment_link_url text,
  sent_at timestamptz,
  estimate_id uuid,
  accepted_by text,
  accepted_at timestamptz,
  void_reason text,
  voided_at timestamptz,
  author_id uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, job_id) references jobs deferrable initially deferred,
  foreign key (shop_id, customer_id) references customers deferrable initially deferred,
  foreign key (shop_id, estimate_id) references documents deferrable initially deferred
);
create unique index on documents (shop_id, number) where number > 0;
create unique index on documents (shop_id, estimate_id) where estimate_id is not null;
create index on documents (job_id);
create index on documents (customer_id);

create function my_documents() returns setof uuid
stable security definer set search_path = public, pg_temp rows 200 language sql
begin atomic
  select id from documents
  where sees_prices() and shop_id = current_shop() and job_id = any (array(select id from my_jobs()));
end;

call store_entity('documents', $$ (select can('seeAllInvoices')) or id in (select my_documents()) $$);
-- For searching beyond the working set, so everyday writes do not pay for them.
create index on documents (shop_id, created_at) where seq = 0;
create index on documents (shop_id, created_at) where seq = 0 and status <> 'Paid';
create index on documents (shop_id, total_cents) where seq = 0;

create table line_items (
  shop_id uuid not null,
  id uuid not null,
  document_id uuid not null,
  category line_category not null,
  description text not null,
  qty numeric not null check (qty > 0),
  unit_cents integer not null,
  taxable boolean not null,
  kind text not null check (kind in ('charge', 'return', 'discount', 'diagnosticCredit', 'allowance')),
  part_id uuid,
  price_item_id uuid,
  return_of_id uuid,
  position integer not null,
  covered boolean not null,
  locked boolean not null,
  primary key (shop_id, id),
  foreign key (shop_id, document_id) references documents deferrable initially deferred,
  foreign key (shop_id, price_item_id) references price_items deferrable initially deferred
);
create index on line_items (document_id);
create index on line_items (price_item_id) where price_item_id is not null;
call store_entity('line_items', $$ (select can('seeAllInvoices')) or document_id in (select my_documents()) $$);

create table reviews (
  shop_id uuid not null,
  id uuid not null,
  reason text not null,
  document_id uuid,
  payment_id uuid,
  person_id uuid,
  at timestamptz not null,
  resolved_at timestamptz,
  primary key (shop_id, id),
  foreign key (shop_id, document_id) references documents deferrable initially deferred
);
create index on reviews (document_id);
call store_entity('reviews', $$ (select can('seeAllInvoices')) $$);
