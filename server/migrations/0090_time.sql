create table time_entries (
  shop_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  clock_in timestamptz not null,
  clock_out timestamptz check (clock_out > clock_in),
  break_minutes integer not null check (break_minutes >= 0),
  break_started_at timestamptz,
  approved boolean not null check (clock_out is not null or not approved),
  day date not null,
  primary key (shop_id, id),
  foreign key (shop_id, user_id) references users deferrable initially deferred
);
create index on time_entries (user_id);
create index on time_entries (shop_id, day) where day is not null;
call store_entity('time_entries', $$ (select can('runPayroll')) or user_id = (select current_person()) $$);
