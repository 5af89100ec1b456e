create table payments (
  shop_id uuid not null,
  id uuid not null,
  document_id uuid,
  method text not null check (method in ('cash', 'check', 'card')),
  amount_cents integer not null check (amount_cents > 0),
  refunded_cents integer not null check (refunded_cents between 0 and amount_cents),
  check_no text,
  processor_ref text,
  status text not null check (status in ('pending', 'succeeded', 'failed', 'refunded')),
  recorded_offline boolean not null,
  taken_by_id uuid,
  at timestamptz not null,
  day date not null,
  primary key (shop_id, id),
  foreign key (shop_id, document_id) references documents deferrable initially deferred
);
create index on payments (document_id);
create index on payments (shop_id, day) where day is not null;
call store_entity('payments', $$ (select can('seeAllInvoices')) $$);

create table refunds (
  shop_id uuid not null,
  id uuid not null,
  payment_id uuid not null,
  kind text not null check (kind in ('refund', 'bouncedCheck')),
  amount_cents integer not null check (amount_cents > 0),
  reason text not null,
  line_ids uuid[] not null,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  given_by_id uuid,
  at timestamptz not null,
  day date not null,
  primary key (shop_id, id),
  foreign key (shop_id, payment_id) references payments deferrable initially deferred
);
create index on refunds (payment_id);
create index on refunds (shop_id, day) where day is not null;
call store_entity('refunds', $$ (select can('seeAllInvoices')) $$);
