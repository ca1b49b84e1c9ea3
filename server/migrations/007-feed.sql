create table follows (
  user_id bigint not null references users,
  target_type text not null,
  target_id bigint not null,
  created_at timestamptz not null,
  primary key (user_id, target_type, target_id)
);

-- What each thing that can be followed has done, and when. The feed joins follows to it.
create table activity (
  item_type text not null,
  item_id bigint not null,
  source_type text not null,
  source_id bigint not null,
  at timestamptz not null,
  primary key (item_type, item_id, source_type, source_id)
);

create index activity_by_source on activity (source_type, source_id, at, item_type, item_id);
