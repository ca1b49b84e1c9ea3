create table notifications (
  id bigint generated always as identity primary key,
  user_id bigint not null references users,
  kind text not null,
  -- Either an item and who made it, whose words are fetched on read so that removal reaches here,
  item_type text,
  item_id bigint,
  actor_id bigint references users,
  -- or a notice with words of its own.
  notice jsonb,
  read boolean not null default false,
  created_at timestamptz not null,
  unique (user_id, item_type, item_id)
);

create index notifications_by_user on notifications (user_id, id);
create index unread_notifications on notifications (user_id, id) where not read;

-- A device goes with its sign-in, so that nothing is pushed to a phone that has been signed out.
create table devices (
  device_token text primary key,
  platform text not null,
  user_id bigint not null references users,
  token_hash text not null unique references sessions on delete cascade
);

create index devices_by_user on devices (user_id);

create table pushes (
  id bigint generated always as identity primary key,
  notification_id bigint not null references notifications on delete cascade,
  device_token text not null references devices on delete cascade,
  attempts integer not null default 0,
  due_at timestamptz not null
);

create index pushes_by_time on pushes (due_at);
