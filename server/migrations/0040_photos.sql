create table photos (
  shop_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  author_id uuid,
  at timestamptz not null,
  uploaded boolean not null,
  primary key (shop_id, id),
  foreign key (shop_id, job_id) references jobs deferrable initially deferred
);
create index on photos (job_id);
call store_with_job('photos');

-- In the database, so that every server process has them and every backup holds them.
create table photo_files (
  shop_id uuid not null,
  id uuid not null,
  content_type text not null check (content_type in ('image/jpeg', 'image/png')),
  bytes bytea not null,
  primary key (shop_id, id),
  foreign key (shop_id, id) references photos on delete cascade deferrable initially deferred
);
-- Pictures are compressed already.
alter table photo_files alter bytes set storage external;
call secure('photo_files', $$ exists (select from photos where photos.id = photo_files.id) $$);
