create table users (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  name text not null,
  email text unique,
  role text not null check (role in ('owner', 'office', 'tech')),
  permissions text[] not null,
  capacity_am integer not null check (capacity_am >= 0),
  capacity_pm integer not null check (capacity_pm >= 0),
  active boolean not null,
  access_version integer not null,
  revoked_at jsonb not null,
  primary key (shop_id, id)
);
call store_entity('users', 'true');

create table wages (
  shop_id uuid not null,
  id uuid not null,
  pay_type text not null check (pay_type in ('hourly', 'salary', 'salaryPlusCommission')),
  hourly_rate_cents integer not null check (hourly_rate_cents >= 0),
  salary_cents integer not null check (salary_cents >= 0),
  overtime_exempt boolean not null,
  earns_commission boolean not null,
  primary key (shop_id, id),
  foreign key (shop_id, id) references users deferrable initially deferred
);
call store_entity('wages', $$ (select can('runPayroll')) $$);
