create table moderation_log (
  id bigint generated always as identity primary key,
  moderator_id bigint not null references users,
  action text not null,
  item_type text not null,
  item_id bigint not null,
  reason text,
  created_at timestamptz not null
);
