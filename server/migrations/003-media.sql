create table media (
  id text primary key,
  owner_id bigint not null references users,
  kind text not null check (kind in ('photo', 'video')),
  is_editorial boolean not null,
  width integer not null,
  height integer not null,
  duration_sec integer,
  bytes integer not null,
  created_at timestamptz not null
);

create table media_uses (
  item_type text not null,
  item_id bigint not null,
  media_id text not null references media,
  withdrawn boolean not null default false,
  -- Edited out of the item, and kept only for moderators.
  replaced boolean not null default false,
  primary key (item_type, item_id, media_id)
);

create index media_uses_by_media on media_uses (media_id);

alter table users add foreign key (avatar_id) references media;
