create table sales (
  shop_id uuid not null,
  id uuid not null,
  customer_id uuid,
  document_id uuid not null,
  fulfillment text not null check (fulfillment in ('pickup', 'delivery')),
  delivery_job_id uuid check ((delivery_job_id is not null) = (fulfillment = 'delivery')),
  primary key (shop_id, id),
  foreign key (shop_id, customer_id) references customers deferrable initially deferred,
  foreign key (shop_id, document_id) references documents deferrable initially deferred,
  foreign key (shop_id, delivery_job_id) references jobs deferrable initially deferred
);
create index on sales (document_id);
create index on sales (customer_id) where customer_id is not null;
create index on sales (delivery_job_id) where delivery_job_id is not null;
call store_entity('sales', $$ (select can('seeAllInvoices')) $$);
