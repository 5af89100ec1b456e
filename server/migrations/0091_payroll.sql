create table overtime_rules (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  weekly_hours numeric not null check (weekly_hours between 1 and 168),
  daily_hours numeric check (daily_hours between 1 and 24),
  multiplier numeric not null check (multiplier >= 1),
  week_starts_on integer not null check (week_starts_on between 0 and 6),
  pay_frequency text not null check (pay_frequency in ('weekly', 'biweekly', 'semimonthly', 'monthly')),
  period_starts_on date,
  primary key (shop_id, id)
);
call store_entity('overtime_rules', $$ (select can('runPayroll')) $$);

create table commission_rules (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  job_type text not null,
  pct numeric not null check (pct between 0 and 100),
  recall_pct numeric not null check (recall_pct between 0 and 100),
  helper_share_pct numeric not null check (helper_share_pct between 0 and 100),
  primary key (shop_id, id)
);
call store_entity('commission_rules', $$ (select can('runPayroll')) $$);

create table payroll_runs (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  period_start date not null,
  period_end date not null check (period_end >= period_start),
  status text not null check (status in ('Draft', 'Final')),
  lines_json text not null,
  terms jsonb not null,
  finalized_at timestamptz check ((finalized_at is not null) = (status = 'Final')),
  primary key (shop_id, id)
);
create index on payroll_runs (shop_id, period_end) where period_end is not null;
call store_entity('payroll_runs', $$ (select can('runPayroll')) $$);

create table pay_postings (
  shop_id uuid not null,
  id uuid not null,
  run_id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('hours', 'commission', 'commissionOvertime')),
  day date not null,
  job_id uuid check ((job_id is not null) = (kind = 'commission')),
  cents bigint not null,
  primary key (shop_id, id),
  foreign key (shop_id, run_id) references payroll_runs deferrable initially deferred,
  foreign key (shop_id, user_id) references users deferrable initially deferred
);
create index on pay_postings (run_id);
create index on pay_postings (user_id);
create index on pay_postings (job_id) where job_id is not null;
create index on pay_postings (shop_id, day) where day is not null;
call store_entity('pay_postings');

-- What has changed since a final run paid for it. The next run looks at these, and at nothing else of the past.
create table late_changes (
  shop_id uuid not null,
  id uuid not null,
  day date,
  job_id uuid check (num_nonnulls(day, job_id) = 1),
  primary key (shop_id, id)
);
call store_entity('late_changes');
