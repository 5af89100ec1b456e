-- Invitations and password resets. A code is kept only as a keyed hash.
create table sign_in_codes (
  shop_id uuid not null,
  code_hash text not null unique,
  user_id uuid not null,
  purpose text not null check (purpose in ('invitation', 'reset')),
  expires_at timestamptz not null,
  primary key (shop_id, code_hash),
  foreign key (shop_id, user_id) references users deferrable initially deferred
);
create index on sign_in_codes (user_id);
call secure('sign_in_codes');

create table hand_ins (
  shop_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  role text not null,
  permissions text[] not null,
  item_count integer not null check (item_count > 0),
  status text not null check (status in ('waiting', 'accepted', 'rejected')),
  at timestamptz not null,
  decided_at timestamptz,
  primary key (shop_id, id),
  foreign key (shop_id, user_id) references users deferrable initially deferred
);
create index on hand_ins (user_id);
call store_entity('hand_ins', $$ (select can('manageShop')) $$);

-- `items` is JSON kept as text, because a device may send what jsonb cannot hold.
-- `outcome` tells in words what became of each item, once they have been applied.
create table hand_in_items (
  shop_id uuid not null,
  id uuid not null,
  items text not null,
  outcome text,
  primary key (shop_id, id),
  foreign key (shop_id, id) references hand_ins on delete cascade deferrable initially deferred
);
call secure('hand_in_items');
