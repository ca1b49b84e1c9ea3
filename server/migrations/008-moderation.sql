create table moderation_log (
  id bigint generated always as identity primary key,
  moderator_id bigint not null references users,
  action text not null,
  item_type text not null,
  item_id bigint not null,
  post_id bigint,
  -- Whose post, topic or account it was.
  member_id bigint not null references users,
  reason text,
  created_at timestamptz not null
);

create index moderation_log_by_member on moderation_log (member_id, id);

create table reports (
  id bigint generated always as identity primary key,
  reporter_id bigint not null references users,
  item_type text not null,
  item_id bigint not null,
  author_id bigint not null references users,
  reason text not null,
  -- The item as it stood, which outlives an edit, a deletion or the author's account.
  copy jsonb not null,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null
);

create unique index open_reports on reports (item_type, item_id, reporter_id) where status = 'open';
create index reports_by_item on reports (item_type, item_id, id);
create index reports_by_author on reports (author_id, id);
