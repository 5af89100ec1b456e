create table shops (
  shop_id uuid not null unique,
  id uuid not null check (id = shop_id),
  name text not null,
  timezone text not null,
  hours_json text not null,
  phone text,
  email text,
  shop_address text not null,
  lat double precision,
  lng double precision,
  windows jsonb not null,
  job_types text[] not null,
  guarantee_days integer not null check (guarantee_days >= 0),
  booking_slug text not null unique,
  booking_open boolean not null,
  after_hours_message text not null,
  add_ons text[] not null,
  terms_days integer not null check (terms_days >= 0),
  invoice_footer text not null,
  primary key (shop_id, id)
);
call store_entity('shops', 'true');
