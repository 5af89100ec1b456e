create table day_offs (
  shop_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  date date not null,
  "window" text check ("window" in ('AM', 'PM')),
  primary key (shop_id, id),
  foreign key (shop_id, user_id) references users deferrable initially deferred
);
create index on day_offs (user_id);
create index on day_offs (shop_id, date) where date is not null;
call store_entity('day_offs', $$ user_id = (select current_person()) $$);
call open_to_overseers('day_offs');
