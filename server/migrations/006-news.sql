create table articles (
  id bigint generated always as identity primary key,
  author_id bigint not null references users,
  title text not null,
  body text not null,
  excerpt text not null,
  category text not null check (category in ('tv', 'bollywood', 'kdrama', 'webseries')),
  status text not null check (status in ('draft', 'published')),
  cover_id text references media,
  -- What cards show: the cover, or else the first picture in the body.
  picture_id text references media,
  media_ids text[] not null,
  reading_minutes integer not null,
  published_at timestamptz,
  created_at timestamptz not null
);

create index articles_by_time on articles (published_at, id) where status = 'published';
create index articles_by_category on articles (category, published_at, id) where status = 'published';

create table article_tags (
  article_id bigint not null references articles,
  entity_id bigint not null references entities,
  place integer not null,
  primary key (article_id, entity_id)
);

create index article_tags_by_entity on article_tags (entity_id, article_id);
