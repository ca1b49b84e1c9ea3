create table rate_limits (
  key text primary key,
  used integer not null,
  ends_at timestamptz not null
);

create table idempotency_keys (
  key text primary key,
  fingerprint text not null,
  created_id text not null,
  expires_at timestamptz not null
);
