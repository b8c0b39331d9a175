import { script } from './script.js';

export default script(`
create table users (
  id uuid primary key,
  phone text unique,
  display_name text,
  language text not null,
  reward_cash integer not null default 0 check (reward_cash >= 0),
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table sign_in_codes (
  phone_hash text primary key,
  code_hash text,
  tries integer not null,
  expires_at timestamptz not null
);
create index on sign_in_codes (expires_at);

create table quotas (
  key text primary key,
  used integer not null,
  expires_at timestamptz not null
);
create index on quotas (expires_at);

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  fingerprint text,
  subject_id uuid,
  status_code integer,
  reply text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (user_id, key)
);
create index on idempotency_keys (expires_at);

create table outbox (
  id bigint generated always as identity primary key,
  phone text not null,
  text text not null,
  due_at timestamptz not null,
  expires_at timestamptz not null
);
create index on outbox (due_at);
create index on outbox (expires_at);
`);
