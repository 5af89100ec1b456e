-- The server's own keys. No role but the table's owner can read them.
create table secrets (
  name text primary key,
  value bytea not null
);
alter table secrets enable row level security;
create policy nobody on secrets using (false);

create table passwords (
  shop_id uuid not null,
  user_id uuid not null,
  hash text not null,
  primary key (shop_id, user_id),
  foreign key (shop_id, user_id) references users deferrable initially deferred
);
call secure('passwords');

-- One row for each signed-in device.
create table sessions (
  shop_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  token_hash bytea not null unique,
  generation integer not null default 0,
  device_name text not null,
  created_at timestamptz not null default now(),
  last_seen_at timestamptz not null default now(),
  primary key (shop_id, id),
  foreign key (shop_id, user_id) references users deferrable initially deferred
);
create index on sessions (user_id);
call secure('sessions');

-- Laid out as rate-limiter-flexible expects. Keys are hashed.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
alter table rate_limits enable row level security;
create policy nobody on rate_limits using (false);
