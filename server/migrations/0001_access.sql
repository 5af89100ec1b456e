-- Every query on a shop's data runs under one of three roles, none of which can bypass row security:
--   pilotlight_shop      rules and background work: every row of one shop
--   pilotlight_person    a person's reads: only what each table's policy gives them
--   pilotlight_overseer  a person who may see all jobs and customers. As a role of its own, it keeps
--                        an OR out of the technicians' policies, which can then use their indexes.
do $$
declare
  name text;
begin
  foreach name in array array['pilotlight_shop', 'pilotlight_person', 'pilotlight_overseer'] loop
    -- Roles belong to the whole cluster, so another database may have made them, or be making them.
    begin
      if to_regrole(name) is null then
        execute format('create role %I nologin', name);
        execute format('grant %I to current_user', name);
      elsif not pg_has_role(name, 'usage') then
        execute format('grant %I to current_user', name);
      end if;
    exception when duplicate_object or unique_violation then
      null;
    end;
  end loop;
  if not pg_has_role('pilotlight_overseer', 'pilotlight_person', 'usage') then
    grant pilotlight_person to pilotlight_overseer;
  end if;
end $$;

create function current_shop() returns uuid stable language sql
  return nullif(current_setting('pilotlight.shop', true), '')::uuid;

create function current_person() returns uuid stable language sql
  return nullif(current_setting('pilotlight.person', true), '')::uuid;

create function can(permission text) returns boolean stable language sql
  return permission = any (string_to_array(current_setting('pilotlight.permissions', true), ','));

create function sees_prices() returns boolean stable language sql
  return can('writeInvoices') or can('takePayments') or can('seeAllInvoices');

-- Confines a table to the current shop. People may read the rows for which `readable` holds.
-- Wrap each function call in a SELECT there, so that it runs once and not once a row.
create procedure secure(target regclass, readable text default 'false') language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('grant select, insert, update, delete on %s to pilotlight_shop', target);
  execute format('grant select on %s to pilotlight_person', target);
  execute format(
    'create policy one_shop on %s as restrictive using (shop_id = (select current_shop()))', target);
  execute format('create policy as_shop on %s to pilotlight_shop using (true)', target);
  execute format('create policy as_person on %s for select to pilotlight_person using (%s)', target, readable);
end $$;

create procedure open_to_overseers(target regclass) language plpgsql as $$
begin
  execute format('create policy as_overseer on %s for select to pilotlight_overseer using (true)', target);
end $$;

-- Makes a table the home of an entity: secures it, and adds what sync needs.
--   seq         the commit that last changed the row, or 0 once it has left the working set
--   stamps      when each field was last set
--   settled_at  when the row stopped needing attention
-- Give any other index that starts with shop_id a WHERE, even `day is not null`. Otherwise the planner
-- may take it for the primary key while the table is small, and then scan the shop for each row.
create procedure store_entity(target regclass, readable text default 'false') language plpgsql as $$
begin
  execute format(
    'alter table %s add seq bigint not null, add stamps jsonb, add settled_at timestamptz', target);
  execute format('create index on %s (shop_id, seq, id) where seq > 0', target);
  call secure(target, readable);
end $$;
