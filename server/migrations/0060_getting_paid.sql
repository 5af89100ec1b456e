-- Whoever has a token may see its document, and answer or pay it.
create table payment_links (
  shop_id uuid not null,
  document_id uuid not null,
  token text not null unique,
  primary key (shop_id, document_id),
  foreign key (shop_id, document_id) references documents on delete cascade deferrable initially deferred
);
call secure('payment_links');

-- Why the processor turned down the payment or refund with this id, for whoever asks about it later.
create table card_declines (
  shop_id uuid not null references shops (shop_id) on delete cascade deferrable initially deferred,
  id uuid not null,
  reason text not null,
  primary key (shop_id, id)
);
call secure('card_declines');
