create table entities (
  id bigint generated always as identity primary key,
  type text not null check (type in ('show', 'celebrity', 'channel', 'movie')),
  name text not null,
  aliases text[] not null,
  words tsvector not null,
  image_id text references media,
  release_date date,
  follower_count integer not null default 0,
  created_at timestamptz not null
);

create index entities_by_type on entities (type, id);
create index entities_by_words on entities using gin (words) with (fastupdate = off);

create table forums (
  id bigint generated always as identity primary key,
  entity_id bigint unique references entities,
  type text not null check (type in ('show', 'actor', 'movie', 'channel')),
  name text not null,
  words tsvector not null,
  image_id text references media,
  topic_count integer not null default 0,
  follower_count integer not null default 0,
  created_at timestamptz not null
);

create index forums_by_size on forums (topic_count, id);
create index forums_by_type on forums (type, topic_count, id);
create index forums_by_words on forums using gin (words) with (fastupdate = off);
