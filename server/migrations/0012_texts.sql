create table conversations (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  id uuid not null,
  phone text not null,
  customer_id uuid,
  opted_out_by text check (opted_out_by in ('customer', 'staff')),
  replies_received integer not null,
  replies_read integer not null check (replies_read between 0 and replies_received),
  last_at timestamptz not null,
  primary key (shop_id, id),
  unique (phone, shop_id),
  foreign key (shop_id, customer_id) references customers deferrable initially deferred
);
create index on conversations (customer_id);
call store_entity('conversations', $$ (select can('answerLeads')) $$);

create table text_messages (
  shop_id uuid not null,
  id uuid not null,
  conversation_id uuid not null,
  body text not null,
  status text not null check (status in ('missedCall', 'received', 'queued', 'sent', 'failed')),
  problem text,
  author_id uuid,
  at timestamptz not null,
  primary key (shop_id, id),
  foreign key (shop_id, conversation_id) references conversations deferrable initially deferred
);
create index on text_messages (conversation_id);
call store_entity('text_messages', $$ (select can('answerLeads')) $$);

-- The number is kept only as a keyed hash, so that an opt-out outlives the erasure of its customer.
create table opt_outs (
  shop_id uuid not null references shops (shop_id) deferrable initially deferred,
  phone_hash text not null,
  asked_by text not null check (asked_by in ('customer', 'staff')),
  at timestamptz not null default now(),
  primary key (shop_id, phone_hash, asked_by)
);
call secure('opt_outs');
