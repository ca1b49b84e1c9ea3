create table users (
  id bigint generated always as identity primary key,
  email text constraint users_email unique,
  password_hash text,
  username text,
  display_name text,
  avatar_id text,
  role text not null default 'member' check (role in ('member', 'editor', 'moderator')),
  settings jsonb not null default '{}',
  follower_count integer not null default 0,
  suspended_until timestamptz,
  suspension_reason text,
  created_at timestamptz not null,
  deleted_at timestamptz
);

-- Under the C collation, letter case folds the same way in every locale.
create unique index users_username on users (lower(username collate "C"));

create table sessions (
  token_hash text primary key,
  user_id bigint not null references users,
  expires_at timestamptz not null
);

create index sessions_by_user on sessions (user_id);

create table blocks (
  user_id bigint not null references users,
  blocked_id bigint not null references users,
  primary key (user_id, blocked_id)
);
