create table jobs (
  shop_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  bill_to_id uuid,
  address_id uuid not null,
  appliance_id uuid,
  tech_id uuid,
  helper_ids uuid[] not null,
  date date not null,
  "window" text not null check ("window" in ('AM', 'PM')),
  job_type text not null,
  status text not null check (
    status in ('Requested', 'Scheduled', 'EnRoute', 'InProgress', 'NeedsParts', 'Completed', 'Canceled')),
  cancel_reason text not null,
  is_recall boolean not null,
  recall_of_job_id uuid,
  problem text not null,
  notes text not null,
  photos uuid[] not null,
  route_order integer,
  no_charge boolean not null,
  source text not null check (source in ('office', 'booking', 'missedCall')),
  billing text not null check (billing in ('none', 'drafted', 'invoiced')),
  former_crew jsonb not null,
  device_seq integer not null,
  updated_at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, customer_id) references customers deferrable initially deferred,
  foreign key (shop_id, bill_to_id) references customers deferrable initially deferred,
  foreign key (shop_id, address_id) references addresses deferrable initially deferred,
  foreign key (shop_id, appliance_id) references appliances deferrable initially deferred,
  foreign key (shop_id, tech_id) references users deferrable initially deferred,
  foreign key (shop_id, recall_of_job_id) references jobs deferrable initially deferred
);
create index on jobs (customer_id);
create index on jobs (address_id);
create index on jobs (shop_id, date) where date is not null;
create index on jobs (appliance_id) where appliance_id is not null;
create index on jobs (tech_id, date) where tech_id is not null;
create index on jobs (bill_to_id) where bill_to_id is not null;
create index on jobs (recall_of_job_id) where recall_of_job_id is not null;
create index on jobs using gin (helper_ids) where helper_ids <> '{}';

-- The person's own jobs, and the other jobs on the same appliances.
create function jobs_in_sight() returns setof uuid
stable security definer set search_path = public, pg_temp rows 400 language sql
begin atomic
  select id from my_jobs()
  union all
  select id from jobs
  where shop_id = current_shop() and appliance_id = any (array(select appliance_id from my_jobs()));
end;

call store_entity('jobs', $$
  id in (select id from my_jobs()) or appliance_id in (select appliance_id from my_jobs()) $$);
call open_to_overseers('jobs');

-- Own jobs are tried first, so that a pull of today's work never looks up the earlier visits.
create procedure store_with_job(target regclass) language plpgsql as $$
begin
  call store_entity(target, 'job_id in (select id from my_jobs()) or job_id in (select jobs_in_sight())');
  call open_to_overseers(target);
end $$;

create table visits (
  shop_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  tech_id uuid,
  helper_ids uuid[] not null,
  date date not null,
  "window" text not null check ("window" in ('AM', 'PM')),
  outcome text not null check (outcome in ('completed', 'needsParts', 'nobodyHome')),
  at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, job_id) references jobs deferrable initially deferred
);
create index on visits (job_id);
call store_with_job('visits');

create table job_notes (
  shop_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  author_id uuid,
  text text not null,
  at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, job_id) references jobs deferrable initially deferred
);
create index on job_notes (job_id);
call store_with_job('job_notes');
