create table topic_reads (
  user_id bigint not null references users,
  topic_id bigint not null references topics,
  position integer not null,
  primary key (user_id, topic_id)
);

create table forum_reads (
  user_id bigint not null references users,
  forum_id bigint not null references forums,
  read_at timestamptz not null,
  primary key (user_id, forum_id)
);

create table topic_watches (
  topic_id bigint not null references topics,
  user_id bigint not null references users,
  level text not null check (level in ('watching', 'muted')),
  primary key (topic_id, user_id)
);

create index topic_watches_by_user on topic_watches (user_id);
