-- One row for each write to a shop. `seq` is raised under the shop's lock, so commits become visible in
-- its order. A cursor names a commit by seq and token: after a restore, one from the lost time matches none.
create table commits (
  shop_id uuid not null,
  seq bigint not null,
  token text not null,
  at timestamptz not null default now(),
  entities text[] not null,
  user_id uuid,
  item_ids uuid[] not null,
  latest_item_at timestamptz,
  primary key (shop_id, seq)
);
create index on commits (user_id, latest_item_at);
call secure('commits', 'true');

-- Every outbox item that was ever applied, so that none is applied twice.
create table receipts (
  shop_id uuid not null,
  item_id uuid not null,
  primary key (shop_id, item_id)
);
call secure('receipts');

-- Rows that were deleted, or that left the working set.
create table removals (
  shop_id uuid not null,
  seq bigint not null,
  entity text not null,
  ids uuid[] not null,
  primary key (shop_id, seq, entity)
);
call secure('removals', 'true');

-- `before` and `after` hold only the fields that changed. `overruled` holds values that lost a conflict.
create table history (
  shop_id uuid not null,
  seq bigint not null,
  position integer not null,
  entity text not null,
  row_id uuid not null,
  parent_id uuid,
  user_id uuid,
  at timestamptz not null,
  before json,
  after json,
  overruled json,
  primary key (shop_id, seq, position)
);
create index on history (row_id);
create index on history (parent_id) where parent_id is not null;
call secure('history', $$ (select can('manageShop')) $$);

-- Who was on which job of the working set, between which commits. Comparing two commits
-- tells sync exactly which rows a person has gained and lost.
create table assignments (
  shop_id uuid not null,
  user_id uuid not null,
  to_seq bigint not null default 9007199254740991,
  from_seq bigint not null,
  job_id uuid not null,
  customer_id uuid not null,
  bill_to_id uuid,
  appliance_id uuid,
  -- The job is long settled, and stays only for a later one on the same appliance.
  is_past boolean not null default false,
  primary key (shop_id, user_id, to_seq, job_id, from_seq)
);
create index on assignments (job_id);
call secure('assignments', $$ user_id = (select current_person()) $$);

-- The current person's jobs: those of the working set as of a commit, or with 'ever', all of them.
-- A past job counts only while they can see it anyway. With `changed_since`, only the jobs whose
-- standing an assignment has changed since that commit are given.
create function my_jobs() returns table (id uuid, customer_id uuid, bill_to_id uuid, appliance_id uuid)
stable security definer set search_path = public, pg_temp rows 200 language plpgsql as $$
declare
  as_of text := current_setting('pilotlight.as_of', true);
  changed_since bigint := nullif(current_setting('pilotlight.changed_since', true), '');
  shop uuid := current_shop();
  person uuid := current_person();
  commit_seq bigint;
begin
  if as_of = 'ever' then
    return query
      select j.id, j.customer_id, j.bill_to_id, j.appliance_id from jobs j
      where j.shop_id = shop
        and (j.tech_id = person or (j.helper_ids <> '{}' and j.helper_ids @> array[person]));
  else
    commit_seq := coalesce(nullif(as_of, '')::bigint, 9007199254740990);
    return query
      with mine as not materialized (
        select *, coalesce(a.appliance_id, job_id) as bundle from assignments a
        where shop_id = shop and user_id = person
      ), held as (
        select * from mine
        where to_seq > commit_seq and from_seq <= commit_seq and (changed_since is null or bundle in (
          select bundle from mine
          where to_seq > changed_since and (from_seq > changed_since or to_seq < 9007199254740991)))
      )
      select h.job_id, h.customer_id, h.bill_to_id, h.appliance_id from held h
      where not is_past or (select can('seeAllJobs')) or bundle in (select bundle from held where not is_past);
  end if;
end $$;
