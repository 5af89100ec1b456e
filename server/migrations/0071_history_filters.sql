-- Without `position`, all of a commit's rows share one key, which keeps these small and cheap to write.
create index on history (user_id, seq) where user_id is not null;
create index on history (entity, shop_id, seq);
