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

-- Who was on which unsettled or recent job, between which commits. Comparing two commits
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
  primary key (shop_id, user_id, to_seq, job_id, from_seq)
);
create index on assignments (job_id);
call secure('assignments', $$ user_id = (select current_person()) $$);

-- The current person's jobs: their assignments as of a commit, or with 'ever', all of them.
-- With `changed_since`, only those that they were put on or taken off since that commit.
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
      select a.job_id, a.customer_id, a.bill_to_id, a.appliance_id from assignments a
      where a.shop_id = shop and a.user_id = person and a.to_seq > commit_seq and a.from_seq <= commit_seq
        and (changed_since is null or a.from_seq > changed_since or a.to_seq < 9007199254740991);
  end if;
end $$;
