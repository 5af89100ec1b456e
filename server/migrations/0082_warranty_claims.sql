create table warranty_claims (
  shop_id uuid not null,
  id uuid not null,
  job_id uuid,
  document_id uuid not null,
  provider text not null,
  claim_no text not null,
  line_ids uuid[] not null,
  claimed_cents integer not null check (claimed_cents >= 0),
  labor_cents integer not null check (labor_cents >= 0),
  status text not null check (status in ('Draft', 'Submitted', 'Approved', 'Denied', 'Paid')),
  denial_reason text,
  denial_action text check (denial_action in ('billCustomer', 'writeOff')),
  paid_cents integer not null check (paid_cents between 0 and claimed_cents),
  submitted_on date,
  paid_on date,
  closed_at timestamptz,
  created_at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, job_id) references jobs deferrable initially deferred,
  foreign key (shop_id, document_id) references documents deferrable initially deferred
);
create index on warranty_claims (document_id);
create index on warranty_claims (job_id) where job_id is not null;
create index on warranty_claims (shop_id, paid_on) where paid_on is not null;
call store_entity('warranty_claims', $$ (select can('seeAllInvoices')) $$);
