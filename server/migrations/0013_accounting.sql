create index on documents (shop_id, issued_on) where issued_on is not null;
