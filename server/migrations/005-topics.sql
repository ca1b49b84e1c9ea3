create table topics (
  id bigint generated always as identity primary key,
  forum_id bigint not null references forums,
  author_id bigint not null references users,
  title text not null,
  pinned boolean not null default false,
  locked boolean not null default false,
  hidden boolean not null default false,
  spoiler boolean not null default false,
  slow_seconds integer not null default 0,
  -- The position of the last post. Removed posts keep theirs, so pages and links never shift.
  last_position integer not null default 0,
  -- Posts that are not removed.
  post_count integer not null default 0,
  last_poster_id bigint not null references users,
  last_post_at timestamptz not null,
  heat double precision not null default 0,
  created_at timestamptz not null
);

create index topics_by_activity on topics (forum_id, pinned, last_post_at, id);
create index topics_by_size on topics (forum_id, pinned, post_count, id);
create index topics_by_author on topics (author_id, id);
create index topics_by_heat on topics (heat, id);

create table posts (
  id bigint generated always as identity primary key,
  topic_id bigint not null references topics,
  position integer not null,
  author_id bigint not null references users,
  body text not null,
  excerpt text not null,
  picture_id text references media,
  quote_post_id bigint references posts,
  mentions text[] not null default '{}',
  like_count integer not null default 0,
  hidden boolean not null default false,
  -- Hidden by its author, who took its words along. It cannot be restored.
  deleted boolean not null default false,
  created_at timestamptz not null,
  edited_at timestamptz,
  unique (topic_id, position)
);

create index posts_by_author on posts (author_id, id);
create index removed_posts on posts (topic_id, position) where hidden;

create table post_revisions (
  id bigint generated always as identity primary key,
  post_id bigint not null references posts,
  body text not null,
  replaced_at timestamptz not null
);

create index post_revisions_by_post on post_revisions (post_id);

create table post_likes (
  user_id bigint not null references users,
  post_id bigint not null references posts,
  primary key (user_id, post_id)
);

create table polls (
  id bigint generated always as identity primary key,
  topic_id bigint not null unique references topics,
  multi boolean not null,
  closes_at timestamptz,
  voter_count integer not null default 0
);

create table poll_options (
  id bigint generated always as identity primary key,
  poll_id bigint not null references polls,
  label text not null,
  votes integer not null default 0
);

create index poll_options_by_poll on poll_options (poll_id);

create table votes (
  poll_id bigint not null references polls,
  user_id bigint not null references users,
  option_ids bigint[] not null,
  primary key (poll_id, user_id)
);
